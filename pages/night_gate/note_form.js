import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import AppText from '../../components/app_text';
import Moon from '../../components/artwork/moon';
import Button from '../../components/button';
import HelplineSheet from '../../components/notes/helpline_sheet';
import { MODAL_FADE_DURATION_MS } from '../../components/overlays/modal_overlay';
import Screen from '../../components/screen';
import ScreenHeader from '../../components/screen_header';
import SharingRulesSheet from '../../components/notes/sharing_rules_sheet';
import Sky from '../../components/artwork/sky';
import { parseCycleId } from '../../domain/cycle';
import { getQuestion } from '../../domain/gate_content';
import { HARD_NIGHT_STARTERS, applyStarter } from '../../domain/hard_night';
import { getPlaceLabel } from '../../domain/place_label';
import { useAppStore } from '../../state/hooks/app_context';
import { useIsCompact } from '../../theme/layout';
import { SPACING } from '../../theme/spacing';
import NoteField from './note_field';
import { useNoteForm } from './use_note_form';
import VisibilityPicker from './visibility_picker';

function getFieldCaption({ isDraftRestored, visibility }, placeLabel) {
    if (isDraftRestored) {
        return { iconName: 'history', text: 'Draft restored' };
    }
    if (visibility === 'private') {
        return { iconName: 'lock-outline', text: 'Only for you' };
    }
    return placeLabel
        ? { iconName: 'map-marker-outline', text: placeLabel }
        : { iconName: 'map-marker-off-outline', text: 'No place shown' };
}

export default function NoteForm({ cycleId, onSubmitted, onExit }) {
    const placeLabel = useAppStore((state) => getPlaceLabel(state.profile.place));
    const isCompact = useIsCompact();
    const [isSupportVisible, setIsSupportVisible] = useState(false);
    const scrollRef = useRef(null);
    const inputRef = useRef(null);
    const fieldTop = useRef(0);

    const scrollToField = useCallback(
        () => scrollRef.current.scrollTo({ y: fieldTop.current }),
        [],
    );
    const form = useNoteForm({ cycleId, onInvalid: scrollToField, onSubmitted });

    useEffect(() => {
        const subscription = KeyboardEvents.addListener('keyboardDidShow', scrollToField);
        return () => subscription.remove();
    }, [scrollToField]);

    function openSupport() {
        Keyboard.dismiss();
        setIsSupportVisible(true);
    }

    function chooseStarter(starter) {
        form.changeBody(applyStarter(form.body, starter));
        setIsSupportVisible(false);
        // An input behind a modal cannot take the focus.
        setTimeout(() => inputRef.current?.focus(), MODAL_FADE_DURATION_MS);
    }

    return (
        <>
            <Screen
                scrollRef={scrollRef}
                background={<Sky phase="night" />}
                contentStyle={styles.content}
                header={
                    <ScreenHeader
                        backIconName="home-outline"
                        backLabel="Home"
                        onBack={onExit}
                        actions={
                            <Button variant="muted" label="Hard night?" onPress={openSupport} />
                        }
                    >
                        {!isCompact && (
                            <AppText variant="overline" color="accent">
                                Tonight’s question
                            </AppText>
                        )}
                    </ScreenHeader>
                }
                footer={
                    <Button
                        label={form.visibility === 'shared' ? 'Send and unlock' : 'Save and unlock'}
                        isLoading={form.isSubmitting}
                        onPress={form.requestSubmit}
                    />
                }
            >
                <View style={styles.questionRow}>
                    <AppText
                        role="heading"
                        variant="heading"
                        style={[styles.question, !isCompact && styles.largeQuestion]}
                    >
                        {getQuestion(parseCycleId(cycleId).date)}
                    </AppText>
                    {!isCompact && <Moon />}
                </View>
                <NoteField
                    inputRef={inputRef}
                    body={form.body}
                    onChangeBody={form.changeBody}
                    error={form.error}
                    caption={getFieldCaption(form, placeLabel)}
                    onLayout={(event) => {
                        fieldTop.current = event.nativeEvent.layout.y;
                    }}
                />
                <VisibilityPicker value={form.visibility} onChange={form.setVisibility} />
            </Screen>
            <HelplineSheet
                isVisible={isSupportVisible}
                starters={HARD_NIGHT_STARTERS}
                onChooseStarter={chooseStarter}
                onClose={() => setIsSupportVisible(false)}
            />
            <SharingRulesSheet
                isVisible={form.areRulesVisible}
                onAccept={form.acceptRules}
                onClose={form.closeRules}
            />
        </>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.md, paddingTop: 0, paddingBottom: 0 },
    questionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
    question: { flex: 1 },
    largeQuestion: { fontSize: 24, lineHeight: 30 },
});
