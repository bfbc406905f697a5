import ListSection from '../../../components/list_section';
import { useAnnouncement } from '../../../components/screen_reader';
import BackupBanner from './backup_banner';
import { describeImport } from './import_messages';
import NoteCountRow from './note_count_row';

export default function ImportSummary({ readCount, sharedCount, existingCount }) {
    const { title, message } = describeImport({ readCount, sharedCount, existingCount });
    useAnnouncement(title);

    return (
        <>
            <BackupBanner title={title} message={message} />
            {readCount + sharedCount > 0 && (
                <ListSection title="Added">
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
