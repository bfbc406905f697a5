import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SKY_COLORS } from '../../theme/palettes';

const STAR_RADII = [0.6, 0.95, 1.3];
const STAR_OPACITIES = [0.18, 0.28, 0.38, 0.48];

/** Quadratic residues scatter the stars without a visible grid, identically on every render. */
function getStarPosition(index) {
    return {
        cx: `${((index * index * 37 + index * 53 + 36) % 97) + 2}%`,
        cy: `${((index * index * 11 + index * 31 + 25) % 53) + 2}%`,
    };
}

export default function Stars({ count }) {
    return (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            {Array.from({ length: count }, (_, index) => (
                <Circle
                    key={index}
                    {...getStarPosition(index)}
                    r={STAR_RADII[index % STAR_RADII.length]}
                    opacity={STAR_OPACITIES[index % STAR_OPACITIES.length]}
                    fill={SKY_COLORS.night.star}
                />
            ))}
        </Svg>
    );
}
