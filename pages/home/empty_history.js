import EmptyState from '../../components/empty_state';
import { useAnnouncement } from '../../components/screen_reader';
import BlankLetter from './blank_letter';

const FIRST_USE_CONTENT = {
    read: {
        title: 'Your first note arrives at your morning gate',
        message: 'Every note you read is kept here.',
    },
    written: {
        artwork: <BlankLetter />,
        title: 'You’ll write your first note at your night gate',
        message: 'Shared or private, each one is kept here.',
    },
};

function getContent({ kind, query, isFavouritesOnly }) {
    if (query.trim() !== '') {
        const otherList = kind === 'read' ? 'Written' : 'Read';
        return {
            iconName: 'email-search-outline',
            title: isFavouritesOnly ? 'No favourites match' : 'No notes match',
            message: `Try another word, or look under ${otherList}.`,
        };
    }
    if (isFavouritesOnly) {
        return {
            iconName: 'star-outline',
            title: 'No favourites here yet',
            message: `Open a note you’ve ${kind} and tap its star to keep it close.`,
        };
    }
    return FIRST_USE_CONTENT[kind];
}

export default function EmptyHistory({ filter }) {
    const content = getContent(filter);
    useAnnouncement(filter.query === '' ? null : content.title);

    return <EmptyState {...content} />;
}
