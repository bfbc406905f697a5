import {
    addCalendarDays,
    getDayIndex,
    toCalendarDate,
    toLocalInstant,
} from '../../domain/calendar_date';
import { getQuestion } from '../../domain/gate_content';
import { createReadNote, createWrittenNote } from '../../domain/notes';
import { createAppStorage } from '../../storage/app_storage';
import SAMPLE_NOTES from './sample_notes.json';

const WRITTEN_TEXTS = [
    "I'm grateful for my sister's call, and that neither of us had anything important to say.",
    "I'm grateful for getting through the meeting I had been dreading all week.",
    "I'm grateful for leftover curry.",
    "I'm grateful for the walk home along the canal. A heron stood so still that I stopped too.",
    "I'm grateful for the colleague who noticed I was quiet and made me a cup of tea.",
    "I'm grateful for a hot shower after a cold run.",
    "I'm grateful for finishing the book, and for having another one waiting.",
    "I'm grateful for saying no to something and finding that nobody minded.",
    "I'm grateful for the test results, and for the friend who sat in the waiting room with me and did the crossword badly on purpose.",
    "I'm grateful for the smell of toast on the stairs this morning.",
    "I'm grateful for an hour in the garden with muddy knees and no phone.",
    "I'm grateful for the stranger who ran after me with my glove.",
    "I'm grateful for an early night.",
];

const READER_REACTIONS = ['smile', 'needed', null, 'same', null];
const SHARING_PATTERN = ['shared', 'private', 'shared'];
const FAVOURITE_INTERVAL_DAYS = 9;

function pickByIndex(items, index) {
    return items[index % items.length];
}

function createSampleId(prefix, dayIndex) {
    return `${prefix}-0000-4000-8000-${String(dayIndex).padStart(12, '0')}`;
}

function createMorningNote(date) {
    const dayIndex = getDayIndex(date);
    const sourceNote = {
        id: createSampleId('00000001', dayIndex),
        ...pickByIndex(SAMPLE_NOTES, dayIndex),
    };
    return {
        ...createReadNote(sourceNote, 'server', toLocalInstant(date, '07:05')),
        reaction: pickByIndex(READER_REACTIONS, dayIndex),
        isFavourite: dayIndex % FAVOURITE_INTERVAL_DAYS === 0,
    };
}

function createNightNote(date) {
    const dayIndex = getDayIndex(date);
    const visibility = pickByIndex(SHARING_PATTERN, dayIndex);
    const fields = {
        id: createSampleId('00000002', dayIndex),
        text: pickByIndex(WRITTEN_TEXTS, dayIndex),
        question: getQuestion(date),
        visibility,
        placeLabel: null,
        date,
    };
    const note = {
        ...createWrittenNote(fields, toLocalInstant(date, '21:40')),
        isFavourite: dayIndex % FAVOURITE_INTERVAL_DAYS === 1,
    };
    if (visibility === 'private') {
        return note;
    }
    return {
        ...note,
        placeLabel: 'Leeds, United Kingdom',
        status: 'approved',
        reactionCounts: { smile: dayIndex % 4, needed: dayIndex % 2, same: dayIndex % 5 },
    };
}

/**
 * One read and one written note for each of the `dayCount` days before `now`, newest first.
 * A date always gives the same notes.
 */
export function createSampleHistory({ dayCount, now }) {
    const today = toCalendarDate(now);
    const dates = Array.from({ length: dayCount }, (_, index) =>
        addCalendarDays(today, -index - 1),
    );
    return dates.flatMap((date) => [createNightNote(date), createMorningNote(date)]);
}

/** Adds sample history to the storage of an app that is not running. */
export function saveSampleHistory(services, dayCount) {
    const notes = createSampleHistory({ dayCount, now: services.clock.getNow() });
    return createAppStorage(services).saveNotes(notes);
}
