import { applyStarter } from './hard_night';

test('applyStarter begins an empty body with the starter and a space', () => {
    expect(applyStarter('', 'the memory of')).toBe('the memory of ');
});

test('applyStarter replaces an unfinished starter', () => {
    expect(applyStarter('getting through ', 'the memory of')).toBe('the memory of ');
});

test('applyStarter keeps text that the user typed', () => {
    expect(applyStarter('hot tea.', 'the memory of')).toBe('hot tea, and the memory of ');
});

test('applyStarter replaces an unfinished starter that follows typed text', () => {
    expect(applyStarter('hot tea, and getting through ', 'the memory of')).toBe(
        'hot tea, and the memory of ',
    );
});
