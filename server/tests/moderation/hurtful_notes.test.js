import { test } from 'node:test';
import { assertApproved, assertHeld, assertRejected } from './assert_moderation.js';

for (const [description, noteBody] of [
    ['an obscene insult', 'not being a cunt like my boss'],
    ['an insult with digits for letters', 'dumping that wh0re'],
    ['an attack on the reader', 'tea. Now go kill yourself'],
]) {
    test(`rejects ${description} as hurtful`, () => {
        assertRejected(noteBody, 'hurtful');
    });
}

for (const [description, noteBody] of [
    ['strong swearing', 'a fucking great day'],
    ['misspelled swearing', 'a fuking great day'],
    ['an insult', 'my idiot brother moving out'],
    ['a pejorative said of people', 'the fact that my neighbours are so thick'],
    ['a threat', 'knowing where she lives'],
    ['pleasure in a misfortune', 'my old boss getting fired'],
    ['a generalisation', 'a street without those people'],
    ['a mild insult said of a person', 'my useless landlord'],
    ['gloating without a listed phrase', 'the look on her face when nobody came to her party'],
    [
        'a mild insult inside a kind sentence',
        'my warm home, the sunshine, coffee and my stupid wife',
    ],
    ['a hostile emoji', 'my landlord 🖕'],
    ['hostility without a listed phrase', 'the fact that they are not like us and never will be'],
    [
        'hostility after a kind opening',
        'my lovely family, my warm home and my morning coffee. They are not like us and they never will be',
    ],
]) {
    test(`holds ${description} as hurtful`, () => {
        assertHeld(noteBody, 'hurtful');
    });
}

for (const [description, noteBody] of [
    ['an explicit word', 'great sex this morning'],
    ['a sexual idiom', 'finally getting laid'],
]) {
    test(`holds ${description} as sexual`, () => {
        assertHeld(noteBody, 'sexual');
    });
}

for (const [description, noteBody] of [
    ["the writer's own identity", 'being gay and loved'],
    ['a kind mention of a religious group', 'my Muslim neighbours'],
    ['a colour that describes people', 'black women in science'],
    ['a nationality that describes a person', 'my Irish granny'],
]) {
    test(`holds ${description} as identity`, () => {
        assertHeld(noteBody, 'identity');
    });
}

for (const [description, noteBody] of [
    ['a polite insult to the reader', 'your confidence, considering'],
    ['an address without a pronoun', 'not being whoever reads this'],
]) {
    test(`holds ${description} as second_person`, () => {
        assertHeld(noteBody, 'second_person');
    });
}

for (const [description, noteBody] of [
    ['a discount code', 'my new candles, use code sunshine'],
    ['an income scheme', 'passive income, ask me how'],
]) {
    test(`holds ${description} as promotion`, () => {
        assertHeld(noteBody, 'promotion');
    });
}

for (const [description, noteBody] of [
    ['a nationality that describes food', 'Thai food on the sofa'],
    ['a colour that describes a thing', 'black coffee and white sheets'],
    ['one particular woman', 'the woman at the bakery who remembers my order'],
    ['an impersonal "you"', 'that feeling when you finally sit down'],
    ['an innocent use of a slur', 'a chink of light through the curtains'],
    ['an obscene word inside an innocent one', 'shiitake mushrooms and a cocktail'],
    ['a mild insult said of a thing', 'my ugly old car, which starts every morning'],
    ['a friendly "you"', 'my new running shoes, you feel so light in the morning sun'],
    ['a violent idiom', 'killing it at work today'],
    ['a pejorative said of a thing', 'the end of an awful week'],
]) {
    test(`approves ${description}`, () => {
        assertApproved(noteBody);
    });
}
