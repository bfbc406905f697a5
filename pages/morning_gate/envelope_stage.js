import { useMemo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';

import AppText from '../../components/app_text';
import { getEnvelopeShape } from '../../components/artwork/envelope_layer';
import EnvelopeBack from '../../components/artwork/envelope_back';
import EnvelopeFront from '../../components/artwork/envelope_front';
import Touchable from '../../components/touchable';
import { useServices } from '../../state/hooks/app_context';
import { useHasFewLines, useIsCompact } from '../../theme/layout';
import { PAPER_COLORS } from '../../theme/palettes';
import { RADII, SPACING } from '../../theme/spacing';
import RisingLetter from './rising_letter';
import SealHalf from './seal_half';

const MAX_ENVELOPE_WIDTH = 318;

/** Sizes the envelope and its gap to the greeting so that both stay above the hills. */
function useEnvelopeFrame(greetingHeight) {
    const { width, height } = useWindowDimensions();

    return useMemo(() => {
        const shape = getEnvelopeShape(Math.min(MAX_ENVELOPE_WIDTH, width * 0.82, height * 0.4));
        const gap = Math.max(SPACING.xxxl, height * 0.25 - 124);
        return { ...shape, top: greetingHeight + gap };
    }, [greetingHeight, height, width]);
}

/**
 * A greeting above a sealed envelope. During `opening`, which comes from `useEnvelopeOpening`,
 * `letter` rises out of the envelope and `children` fade in below it.
 */
export default function EnvelopeStage({ title, subtitle, opening, letter, children }) {
    const { haptics } = useServices();
    const isCompact = useIsCompact();
    const hasFewLines = useHasFewLines();
    const [greetingHeight, setGreetingHeight] = useState(0);
    const frame = useEnvelopeFrame(greetingHeight);
    const hasEnvelope = greetingHeight > 0 && !opening.isFinished;
    const envelopeStyle = [styles.envelope, frame, opening.envelopeStyle];

    function breakSeal() {
        haptics.playImpact('medium');
        opening.startOpening();
    }

    return (
        <View>
            {!opening.isFinished && (
                <Animated.View
                    aria-hidden={opening.isStarted}
                    style={[opening.isStarted && styles.leaving, opening.greetingStyle]}
                >
                    <View
                        onLayout={(event) => setGreetingHeight(event.nativeEvent.layout.height)}
                        style={styles.greeting}
                    >
                        <AppText
                            role="heading"
                            variant="title"
                            align="center"
                            style={!isCompact && styles.largeTitle}
                        >
                            {title}
                        </AppText>
                        {!hasFewLines && <AppText align="center">{subtitle}</AppText>}
                    </View>
                    {/* The padding lies under the envelope, which lets touches through. */}
                    <Touchable
                        accessibilityHint="Opens the envelope"
                        isDisabled={opening.isStarted}
                        onPress={breakSeal}
                        style={{ paddingTop: frame.top + frame.height - greetingHeight }}
                    >
                        <View style={styles.hint}>
                            <AppText variant="bodyStrong" align="center">
                                Tap to break the seal
                            </AppText>
                        </View>
                    </Touchable>
                </Animated.View>
            )}
            {hasEnvelope && <EnvelopeBack flapAngle={opening.flapAngle} style={envelopeStyle} />}
            {opening.isStarted && (
                <>
                    <RisingLetter progress={opening.progress} envelopeFrame={frame}>
                        {letter}
                    </RisingLetter>
                    <Animated.View style={[styles.controls, opening.controlsStyle]}>
                        {children}
                    </Animated.View>
                </>
            )}
            {hasEnvelope && (
                <EnvelopeFront
                    flapAngle={opening.flapAngle}
                    style={[envelopeStyle, opening.isStarted && styles.touchGuard]}
                >
                    <SealHalf side="left" splitProgress={opening.sealSplit} />
                    <SealHalf side="right" splitProgress={opening.sealSplit} />
                </EnvelopeFront>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    leaving: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
    greeting: { gap: SPACING.sm },
    largeTitle: { fontSize: 34, lineHeight: 42 },
    hint: {
        alignSelf: 'center',
        marginTop: SPACING.xxl,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.panel,
        backgroundColor: PAPER_COLORS.translucentSheet,
    },
    envelope: { alignSelf: 'center' },
    // A second tap on the opening envelope must not reach the still invisible controls under it.
    touchGuard: { pointerEvents: 'auto' },
    controls: { marginTop: SPACING.lg },
});
