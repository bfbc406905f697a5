const LABELS_BY_CATEGORY = {
    social: ['Chatterbox', 'Flock', 'Photogram', 'Threadbare'],
    video: ['Binge', 'Clipstream', 'Reelo'],
    game: ['Gem Drop', 'Kingdom Clash', 'Word Ladder'],
    news: ['Headlines', 'The Daily Scroll'],
    audio: ['Podpile'],
    productivity: ['Inbox', 'Workroom'],
    other: ['Bargain Bin', 'Takeaway'],
};

/** Invented apps, in the form that the Android module lists installed ones. */
export const SAMPLE_APPS = Object.entries(LABELS_BY_CATEGORY).flatMap(([category, labels]) =>
    labels.map((label) => ({
        packageName: `com.example.${label.toLowerCase().replaceAll(' ', '')}`,
        label,
        category,
        iconUri: null,
    })),
);
