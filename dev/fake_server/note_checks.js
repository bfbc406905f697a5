import { FakeApiError } from './api_error';

const NOTE_TEXT_PATTERN = /^I'm grateful for .{5,223}$/u;

/** A few rules of the real automatic check: enough for a test to reach each status. */
const MODERATION_RULES = [
    { pattern: /https?:\/\/|www\./i, status: 'rejected', moderationReason: 'link' },
    { pattern: /\s@\w/, status: 'rejected', moderationReason: 'handle' },
    { pattern: /my friend [A-Z][a-z]/, status: 'rejected', moderationReason: 'name' },
    { pattern: /want to die/i, status: 'pending', moderationReason: 'self_harm' },
    { pattern: /\byour?\b/i, status: 'pending', moderationReason: 'second_person' },
];

export function parseNoteText(text) {
    const normalizedText = text.normalize('NFC').trim().replace(/^I’m/, "I'm");
    if (!NOTE_TEXT_PATTERN.test(normalizedText)) {
        throw new FakeApiError(400, 'invalid_note_text');
    }
    return normalizedText;
}

export function moderateText(text) {
    const rule = MODERATION_RULES.find(({ pattern }) => pattern.test(text));
    return { status: rule?.status ?? 'approved', moderationReason: rule?.moderationReason ?? null };
}
