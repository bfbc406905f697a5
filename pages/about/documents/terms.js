import SharingRules from '../../../components/notes/sharing_rules';

export const TERMS = {
    title: 'Terms of use',
    summaryTitle: 'Sharing rules',
    Summary: SharingRules,
    sections: [
        {
            title: 'Using Dawnpost',
            paragraphs: [
                'By using Dawnpost you agree to these terms, and by sharing a note you agree to the sharing rules above.',
            ],
        },
        {
            title: 'The locks are real',
            paragraphs: [
                'The apps you choose stay locked until you pass the gate. There’s no skip button and no emergency unlock, so don’t lock an app you might need in a hurry, such as maps, banking or health.',
                'Locking depends on a permission that you can withdraw in your phone’s settings, and your phone may sometimes delay or miss a lock. Don’t rely on Dawnpost for your safety or anyone else’s.',
            ],
        },
        {
            title: 'No tolerance for abuse',
            paragraphs: [
                'Never share anything hateful, threatening, sexual, illegal or promotional, or anything that could identify a person.',
                'Every shared note is checked automatically, and doubtful ones wait for a moderator. We can refuse or withdraw any note, and stop a writer who breaks the rules from sharing again.',
                'No check is perfect. If a note shouldn’t have reached you, flag it. That reports it to a moderator and blocks its writer for you.',
            ],
        },
        {
            title: 'Your notes stay yours',
            paragraphs: [
                'Share only your own words. When you share a note, you allow us to store it, check it and show it to other people in Dawnpost, without your name and without payment.',
                'Deleting a note stops it being sent. People who have already read it keep their copy.',
            ],
        },
        {
            title: 'Your subscription',
            paragraphs: [
                'Locks and gates need a yearly subscription. You see the price, and any free trial, before you subscribe. Your app store takes the payment and handles refunds.',
                'A trial becomes a paid year, and each year renews, unless you cancel in your app store at least 24 hours before it ends. Deleting Dawnpost or your data doesn’t cancel it.',
                'If your subscription ends, no new locks start, though one that has already started still needs its gate. You can always read, export and delete your notes.',
            ],
        },
        {
            title: 'Not a source of care',
            paragraphs: [
                'Dawnpost isn’t medical advice or a crisis service, and nobody can reply to a note. If you’re struggling, “Hard night?” on the night gate shows a helpline. In an emergency, call your local emergency number.',
            ],
        },
        {
            title: 'Our side',
            paragraphs: [
                'We work to keep Dawnpost running, but can’t promise that it will always be available or free of faults. Your history is kept on your phone, so we can’t recover it if the phone is lost.',
                'If these terms change, the new version will appear here with an app update. Nothing in them limits the rights you have by law.',
            ],
        },
    ],
};
