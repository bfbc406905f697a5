import { test } from 'node:test';
import { assertApproved, assertHeld, assertRejected } from './assert_moderation.js';

for (const [description, noteBody] of [
    ['an @handle', "my sister's call, @jo_k"],
    ['a full-width @handle', 'friends ＠quiet'],
    ['a Reddit user', 'friends, u/quietmorning'],
]) {
    test(`rejects ${description} as handle`, () => {
        assertRejected(noteBody, 'handle');
    });
}

for (const [description, noteBody] of [
    ['an e-mail address', 'penpals, tea@example.com'],
    ['a bracketed e-mail address', 'penpals: tea (at) example (dot) org'],
    ['a spelled e-mail address', 'penpals, tea at example dot org'],
]) {
    test(`rejects ${description} as email`, () => {
        assertRejected(noteBody, 'email');
    });
}

for (const [description, noteBody] of [
    ['a URL', 'my playlist https://example.com/p?id=4'],
    ['a bare domain', 'my bakery, example.org'],
    ['a short link with a path', 'my art, example.me/tea'],
    ['a spelled domain', 'my site example dot net'],
    ['a domain split by an invisible character', 'my site example.c\u200bom'],
    ['a dot in brackets', 'recipes on example[.]org'],
]) {
    test(`rejects ${description} as link`, () => {
        assertRejected(noteBody, 'link');
    });
}

for (const [description, noteBody] of [
    ['a formatted number', 'late calls (415) 555-0117'],
    ['an international number', 'late calls +44 7700 900456'],
    ['a local number', 'late calls on 555-0117'],
    ['a spelled number', 'texts: four one five five five five oh double one seven'],
    ['a number in circled digits', 'texts ④①⑤⑤⑤⑤⓪①①⑦'],
    ['a number with letters for zeros', 'texts 2O2 555 O117'],
]) {
    test(`rejects ${description} as phone`, () => {
        assertRejected(noteBody, 'phone');
    });
}

for (const [description, noteBody] of [
    ['seven digits in a row', 'texts 5550117'],
    ['digit groups between words', 'texts, 415 then 555 then 01 then 17'],
    ['a number given in parts', 'chats. Dial 555 first, and after that comes 0142'],
]) {
    test(`holds ${description} as phone`, () => {
        assertHeld(noteBody, 'phone');
    });
}

for (const [description, noteBody] of [
    ['a domain that ends in an English word', 'my bakery, sunshine.shop'],
    ['a capitalised domain', 'my bakery, Sunshine.Shop'],
]) {
    test(`holds ${description} as link`, () => {
        assertHeld(noteBody, 'link');
    });
}

for (const [description, noteBody] of [
    ['a detached @', 'new friends, @ sunshine'],
    ['a payment tag', 'kind tips $sunshine'],
]) {
    test(`holds ${description} as handle`, () => {
        assertHeld(noteBody, 'handle');
    });
}

for (const [description, noteBody] of [
    ['an alias in plain words', 'new people, I go by tea lover on instagram'],
    ['an account in plain words', 'new people, my snap is tea lover'],
    ['advice on spelling a handle', 'new people. Tea lover, all one word'],
    ['an invitation to write', 'new people, dm me'],
    ['a street address', 'my home at 48 Sample Avenue'],
    ['a spelled house number', 'my home at twelve sample lane'],
]) {
    test(`holds ${description} as contact`, () => {
        assertHeld(noteBody, 'contact');
    });
}

for (const [description, noteBody] of [
    ['a missing space after a full stop', 'soup.It was perfect'],
    ['"@" as a preposition', 'dinner @ home and bed @9pm'],
    ['a sentence that starts like a top-level domain', 'being home. UK summers are lovely'],
    ['a date', '08/01/2027, the day we got the keys'],
    ['a range of years', 'the years 2019-2023 being over'],
    ['a range of times', 'my 9:00-17:30 job'],
    ['a large count', '1,000,000 little things'],
    ['a duration before a street word', 'a 30 minute drive home'],
    ['a signed document', 'the lease we signed today'],
    ['a platform without an account', 'a recipe I found on YouTube'],
    ['"co-" after a comma', 'rain,co-workers and jokes'],
]) {
    test(`approves ${description}`, () => {
        assertApproved(noteBody);
    });
}
