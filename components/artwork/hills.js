import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const HILL_PATHS = [
    'M0 26C85.8 -15.4 156 13.58 218.4 32.21S335.4 46.7 390 11.51V200H0Z',
    'M0 72C85.8 113.4 156 84.42 218.4 65.79S335.4 51.3 390 86.49V200H0Z',
    'M0 118C85.8 76.6 156 105.58 218.4 124.21S335.4 138.7 390 103.51V200H0Z',
];

/** Three ridges stretched over the parent. `colors` runs from far to near. */
export default function Hills({ colors }) {
    return (
        <Svg
            width="100%"
            height="100%"
            viewBox="0 0 390 150"
            preserveAspectRatio="none"
            style={StyleSheet.absoluteFill}
        >
            {HILL_PATHS.map((path, index) => (
                <Path key={path} d={path} fill={colors[index]} />
            ))}
        </Svg>
    );
}
