import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Fills the parent. `colors` runs from the top to the horizon. */
export default function SkyGradient({ colors }) {
    const gradientId = useId();

    return (
        <Svg
            width="100%"
            height="100%"
            viewBox="0 0 100 100"
            preserveAspectRatio="none"
            style={StyleSheet.absoluteFill}
        >
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.76">
                    {colors.map((color, index) => (
                        <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
                    ))}
                </LinearGradient>
            </Defs>
            <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
    );
}
