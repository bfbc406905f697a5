import { useEffect, useState } from 'react';

import FadeInView from '../../components/fade_in_view';
import FlagSheet from '../../components/notes/flag_sheet';
import IconButton from '../../components/icon_button';
import ReactionPicker from '../../components/notes/reaction_picker';
import { usePendingAction } from '../../components/use_pending_action';
import { parseCycleId } from '../../domain/cycle';
import { formatSelection } from '../../domain/formatters';
import { useGateNavigation } from '../../navigation/use_gate_navigation';
import { useActions, useAppStore, useServices } from '../../state/hooks/app_context';
import { useDateFormatters } from '../../state/hooks/use_date_formatters';
import { useMorningNote } from '../../state/hooks/use_morning_note';
import { useReadingPause } from '../../state/hooks/use_reading_pause';
import { AppThemeProvider } from '../../theme/app_theme';
import ContinueButton from './continue_button';
import DawnScreen from './dawn_screen';
import EnvelopeStage from './envelope_stage';
import FooterCaption from './footer_caption';
import LoadingLetter from './loading_letter';
import OpenedLetter from './opened_letter';
import { OPENING_DURATION_MS } from './opening_timeline';
import { useEnvelopeOpening } from './use_envelope_opening';
import { usePauseAnnouncements } from './use_pause_announcements';
import { usePauseProgress } from './use_pause_progress';

function formatLockCaption(selection) {
    if (!selection) {
        return 'Your apps open after this';
    }
    const itemCount = selection.appCount + selection.categoryCount + selection.webDomainCount;
    return `${formatSelection(selection)} ${itemCount === 1 ? 'opens' : 'open'} after this`;
}

export default function MorningGateScreen({ route }) {
    const { cycleId } = route.params;
    const { flagNote, passMorningGate, reactToNote } = useActions();
    const { haptics } = useServices();
    const { openCurrentGate, openHome } = useGateNavigation();
    const { formatLongDate } = useDateFormatters();
    const selection = useAppStore((state) => state.gate.selection);
    const isConnected = useAppStore((state) => state.isConnected);

    const opening = useEnvelopeOpening();
    const [isFlagSheetVisible, setIsFlagSheetVisible] = useState(false);

    const note = useMorningNote(cycleId, opening.isStarted);
    const isNoteVisible = opening.isFinished && note !== null;
    const remainingSeconds = useReadingPause(isNoteVisible);
    const pauseProgress = usePauseProgress(isNoteVisible, remainingSeconds);
    usePauseAnnouncements(remainingSeconds);

    useEffect(() => {
        if (remainingSeconds === 0) {
            haptics.playImpact('light');
        }
    }, [haptics, remainingSeconds]);

    const [isReplacing, replaceNote] = usePendingAction(async (reason) => {
        await flagNote(note.id, reason);
        setIsFlagSheetVisible(false);
    });
    const [isPassing, passGate] = usePendingAction(async () => {
        await passMorningGate(cycleId);
        openCurrentGate();
    });

    const isBundled = note?.source === 'bundled';
    const isLoading = note === null || isReplacing;
    const letter = isLoading ? (
        <LoadingLetter />
    ) : (
        <OpenedLetter
            key={note.id}
            text={note.text}
            origin={isBundled ? 'bundled' : 'stranger'}
            placeLabel={note.placeLabel}
            date={note.date}
            actions={
                <IconButton
                    iconName="flag-outline"
                    label="Flag this note"
                    color="textMuted"
                    onPress={() => setIsFlagSheetVisible(true)}
                />
            }
        />
    );
    const footer = opening.isStarted ? (
        <FadeInView durationMs={OPENING_DURATION_MS}>
            <ContinueButton
                remainingSeconds={remainingSeconds}
                pauseProgress={pauseProgress}
                isLoading={isPassing}
                onPress={passGate}
            />
        </FadeInView>
    ) : (
        <FooterCaption iconName="lock-outline" text={formatLockCaption(selection)} />
    );

    return (
        <AppThemeProvider appearance="light">
            <DawnScreen
                overline={formatLongDate(parseCycleId(cycleId).date)}
                exitIconName="home-outline"
                exitLabel="Home"
                onExit={openHome}
                sunProgress={pauseProgress}
                contentKey={opening.isStarted && note?.id}
                footer={footer}
            >
                <EnvelopeStage
                    title="Good morning"
                    subtitle="There’s a note for you."
                    opening={opening}
                    letter={letter}
                >
                    {!isLoading && (
                        <ReactionPicker
                            isOnSky
                            value={note.reaction}
                            onChange={(reaction) => reactToNote(note.id, reaction)}
                        />
                    )}
                </EnvelopeStage>
            </DawnScreen>
            <FlagSheet
                offersReplacement
                isVisible={isFlagSheetVisible}
                isBundled={isBundled}
                isOffline={!isConnected}
                isSending={isReplacing}
                onSubmit={replaceNote}
                onClose={() => setIsFlagSheetVisible(false)}
            />
        </AppThemeProvider>
    );
}
