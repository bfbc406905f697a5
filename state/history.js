import { getMonth, toCalendarDate } from '../domain/calendar_date';
import { indexNotes } from '../domain/history_search';
import { getLookingBackDates } from '../domain/looking_back';
import { mergeNotes } from '../domain/notes';
import { persistChange, saveDocument } from './persistence';
import { selectNote } from './selectors';

const MONTHS_PER_PAGE = 3;

async function readMonths({ storage, store }, chooseMonths) {
    const unloadedMonths = store.getState().unloadedMonths ?? (await storage.listMonths());
    const months = chooseMonths(unloadedMonths);
    const partitions = [];
    for (const month of months) {
        const monthNotes = await storage.readMonth(month);
        indexNotes(monthNotes);
        partitions.push(monthNotes);
    }
    const { notes } = store.getState();
    store.setState({
        notes: months.length > 0 ? mergeNotes(notes, partitions.flat()) : notes,
        unloadedMonths: unloadedMonths.filter((month) => !months.includes(month)),
    });
}

/** @returns whether the partitions were read. It never rejects. */
async function loadMonths(context, chooseMonths) {
    try {
        await context.runHistoryTask(() => readMonths(context, chooseMonths));
        return true;
    } catch (error) {
        context.services.logger.logError('Reading history partitions failed', error);
        return false;
    }
}

/** Only reads for the history list set `historyStatus`, so that no other read hides a failure. */
async function loadListedMonths(context, chooseMonths) {
    const isLoaded = await loadMonths(context, chooseMonths);
    context.store.setState({ historyStatus: isLoaded ? 'ready' : 'failed' });
    return isLoaded;
}

export function loadHistoryPage(context) {
    return loadListedMonths(context, (months) => months.slice(0, MONTHS_PER_PAGE));
}

/** Search, the favourites filter, export and import need every note. */
export function loadAllHistory(context) {
    return loadListedMonths(context, (months) => months);
}

export function loadDates(context, dates) {
    const requiredMonths = dates.map(getMonth);
    return loadMonths(context, (months) =>
        months.filter((month) => requiredMonths.includes(month)),
    );
}

export function loadLookingBack(context) {
    const today = toCalendarDate(context.services.clock.getNow());
    return loadDates(
        context,
        getLookingBackDates(today).map(({ date }) => date),
    );
}

export function findNote({ store }, noteId) {
    return selectNote(store.getState(), noteId);
}

/** Adds or replaces a note in the state at once. @returns whether it reached storage. */
export function saveNote(context, note) {
    const { store, storage } = context;
    const { notes } = store.getState();
    store.setState({
        notes: findNote(context, note.id)
            ? notes.map((other) => (other.id === note.id ? note : other))
            : mergeNotes(notes, [note]),
    });
    return persistChange(context, `note:${note.id}`, () => storage.saveNotes([note]));
}

/** A relaunch that cannot read the history saves the morning gate's copy over the stored note. */
async function updateMorningGateCopy(context, note) {
    const { morningGate } = context.store.getState();
    if (morningGate?.note.id === note.id) {
        await saveDocument(context, 'morningGate', { ...morningGate, note });
    }
}

/** Does nothing when the note was deleted meanwhile or already has these values. */
export async function updateNote(context, noteId, changes) {
    const note = findNote(context, noteId);
    const changedNote = { ...note, ...changes };
    if (note && JSON.stringify(changedNote) !== JSON.stringify(note)) {
        await Promise.all([
            saveNote(context, changedNote),
            updateMorningGateCopy(context, changedNote),
        ]);
    }
}

export function removeNote(context, note) {
    const { store, storage } = context;
    store.setState({ notes: store.getState().notes.filter(({ id }) => id !== note.id) });
    return persistChange(context, `note:${note.id}`, () => storage.removeNote(note));
}
