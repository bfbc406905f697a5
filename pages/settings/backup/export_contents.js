import AppText from '../../../components/app_text';
import EmptyState from '../../../components/empty_state';
import ListSection from '../../../components/list_section';
import Notice from '../../../components/notice';
import { formatCount } from '../../../domain/formatters';
import NoteCountRow from './note_count_row';

export default function ExportContents({ readCount, sharedCount, privateCount }) {
    const privateNotice = (
        <Notice
            iconName="lock-outline"
            title={`${privateCount === 0 ? 'Private notes are' : formatCount(privateCount, 'private note is', 'private notes are')} left out`}
            message="What you keep private never leaves this phone."
        />
    );

    if (readCount + sharedCount === 0) {
        return (
            <>
                <EmptyState
                    title="Nothing to export yet"
                    message="Once you’ve read or shared a note, you can save a copy here."
                />
                {privateCount > 0 && privateNotice}
            </>
        );
    }
    return (
        <>
            <AppText color="textMuted">
                Save a copy of your history, to keep or to import on another phone.
            </AppText>
            {privateNotice}
            <ListSection
                title="In the file"
                footnote="It isn’t encrypted, so keep it somewhere safe."
            >
                <NoteCountRow kind="read" count={readCount} />
                <NoteCountRow kind="shared" count={sharedCount} />
            </ListSection>
        </>
    );
}
