import ListSection from '../../../components/list_section';
import { formatCount } from '../../../domain/formatters';
import BackupBanner from './backup_banner';
import NoteCountRow from './note_count_row';
import PrivateNotesNotice from './private_notes_notice';

export default function ExportContents({ readCount, sharedCount, privateCount }) {
    return (
        <>
            <BackupBanner
                title={formatCount(readCount + sharedCount, 'note')}
                message="In one file, to keep"
            />
            <PrivateNotesNotice privateCount={privateCount} />
            <ListSection
                title="In the file"
                footnote="The file isn’t encrypted, so keep it somewhere safe."
            >
                <NoteCountRow kind="read" count={readCount} />
                <NoteCountRow kind="shared" count={sharedCount} />
            </ListSection>
        </>
    );
}
