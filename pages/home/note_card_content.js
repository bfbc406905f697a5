import { getStatusBadge } from '../../components/notes/written_note_status';
import { getDayIndex } from '../../domain/calendar_date';
import { formatCount } from '../../domain/formatters';
import { countReactions } from '../../domain/notes';

function getReadNoteCaption({ isFlagged, source, placeLabel }) {
    if (isFlagged) {
        return { iconName: 'flag-outline', label: 'Flagged note' };
    }
    if (source === 'bundled') {
        return { iconName: 'book-open-blank-variant-outline', label: 'App’s collection' };
    }
    return placeLabel
        ? { iconName: 'map-marker-outline', label: placeLabel }
        : { iconName: 'map-marker-question-outline', label: 'Somewhere' };
}

function getWrittenNoteCaption(note) {
    const reactionCount = countReactions(note);
    if (note.status === 'approved' && reactionCount > 0) {
        return { iconName: 'heart-outline', label: formatCount(reactionCount, 'reaction') };
    }
    const { iconName, label, shortLabel } = getStatusBadge(note);
    return { iconName, label: shortLabel ?? label };
}

/** @returns `{ iconName, label }`: where a read note came from, or what became of a written one. */
export function getCaption(note) {
    return note.kind === 'read' ? getReadNoteCaption(note) : getWrittenNoteCaption(note);
}

/** Consecutive days take consecutive tints, so that neighbouring cards rarely match. */
export function chooseTint(date, tints) {
    return tints[getDayIndex(date) % tints.length];
}
