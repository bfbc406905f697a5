import Animated, { Easing, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { useTimeline } from './timeline';

const FADE_EASING = Easing.out(Easing.cubic);

/** Fades in on mount while rising by `offset` points. Reduce Motion keeps only the fade. */
export default function FadeInView({ durationMs = 240, offset = 0, style, ...viewProps }) {
    const progress = useTimeline({ durationMs, easing: FADE_EASING });
    const distance = useReducedMotion() ? 0 : offset;
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ translateY: (1 - progress.get()) * distance }],
    }));

    return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
