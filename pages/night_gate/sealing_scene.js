import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import AppText from '../../components/app_text';
import EnvelopeLayer, { getEnvelopeShape } from '../../components/artwork/envelope_layer';
import WaxSeal from '../../components/artwork/wax_seal';
import EnvelopeBack from '../../components/artwork/envelope_back';
import EnvelopeFront from '../../components/artwork/envelope_front';
import FadeInView from '../../components/fade_in_view';
import LetterPaper from '../../components/notes/letter_paper';
import NoteText from '../../components/notes/note_text';
import Screen from '../../components/screen';
import { useAnnouncement } from '../../components/screen_reader';
import Sky from '../../components/artwork/sky';
import { SPACING } from '../../theme/spacing';
import {
    SEALING_DURATION_MS,
    SEAL_PRESSED_AT_MS,
    useSealingAnimation,
} from './use_sealing_animation';

const ENVELOPE_SHAPE = getEnvelopeShape(272);

/** Decoration after a gate that is already passed. Timers, not the animation, run the callbacks. */
export default function SealingScene({ text, isShared, onSealed, onFinished }) {
    const { flapAngle, noteStyle, sealStyle, departureStyle } = useSealingAnimation(isShared);
    const caption = isShared ? 'Sealed for a stranger’s morning.' : 'Sealed, just for you.';
    const notifySealed = useEffectEvent(onSealed);
    const notifyFinished = useEffectEvent(onFinished);
    useAnnouncement(caption);

    useEffect(() => {
        const timeoutIds = [
            setTimeout(() => notifySealed(), SEAL_PRESSED_AT_MS),
            setTimeout(() => notifyFinished(), SEALING_DURATION_MS),
        ];
        return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
    }, []);

    return (
        <Screen isScrollable={false} background={<Sky phase="night" />}>
            <FadeInView style={styles.scene}>
                <Animated.View aria-hidden style={[ENVELOPE_SHAPE, departureStyle]}>
                    <EnvelopeBack flapAngle={flapAngle} style={ENVELOPE_SHAPE} />
                    <Animated.View style={[styles.note, noteStyle]}>
                        <LetterPaper style={styles.paper}>
                            <NoteText
                                text={text}
                                prefixColor="accent"
                                numberOfLines={4}
                                allowFontScaling={false}
                            />
                        </LetterPaper>
                    </Animated.View>
                    <EnvelopeFront flapAngle={flapAngle} style={ENVELOPE_SHAPE}>
                        <Animated.View style={[StyleSheet.absoluteFill, sealStyle]}>
                            <EnvelopeLayer>
                                <WaxSeal />
                            </EnvelopeLayer>
                        </Animated.View>
                    </EnvelopeFront>
                </Animated.View>
                <View style={styles.texts}>
                    <AppText role="heading" variant="title" align="center">
                        Good night
                    </AppText>
                    <AppText color="textMuted" align="center">
                        {caption}
                    </AppText>
                </View>
            </FadeInView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    scene: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxxl },
    note: { flex: 1, margin: SPACING.lg },
    paper: { flex: 1, overflow: 'hidden' },
    texts: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
});
