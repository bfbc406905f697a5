import { G, Path } from 'react-native-svg';

import { ENVELOPE_COLORS } from '../../theme/palettes';

const SHADOW_PATH = 'M2 12L146 130q13 9 26 0L316 12Z';
const FLAP_PATH = 'M14 0H304q14 0 14 13L172 122q-13 9 -26 0L0 13Q0 0 14 0Z';
const INNER_FACE_PATH = 'M8 0H310L172 122q-13 9 -26 0Z';
const LINING_PATH = 'M22 0H296L168 112q-9 7 -18 0Z';

/** An SVG group for an EnvelopeLayer, hinged on its top edge. The inner face shows the lining. */
export default function EnvelopeFlap({ isInnerFace = false }) {
    if (isInnerFace) {
        return (
            <G>
                <Path d={INNER_FACE_PATH} fill={ENVELOPE_COLORS.flap} />
                <Path d={LINING_PATH} fill={ENVELOPE_COLORS.flapLining} />
            </G>
        );
    }
    return (
        <G>
            <Path d={SHADOW_PATH} fill={ENVELOPE_COLORS.flapShadow} />
            <Path d={FLAP_PATH} fill={ENVELOPE_COLORS.flap} />
        </G>
    );
}
