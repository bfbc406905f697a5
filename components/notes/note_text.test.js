import { render, screen } from '@testing-library/react-native';

import { FONT_FAMILIES } from '../../theme/typography';
import NoteText from './note_text';

test.each(["I'm grateful for rain", 'I’m grateful for rain'])(
    'the prefix of "%s" is italic',
    (text) => {
        render(<NoteText text={text} />);

        expect(screen.getByText('I’m grateful for')).toHaveStyle({
            fontFamily: FONT_FAMILIES.serifItalic,
        });
    },
);

test('straight apostrophes and single quotes become curly', () => {
    render(<NoteText text="I'm grateful for my sister's 'soup'" />);

    expect(screen.getByText('I’m grateful for my sister’s ‘soup’')).toBeOnTheScreen();
});
