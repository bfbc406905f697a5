import { screen } from '@testing-library/react-native';

import SkyGradient from '../../components/artwork/sky_gradient';
import { renderHome, typeSearchQuery } from '../../tests/support/home';
import { pressButton, runAndSettle } from '../../tests/support/render_app';
import { buildReadNote } from '../../tests/support/sample_notes';
import NoteCard from './note_card';

// The real components, wrapped to count their renders.
jest.mock('./note_card', () => jest.fn(jest.requireActual('./note_card').default));
jest.mock('../../components/artwork/sky_gradient', () =>
    jest.fn(jest.requireActual('../../components/artwork/sky_gradient').default),
);

const NOTES = ['clean sheets', 'warm bread', 'rain', 'warm socks'].map((body) =>
    buildReadNote({ id: body, text: `I'm grateful for ${body}` }),
);

async function countRenders(runInteraction) {
    NoteCard.mockClear();
    SkyGradient.mockClear();
    await runInteraction();
    return { cards: NoteCard.mock.calls.length, sky: SkyGradient.mock.calls.length };
}

test('a launch renders the sky and each card once', async () => {
    const renderCounts = await countRenders(() => renderHome({ notes: NOTES }));

    expect(renderCounts).toEqual({ cards: NOTES.length, sky: 1 });
});

test('a countdown step renders neither the sky nor a card', async () => {
    const phone = await renderHome({ notes: NOTES });

    const renderCounts = await countRenders(() =>
        runAndSettle(() => phone.clock.setTime('2027-01-08T06:01')),
    );

    expect(screen.getByText('Morning gate in 59 min')).toBeOnTheScreen();
    expect(renderCounts).toEqual({ cards: 0, sky: 0 });
});

test('typing renders neither the sky nor the cards that still match', async () => {
    await renderHome({ notes: NOTES });
    await pressButton('Search notes');

    const renderCounts = await countRenders(async () => {
        await typeSearchQuery('w');
        await typeSearchQuery('wa');
    });

    expect(screen.getAllByRole('button', { name: /^I’m grateful for/ })).toHaveLength(2);
    expect(renderCounts).toEqual({ cards: 0, sky: 0 });
});

test('the search field stays mounted while its results change', async () => {
    await renderHome({ notes: NOTES });
    await pressButton('Search notes');
    const searchField = screen.getByRole('searchbox');

    await typeSearchQuery('zeppelin');
    await typeSearchQuery('warm');

    expect(searchField).toBeOnTheScreen();
});
