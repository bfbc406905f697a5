import PrivacySummary from '../privacy_summary';

// Each statement describes server/, storage/ or modules/app-blocker/. Change it together with them.
export const PRIVACY_POLICY = {
    title: 'Privacy policy',
    summaryTitle: 'In short',
    Summary: PrivacySummary,
    sections: [
        {
            title: 'What stays on your phone',
            paragraphs: [
                'Your history and your unfinished note are encrypted with a key that only this phone holds. We can’t read or recover them.',
                'Your gate times, locked apps, favourites and searches stay on your phone too, and it schedules reminders by itself.',
            ],
        },
        {
            title: 'What our server keeps',
            paragraphs: [
                'The app makes up a random ID and a secret so that the server can recognise it. With that ID, the server keeps:',
            ],
            listItems: [
                'when it first saw the ID, and a one-way fingerprint of the secret',
                'each note you share, with its place, its time and the result of its check',
                'which notes were sent to you, and when',
                'your reactions and flags, with their times, and the writers you’ve blocked',
                'moderators’ decisions about your notes, including a ban',
            ],
        },
        {
            title: 'Why it keeps them',
            paragraphs: [
                'They let us deliver notes, avoid sending you one twice, count reactions and stop abuse. Notes that a moderator has decided on may also be used to improve the automatic check.',
            ],
        },
        {
            title: 'Who sees a shared note',
            paragraphs: [
                'Readers see its words and the place you signed it with, never your ID. They keep a copy in their history and can export it. You see how many people reacted, never who.',
                'The automatic check runs on our own server. If it refuses a note, the words and place aren’t stored. If it’s unsure, or a reader flags the note, a moderator reads it without seeing your ID.',
            ],
        },
        {
            title: 'Your connection',
            paragraphs: [
                'Everything is sent encrypted. The server holds your IP address in memory for up to two hours, to limit floods of requests. Its database and logs hold no IP addresses, and its logs hold no IDs or note text. The provider that hosts it may keep network logs of its own.',
                'To count the people you reached this week, the app says when your week began. That hints at your time zone, and isn’t stored.',
            ],
        },
        {
            title: 'Permissions',
            paragraphs: [
                'On iPhone, Screen Time does the locking. Dawnpost gets a sealed token for your choice, and can’t see which apps are in it or how you use them.',
                'On Android, Dawnpost lists your apps so that you can choose some. Its accessibility service sees which apps are on screen, and where, so that it can lock them. It doesn’t read what’s inside them or what you type, and keeps no record.',
                'The history lock asks your phone to confirm it’s you. Dawnpost never sees your face, fingerprint or passcode.',
            ],
        },
        {
            title: 'Payments',
            paragraphs: [
                'Your app store handles payment. The app learns only whether you have a subscription or a trial, when it ends and whether it renews. None of that is sent to our server.',
            ],
        },
        {
            title: 'Exports',
            paragraphs: [
                'An export holds the notes you’ve read and shared, never private ones. The file isn’t encrypted, and goes only where you send it.',
            ],
        },
        {
            title: 'Deleting your data',
            paragraphs: [
                'The server keeps your data until you delete it. Deleting a shared note erases its words and place there. An empty record remains, with its deliveries, reactions and flags.',
                '“Delete all my data” in Settings erases your notes and settings from the phone at once, and your ID and everything kept with it from the server. If you’re offline, the phone keeps only the old ID and secret until the app can reach the server.',
                'Removing the app doesn’t tell the server, so delete your data first. We don’t know which ID is yours, so we can’t find your notes from your name or email address.',
            ],
        },
    ],
};
