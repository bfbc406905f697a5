import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/app_text';
import Button from '../../components/button';
import Card from '../../components/card';
import NoteText from '../../components/notes/note_text';
import Notice from '../../components/notice';
import { getBundledNoteForDate } from '../../domain/gate_content';
import { useActions, useAppStore } from '../../state/hooks/app_context';
import { PAUSE_DURATION_SECONDS, useReadingPause } from '../../state/hooks/use_reading_pause';
import { selectToday } from '../../state/selectors';
import { AppThemeProvider } from '../../theme/app_theme';
import { PAPER_COLORS, SHADOWS } from '../../theme/palettes';
import { SPACING } from '../../theme/spacing';
import { formatContinueLabel } from '../morning_gate/continue_label';
import { usePauseAnnouncements } from '../morning_gate/use_pause_announcements';
import PlainScreen from './plain_screen';

/** A bundled note and the full pause, with no storage, network or animation. */
export default function PlainGate({ onPassed }) {
    const { passPlainGate } = useActions();
    const today = useAppStore(selectToday);
    const [hasFailed, setHasFailed] = useState(false);
    const remainingSeconds = useReadingPause(true);
    usePauseAnnouncements(remainingSeconds);

    async function passGate() {
        setHasFailed(false);
        if (await passPlainGate()) {
            onPassed();
        } else {
            setHasFailed(true);
        }
    }

    return (
        <PlainScreen
            actions={
                <>
                    {hasFailed && (
                        <Notice
                            kind="error"
                            message="Your apps didn’t open. Please try once more."
                        />
                    )}
                    <Button
                        aria-label="Continue"
                        label={formatContinueLabel(remainingSeconds)}
                        isDisabled={remainingSeconds > 0}
                        onPress={passGate}
                    />
                </>
            }
        >
            <AppText role="heading" variant="title">
                A note for you
            </AppText>
            <AppText color="textMuted">
                Stay with it for {PAUSE_DURATION_SECONDS} seconds, and your apps will open.
            </AppText>
            <AppThemeProvider appearance="light">
                <Card accessible style={styles.paper}>
                    <AppText variant="label" color="textMuted">
                        From the app’s collection
                    </AppText>
                    <NoteText
                        text={getBundledNoteForDate(today).text}
                        variant="letterMedium"
                        prefixColor="accent"
                    />
                </Card>
            </AppThemeProvider>
        </PlainScreen>
    );
}

const styles = StyleSheet.create({
    paper: {
        gap: SPACING.md,
        marginTop: SPACING.md,
        padding: SPACING.xxl,
        backgroundColor: PAPER_COLORS.sheet,
        boxShadow: SHADOWS.paper,
    },
});
