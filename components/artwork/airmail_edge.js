import Svg, { Path } from 'react-native-svg';

import { PAPER_COLORS } from '../../theme/palettes';

const EDGE_HEIGHT = 8;
const STRIPE_WIDTH = 15;
const PATTERN_WIDTH = 56;
// Enough repeats for the widest letter; the SVG clips the rest.
const REPEAT_COUNT = 16;

function createStripePath(offset) {
    return Array.from(
        { length: REPEAT_COUNT },
        (_, index) =>
            `M${offset + index * PATTERN_WIDTH} 0h${STRIPE_WIDTH}l-5 ${EDGE_HEIGHT}h-${STRIPE_WIDTH}Z`,
    ).join('');
}

const RED_STRIPES = createStripePath(2);
const BLUE_STRIPES = createStripePath(2 + PATTERN_WIDTH / 2);

export default function AirmailEdge() {
    return (
        <Svg width="100%" height={EDGE_HEIGHT}>
            <Path d={RED_STRIPES} fill={PAPER_COLORS.airmailRed} />
            <Path d={BLUE_STRIPES} fill={PAPER_COLORS.airmailBlue} />
        </Svg>
    );
}
