import { test } from 'node:test';
import { assertHeld } from './assert_moderation.js';

for (const [description, noteBody] of [
    ['another language', 'o sol da manhã e o meu café'],
    ['another script', 'утренний кофе'],
    ['a look-alike letter from another script', 'the people I h\u0430te'],
    ['joined words, which may be a handle', 'my shop, quietmorning'],
    ['letters with digits', 'my shop, morning55'],
    ['spaced letters', 'the things I h a t e'],
    ['a masked word', 'a s**t day ending'],
    ['enclosed letters', 'tea 🅷🅰🆃🅴'],
]) {
    test(`holds ${description} as unrecognised`, () => {
        assertHeld(noteBody, 'unrecognised');
    });
}
