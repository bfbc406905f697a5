import Notice from '../../../components/notice';
import { formatCount } from '../../../domain/formatters';

export default function PrivateNotesNotice({ privateCount }) {
    const subject =
        privateCount === 0
            ? 'Private notes are'
            : formatCount(privateCount, 'private note is', 'private notes are');

    return (
        <Notice
            iconName="lock-outline"
            title={`${subject} left out`}
            message="Private notes never leave this phone."
        />
    );
}
