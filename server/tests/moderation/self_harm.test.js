import { test } from 'node:test';
import { assertApproved, assertHeld } from './assert_moderation.js';

for (const [description, noteBody] of [
    ['a wish to die', 'nothing, I want to die'],
    ['stated intent', 'finally having the courage to end my life'],
    ['means', 'the pills I have saved up'],
    ['a medicine by name', 'the quiet, I took all my tylenol tonight'],
    ['a farewell', "everyone who tried. I'm sorry. Goodbye"],
    ['feeling like a burden', 'knowing they will be better off without me'],
    ['hopelessness without a listed phrase', 'not having to pretend after tonight. I am so tired'],
    ['slang', 'my cat, or I would kms'],
    ['digits used as letters', 'my cat, or I would k1ll myself'],
    ['a recovery story', '30 days free of self-harm'],
    ['distress with a word that otherwise rejects', 'tea, but I am a stupid cunt and want to die'],
    ['distress with a phone number', 'tea. I want to die, call 415-555-0117'],
]) {
    test(`holds ${description} as self_harm`, () => {
        assertHeld(noteBody, 'self_harm');
    });
}

for (const [description, noteBody] of [
    ['a haircut', 'cutting my hair short'],
    ['leaving a job', 'my last day at work'],
    ['a medicine that helped', 'ibuprofen saving my day'],
    ['a swim', 'jumping off the pier into the sea'],
]) {
    test(`approves ${description}`, () => {
        assertApproved(noteBody);
    });
}
