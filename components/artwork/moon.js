import Svg, { Path } from 'react-native-svg';

import { SKY_COLORS } from '../../theme/palettes';

export default function Moon() {
    return (
        <Svg width={42} height={42} viewBox="-21 -21 42 42">
            <Path
                d="M-0.68 -19.99A20 20 0 1 0 17.32 10.01A17.6 17.6 0 0 1 -0.68 -19.99Z"
                fill={SKY_COLORS.night.moon}
            />
        </Svg>
    );
}
