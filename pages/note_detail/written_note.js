import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Card from '../../components/card';
import FeatureRow from '../../components/feature_row';
import HelplineSheet from '../../components/notes/helpline_sheet';
import IconButton from '../../components/icon_button';
import Letter from '../../components/notes/letter';
import SupportOffer from '../../components/notes/support_offer';
import { getStatusBadge } from '../../components/notes/written_note_status';
import { countReactions } from '../../domain/notes';
import { useActions, useAppStore } from '../../state/hooks/app_context';
import { SPACING } from '../../theme/spacing';
import DeletionDialog from './deletion_dialog';
import FavouriteButton from './favourite_button';
import NoteFrame from './note_frame';
import ReactionCounts from './reaction_counts';
import { describeStatus } from './status_descriptions';

export default function WrittenNote({ note }) {
    const { refreshNoteStats } = useActions();
    const isConnected = useAppStore((state) => state.isConnected);
    const [isDeletionDialogVisible, setIsDeletionDialogVisible] = useState(false);
    const [isSupportSheetVisible, setIsSupportSheetVisible] = useState(false);
    const { label, iconName, tone } = getStatusBadge(note);
    // A note that was withdrawn after reports keeps the reactions that it had received.
    const hasReactionCounts = note.status === 'approved' || countReactions(note) > 0;

    useEffect(() => {
        refreshNoteStats(note.id);
    }, [note.id, refreshNoteStats]);

    const deleteButton = (
        <IconButton
            iconName="trash-can-outline"
            label="Delete note"
            color="danger"
            onPress={() => setIsDeletionDialogVisible(true)}
        />
    );

    return (
        <>
            <NoteFrame date={note.date} headerActions={deleteButton}>
                <View accessible style={styles.question}>
                    <AppText variant="overline" color="textMuted">
                        That night’s question
                    </AppText>
                    <AppText>{note.question}</AppText>
                </View>
                <Letter
                    origin="own"
                    text={note.text}
                    placeLabel={note.placeLabel}
                    date={note.date}
                    actions={<FavouriteButton note={note} />}
                />
                {note.moderationReason === 'self_harm' && (
                    <SupportOffer onAccept={() => setIsSupportSheetVisible(true)} />
                )}
                <Card>
                    <FeatureRow
                        iconName={iconName}
                        tone={tone}
                        title={label}
                        description={describeStatus(note, { isConnected })}
                    />
                </Card>
                {hasReactionCounts && <ReactionCounts counts={note.reactionCounts} />}
            </NoteFrame>
            <DeletionDialog
                note={note}
                isVisible={isDeletionDialogVisible}
                onClose={() => setIsDeletionDialogVisible(false)}
            />
            <HelplineSheet
                isVisible={isSupportSheetVisible}
                onClose={() => setIsSupportSheetVisible(false)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    question: { gap: SPACING.xs },
});
