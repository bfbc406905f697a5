export const REACTIONS = [
    {
        value: 'smile',
        label: 'Made me smile',
        iconName: 'emoticon-happy-outline',
        selectedIconName: 'emoticon-happy',
    },
    { value: 'needed', label: 'Needed this', iconName: 'heart-outline', selectedIconName: 'heart' },
    {
        value: 'same',
        label: 'Same here',
        iconName: 'hand-wave-outline',
        selectedIconName: 'hand-wave',
    },
];
