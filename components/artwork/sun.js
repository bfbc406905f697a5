import Svg, { Circle } from 'react-native-svg';

const HALO_RATIO = 2.3;

/** A sun with two halos, centred on its parent's top left corner. */
export default function Sun({ radius, color }) {
    const haloRadius = radius * HALO_RATIO;
    const center = { cx: haloRadius, cy: haloRadius };

    return (
        <Svg
            width={haloRadius * 2}
            height={haloRadius * 2}
            style={{ position: 'absolute', left: -haloRadius, top: -haloRadius }}
        >
            <Circle {...center} r={haloRadius} fill={color} opacity={0.16} />
            <Circle {...center} r={radius * 1.6} fill={color} opacity={0.28} />
            <Circle {...center} r={radius} fill={color} />
        </Svg>
    );
}
