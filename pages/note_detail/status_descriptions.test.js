import { buildWrittenNote } from '../../tests/support/sample_notes';
import { describeStatus } from './status_descriptions';

/** The ModerationReason enum of server/openapi.yaml. */
const MODERATION_REASONS = [
    'link',
    'handle',
    'email',
    'phone',
    'contact',
    'name',
    'hurtful',
    'self_harm',
    'sexual',
    'identity',
    'second_person',
    'promotion',
    'unrecognised',
    'moderator',
    'reported',
    'banned',
];

function describeNote(fields) {
    return describeStatus(buildWrittenNote(fields), { isConnected: true });
}

function describeRejection(moderationReason) {
    return describeNote({ status: 'rejected', moderationReason });
}

test('each moderationReason has a rejection text of its own', () => {
    const descriptions = [...MODERATION_REASONS, null].map(describeRejection);

    expect(new Set(descriptions).size).toBe(descriptions.length);
});

test.each([null, 'added_by_a_newer_server'])(
    'moderationReason %s has the fallback rejection text',
    (moderationReason) => {
        expect(describeRejection(moderationReason)).toMatch(/didn’t get through our check/);
    },
);

test('a note that is pending after reports is described as paused', () => {
    expect(describeNote({ status: 'pending', moderationReason: 'reported' })).toMatch(/paused/);
});

test('an imported note that was queued is not promised an upload', () => {
    expect(describeNote({ status: 'queued', isImported: true })).toMatch(/isn’t sent/);
});
