import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import EnvelopeLayer from '../../components/artwork/envelope_layer';
import WaxSeal from '../../components/artwork/wax_seal';

// The halves overlap by one unit along the crack, so that the intact seal shows no seam.
const SIDES = {
    left: { direction: -1, clipPath: 'M162 80l-5 20 7 14 -8 14 6 14 -3 18H110V80Z' },
    right: { direction: 1, clipPath: 'M161 80l-5 20 7 14 -8 14 6 14 -3 18H210V80Z' },
};

/** Half of the wax seal, which falls away as the shared value `splitProgress` runs from 0 to 1. */
export default function SealHalf({ side, splitProgress }) {
    const clipId = useId();
    const { direction, clipPath } = SIDES[side];
    const splitStyle = useAnimatedStyle(() => {
        const progress = splitProgress.get();
        return {
            opacity: 1 - progress ** 3,
            transform: [
                { translateX: direction * 24 * progress },
                { translateY: 18 * progress ** 2 },
                { rotate: `${direction * 22 * progress}deg` },
            ],
        };
    });

    return (
        <Animated.View style={[StyleSheet.absoluteFill, splitStyle]}>
            <EnvelopeLayer>
                <Defs>
                    <ClipPath id={clipId}>
                        <Path d={clipPath} />
                    </ClipPath>
                </Defs>
                <G clipPath={`url(#${clipId})`}>
                    <WaxSeal />
                </G>
            </EnvelopeLayer>
        </Animated.View>
    );
}
