import { Circle, G } from 'react-native-svg';

import { ENVELOPE_COLORS } from '../../theme/palettes';
import SunriseEmblem from './sunrise_emblem';

const LOBE_COUNT = 11;
const LOBES = Array.from({ length: LOBE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / LOBE_COUNT;
    return { cx: 22 * Math.cos(angle), cy: 22 * Math.sin(angle), r: 11 + (index % 3) };
});

/** An SVG group for an EnvelopeLayer, on the tip of the closed flap. */
export default function WaxSeal() {
    return (
        <G transform="translate(159 120)">
            {LOBES.map((lobe, index) => (
                <Circle key={index} {...lobe} fill={ENVELOPE_COLORS.wax} />
            ))}
            <Circle
                r={24}
                fill={ENVELOPE_COLORS.waxImprint}
                stroke={ENVELOPE_COLORS.waxRim}
                strokeWidth={1.5}
            />
            <SunriseEmblem color={ENVELOPE_COLORS.waxEmblem} />
        </G>
    );
}
