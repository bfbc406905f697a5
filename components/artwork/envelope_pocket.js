import { G, Path } from 'react-native-svg';

import { ENVELOPE_COLORS } from '../../theme/palettes';

/** The side and bottom folds: an SVG group for an EnvelopeLayer. */
export default function EnvelopePocket() {
    return (
        <G>
            <Path d="M0 12L159 122V200H0Z" fill={ENVELOPE_COLORS.leftFold} />
            <Path d="M318 12L159 122V200H318Z" fill={ENVELOPE_COLORS.rightFold} />
            <Path
                d="M0 198L146 108q13 -8 26 0L318 198q0 14 -14 14H14Q0 212 0 198Z"
                fill={ENVELOPE_COLORS.bottomFold}
            />
        </G>
    );
}
