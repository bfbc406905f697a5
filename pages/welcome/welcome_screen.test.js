import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../tests/support/render_app';
import { createTestPhone } from '../../tests/support/test_phone';

test.each([
    ['Set up my gates', 'Which apps pull you in?'],
    ['Terms', /terms/i],
    ['Privacy', 'Privacy policy'],
])('"%s" opens the screen titled %s', async (buttonName, title) => {
    await renderApp(createTestPhone());

    await pressButton(buttonName);

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title);
});

test('"Open a sample note" shows a sealed envelope', async () => {
    await renderApp(createTestPhone());

    await pressButton('Open a sample note');

    expect(screen.getByRole('button', { name: 'Tap to break the seal' })).toBeOnTheScreen();
});
