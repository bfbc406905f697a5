import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions, Platform, View } from 'react-native';

import { createSampleHistory } from '../../dev/sample_data/sample_history';
import { renderHome, searchNotes, toggleCheckbox } from '../../tests/support/home';
import { pressButton, pressRadio, runAndSettle } from '../../tests/support/render_app';
import { buildReadNote, buildWrittenNote } from '../../tests/support/sample_notes';
import { START_TIME } from '../../tests/support/test_phone';
import HistoryCell from './history_cell';
import { NOTES_PER_PAGE } from './use_paged_history';

const TRAIN_NOTE = buildReadNote();
const SHEETS_NOTE = buildReadNote({
    id: 'sheets',
    text: "I'm grateful for clean sheets",
    placeLabel: 'Chile',
    date: '2027-01-04',
});
const OLD_NOTE = buildReadNote({
    id: 'old',
    text: "I'm grateful for a zeppelin",
    date: '2026-03-01',
});

/** Its first page fills the list, so OLD_NOTE stays unloaded until it is needed. */
const PAGED_HISTORY = [
    ...createSampleHistory({ dayCount: 45, now: new Date(START_TIME) }),
    OLD_NOTE,
];
const YEAR_OF_HISTORY = createSampleHistory({ dayCount: 365, now: new Date(START_TIME) });

function queryCards() {
    return screen.queryAllByRole('button', { name: /^I’m grateful for/ });
}

function getList() {
    return screen.UNSAFE_getByType(FlashList.type);
}

describe('the list', () => {
    test('shows read notes newest first', async () => {
        await renderHome({ notes: [SHEETS_NOTE, TRAIN_NOTE] });

        const [firstCard, secondCard] = queryCards();

        expect(firstCard).toHaveTextContent(/quiet train ride.*Lisbon, Portugal.*Yesterday/);
        expect(secondCard).toHaveTextContent(/clean sheets.*Chile.*Monday/);
    });

    test('shows only written notes under Written', async () => {
        await renderHome({ notes: [TRAIN_NOTE, buildWrittenNote({ visibility: 'private' })] });

        await pressRadio('Written');

        expect(queryCards()).toEqual([screen.getByRole('button', { name: /warm soup/ })]);
    });

    test('collapses the text of a flagged note', async () => {
        await renderHome({ notes: [buildReadNote({ isFlagged: true })] });

        expect(screen.getByRole('button', { name: /Flagged note/ })).not.toHaveTextContent(/train/);
    });

    test.each([
        [2, 1],
        [1, 2],
    ])('has a column count of %i at a font scale of %i', async (expectedColumnCount, fontScale) => {
        Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

        await renderHome();

        expect(getList().props.numColumns).toBe(expectedColumnCount);
    });

    test('keeps only the notes starred in Note detail under the favourites filter', async () => {
        await renderHome({ notes: [TRAIN_NOTE, SHEETS_NOTE] });
        await pressButton(/clean sheets/);
        await toggleCheckbox('Favourite');
        await pressButton('Back');

        await toggleCheckbox('Favourites only');

        expect(queryCards()).toEqual([screen.getByRole('button', { name: /clean sheets/ })]);
    });
});

describe('a search', () => {
    test('keeps only the matching notes', async () => {
        await renderHome({ notes: [TRAIN_NOTE, SHEETS_NOTE] });

        await searchNotes('chile');

        expect(queryCards()).toEqual([screen.getByRole('button', { name: /clean sheets/ })]);
    });

    test('without results says so', async () => {
        await renderHome({ notes: [TRAIN_NOTE] });

        await searchNotes('zeppelin');

        expect(screen.getByText('No notes match')).toBeOnTheScreen();
    });

    test('shows every note again once it is closed', async () => {
        await renderHome({ notes: [TRAIN_NOTE, SHEETS_NOTE] });
        await searchNotes('chile');

        await pressButton('Close search');

        expect(queryCards()).toHaveLength(2);
    });

    test('tolerates a late layout event for a card that it removed', async () => {
        await renderHome({ notes: [TRAIN_NOTE, SHEETS_NOTE] });
        const [, sheetsCell] = screen.UNSAFE_getAllByType(HistoryCell);
        const { onLayout } = sheetsCell.findByType(View).props;

        await searchNotes('train');

        const layout = { width: 180, height: 120 };
        expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
    });

    test('is closed by Android’s Back button', async () => {
        await renderHome();
        const platform = jest.replaceProperty(Platform, 'OS', 'android');
        const addListener = jest.spyOn(BackHandler, 'addEventListener');
        await pressButton('Search notes');
        const [, handleBackPress] = addListener.mock.lastCall;
        platform.restore();

        await runAndSettle(handleBackPress);

        expect(screen.queryByRole('searchbox')).toBeNull();
    });
});

describe('with an unloaded page', () => {
    // Jest measures every view as empty, so the list would be at its end and load every page.
    beforeEach(() => {
        View.prototype.measureLayout.mockImplementation((_, onMeasure) =>
            onMeasure(0, 0, 390, 200),
        );
    });
    afterEach(() => View.prototype.measureLayout.mockReset());

    test('the end of the list loads the next page', async () => {
        await renderHome({ notes: PAGED_HISTORY });
        expect(getList().props.data).not.toContainEqual(OLD_NOTE);

        await runAndSettle(() => fireEvent(getList(), 'endReached'));

        expect(getList().props.data).toContainEqual(OLD_NOTE);
    });

    test('a search finds a note on that page', async () => {
        await renderHome({ notes: PAGED_HISTORY });

        await searchNotes('zeppelin');

        expect(screen.getByRole('button', { name: /a zeppelin/ })).toBeOnTheScreen();
    });

    test('a search lists only the first page of its matches', async () => {
        await renderHome({ notes: YEAR_OF_HISTORY });

        await searchNotes('e');

        expect(getList().props.data).toHaveLength(NOTES_PER_PAGE);
    });

    test('the end of the list adds the next page of matches', async () => {
        await renderHome({ notes: YEAR_OF_HISTORY });
        await searchNotes('e');

        await runAndSettle(() => fireEvent(getList(), 'endReached'));

        expect(getList().props.data.length).toBeGreaterThan(NOTES_PER_PAGE);
    });

    test('a search can be retried after older notes failed to load', async () => {
        const phone = await renderHome({ notes: PAGED_HISTORY });
        phone.keyValueStore.setFailures({ read: true });
        await searchNotes('zeppelin');
        phone.keyValueStore.setFailures({});

        await pressButton('Reload notes');

        expect(screen.getByRole('button', { name: /a zeppelin/ })).toBeOnTheScreen();
    });
});
