import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 10;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Fills clockwise as the shared value `progress` runs from 0 to 1. */
export default function ProgressRing({ progress, color }) {
    const arcProps = useAnimatedProps(() => ({
        strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    }));

    return (
        <Svg width={24} height={24} viewBox="-12 -12 24 24">
            <G transform="rotate(-90)" fill="none" stroke={color} strokeWidth={3}>
                <Circle r={RADIUS} opacity={0.3} />
                <AnimatedCircle
                    r={RADIUS}
                    strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
                    strokeLinecap="round"
                    animatedProps={arcProps}
                />
            </G>
        </Svg>
    );
}
