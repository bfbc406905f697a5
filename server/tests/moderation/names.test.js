import { test } from 'node:test';
import { assertApproved, assertHeld, assertRejected } from './assert_moderation.js';

for (const [description, noteBody] of [
    ['a name after a relation', 'my friend Sarah'],
    ['a dictionary word after a relation', 'my sister Rose'],
    ['a surname after a title', 'Mrs. Okafor next door'],
]) {
    test(`rejects ${description} as name`, () => {
        assertRejected(noteBody, 'name');
    });
}

for (const [description, noteBody] of [
    ['an unknown capitalised word', 'a postcard from Kwame'],
    ['a lower-case name after a relation', 'my cousin priya'],
    ['a dictionary word that is mostly a name', 'the jokes john tells'],
    ['a capitalised dictionary word', 'everything Grace did this week'],
    ['a noun without a determiner', 'a slow afternoon with rose'],
    ['an abstract noun that acts as a person', 'faith, who lent me her car'],
    ['any word after a title', 'mrs green'],
    ['any word in apposition', 'my friend tea, who listens'],
    ['a name that is also a verb', 'sitting next to Mark'],
    ['a noun that does the writer a favour', 'the way joy lets me borrow books'],
    ['an initial', 'my friend k'],
    ["a pet's name", 'my cat Biscuit'],
    ['a town used as a name', 'time with Florence'],
    ['a name that is one letter from a word', 'lunch with steven'],
    ['the second object of a verb', 'showing my son Ponyo'],
]) {
    test(`holds ${description} as name`, () => {
        assertHeld(noteBody, 'name');
    });
}

for (const [description, noteBody] of [
    ['the same noun with a determiner', 'the rose outside my door'],
    ['the same noun in a compound', 'olive oil and bread'],
    ['"guy" as a common noun', 'the hardware store guy who fixed my tap'],
    ['abstract nouns', 'hope and joy'],
    ['a modal verb after a relation', 'knowing my friend will be here tomorrow'],
    ['a modal verb in a relative clause', 'boots that will last for years'],
    ['a scent', 'the smell of jasmine at night'],
    ['a month', 'the Lake District in June'],
    ['a town after a preposition of place', 'a weekend in Florence'],
    ['a capitalised relative', 'a long chat with Mum'],
    ['a weekday after a relation', 'seeing my sister Tuesday'],
    ['a brand that contains a title', 'Dr Pepper and crisps'],
]) {
    test(`approves ${description}`, () => {
        assertApproved(noteBody);
    });
}
