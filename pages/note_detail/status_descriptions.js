const DEFAULT_REJECTION = 'It didn’t get through our check this time.';

/** One entry for each `moderationReason` of the API. */
const REJECTIONS = new Map(
    Object.entries({
        link: 'It seems to include a link, and shared notes can’t have those.',
        handle: 'It seems to include a username, and shared notes stay anonymous.',
        email: 'It seems to include an email address, and shared notes stay anonymous.',
        phone: 'It seems to include a phone number, and shared notes stay anonymous.',
        contact: 'It seems to say how to find or contact someone, and shared notes stay anonymous.',
        name: 'It seems to name someone. Next time, try “my friend” or “my sister” without a name.',
        hurtful: 'Some of its words could hurt a stranger, even if you didn’t mean them to.',
        self_harm: 'It sounds as if that was a hard night. You did nothing wrong by writing it.',
        sexual: 'It seems too intimate to send to a stranger.',
        identity: 'It mentions a group of people in a way that a stranger could take badly.',
        second_person: 'It speaks to someone directly, and a stranger could think it’s about them.',
        promotion: 'It could read as an advert, and shared notes don’t promote anything.',
        unrecognised: 'We couldn’t check all of its words. We can only share notes in English.',
        moderator: 'A moderator read it and felt it wasn’t right for a stranger’s morning.',
        reported: 'Some readers flagged it, so we’ve stopped sending it.',
        banned: 'Sharing is turned off for this phone, after a note that broke the sharing rules.',
    }),
);

function describePendingNote({ moderationReason }) {
    if (moderationReason === 'self_harm') {
        return 'We’re holding it back from strangers for now. You’ve done nothing wrong.';
    }
    if (moderationReason === 'reported') {
        return 'Some readers flagged it, so it’s paused while a person takes a look.';
    }
    return 'Every note is checked before it reaches anyone. There’s nothing you need to do.';
}

/** The sentence under a written note's status. */
export function describeStatus(note, { isConnected }) {
    if (note.isImported) {
        return 'It came from a file that you imported, so it isn’t sent or updated. Deleting it removes only this copy.';
    }
    switch (note.status) {
        case 'local':
            return 'It never leaves this phone.';
        case 'queued':
            return isConnected
                ? 'It’s safe on this phone, and we’ll send it as soon as we can.'
                : 'It’s safe on this phone, and we’ll send it when you’re back online.';
        case 'pending':
            return describePendingNote(note);
        case 'approved':
            return 'Reaching strangers’ mornings.';
        case 'rejected':
            return `${REJECTIONS.get(note.moderationReason) ?? DEFAULT_REJECTION} It’s still yours to keep.`;
        default:
            throw new Error(`note.status must be a written note's status, received ${note.status}`);
    }
}
