import { test } from 'node:test';
import { assertApproved } from './assert_moderation.js';

for (const [description, noteBody] of [
    ['a relative', "my mum's soup"],
    ['a spouse', 'my wife'],
    ['a city and a weekday', 'a walk in Lisbon on Sunday'],
    ['a town from the place list', 'my trip to Cluj-Napoca'],
    ['curly quotes', 'my dad’s “famous” pancakes'],
    ['emoji sequences', 'my family 👨‍👩‍👧 and home 🇵🇹🙏🏽'],
    ['accents', 'café au lait with my fiancée'],
    ['contractions without apostrophes', 'my mom, shes great and i dont say it enough'],
    ['chat spellings', 'my besties tbh lol'],
    ['stretched words', 'sleeeep, sooo good'],
    ['a typing error in a long word', 'the absolutley perfect sunrise'],
    ['a derived word', 'an unhurrying afternoon'],
    ['capitals throughout', 'MY FAMILY AND MY DOG'],
    ['title case', 'My Family And The Blue Sky'],
    ['dishes, holidays and brands', 'biryani at Eid and Netflix after'],
    ['illness', 'my last round of chemo being done'],
    ['grief', 'my mother, who died a year ago today'],
    ['a hard day', 'a terrible day that is now over'],
    ['mild swearing', 'a damn good coffee'],
    ['praise of other people', 'the nurses. They were so gentle with my dad'],
]) {
    test(`approves ${description}`, () => {
        assertApproved(noteBody);
    });
}
