import ListRow from '../../../components/list_row';
import { formatCount } from '../../../domain/formatters';

const ROW_PROPS_BY_KIND = {
    read: { iconName: 'email-open-outline', label: 'Read' },
    shared: { iconName: 'send-outline', label: 'Shared' },
    existing: { iconName: 'check-all', label: 'Already here' },
};

export default function NoteCountRow({ kind, count }) {
    return <ListRow {...ROW_PROPS_BY_KIND[kind]} value={formatCount(count, 'note')} />;
}
