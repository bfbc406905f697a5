import EmptyState from '../../../components/empty_state';
import ListSection from '../../../components/list_section';
import { useAnnouncement } from '../../../components/screen_reader';
import { formatCount } from '../../../domain/formatters';
import NoteCountRow from './note_count_row';

export default function ImportSummary({ readCount, sharedCount, existingCount }) {
    const addedCount = readCount + sharedCount;
    const title =
        addedCount > 0 ? `${formatCount(addedCount, 'note')} added` : 'Nothing new to add';
    useAnnouncement(title);

    return (
        <>
            <EmptyState
                iconName="check"
                tone="success"
                title={title}
                message={
                    addedCount + existingCount === 0 ? 'This export has no notes in it.' : null
                }
            />
            {addedCount > 0 && (
                <ListSection title="Added to your history">
                    <NoteCountRow kind="read" count={readCount} />
                    <NoteCountRow kind="shared" count={sharedCount} />
                </ListSection>
            )}
            {existingCount > 0 && (
                <ListSection title="Left as they were">
                    <NoteCountRow kind="existing" count={existingCount} />
                </ListSection>
            )}
        </>
    );
}
