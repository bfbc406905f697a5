import { G, Path } from 'react-native-svg';

/** The mark on the seal and the stamp: an SVG group centred on the origin. */
export default function SunriseEmblem({ color, transform }) {
    return (
        <G transform={transform} stroke={color} strokeWidth={2.2} strokeLinecap="round">
            <Path d="M-14 6H14M-7 11H7M0 -13v4M-11 -8l2.8 2.8M11 -8l-2.8 2.8" fill="none" />
            <Path d="M-8 6a8 9 0 0 1 16 0" fill={color} />
        </G>
    );
}
