import { StyleSheet } from 'react-native';

import Button from '../../components/button';
import Card from '../../components/card';
import EmptyState from '../../components/empty_state';
import Notice from '../../components/notice';
import { isSyncedNote } from '../../domain/notes';
import { useAppStore } from '../../state/hooks/app_context';

/** Replaces the letter of a flagged note. */
export default function CollapsedNote({ note, onExpand }) {
    const isReportQueued = useAppStore(({ outbox }) =>
        outbox.some((entry) => entry.type === 'report' && entry.noteId === note.sourceId),
    );

    return (
        <>
            <Card style={styles.card}>
                <EmptyState
                    iconName="flag-outline"
                    tone="neutral"
                    title="You flagged this note"
                    message={
                        isSyncedNote(note)
                            ? 'It’s hidden, and you’ll never hear from its writer again.'
                            : 'It stays hidden on this phone.'
                    }
                >
                    <Button variant="text" label="Show it anyway" onPress={onExpand} />
                </EmptyState>
            </Card>
            {isReportQueued && (
                <Notice
                    iconName="cloud-upload-outline"
                    message="We’ll send your report as soon as we can."
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 0 },
});
