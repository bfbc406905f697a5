import BottomSheet from '../../components/overlays/bottom_sheet';
import Button from '../../components/button';
import ListRow from '../../components/list_row';
import ListSection from '../../components/list_section';

const CANCELLED_CHOICE = { result: 'cancelled' };

const CHOICES = [
    { label: 'Pick 6 apps', result: 'selected', counts: { appCount: 6 } },
    {
        label: 'Pick 2 categories and 3 apps',
        result: 'selected',
        counts: { appCount: 3, categoryCount: 2 },
    },
    { label: 'Pick too many apps', result: 'tooMany' },
    { label: 'Pick nothing', result: 'empty' },
];

/** iOS tells an app only how many items were picked, so this stand-in offers each outcome. */
export default function FakeScreenTimePicker({ onClose }) {
    return (
        <BottomSheet
            isVisible
            title="App picker"
            message="An iPhone shows Apple’s list of apps here. This stand-in offers each outcome."
            onClose={() => onClose(CANCELLED_CHOICE)}
        >
            <ListSection>
                {CHOICES.map((choice) => (
                    <ListRow
                        key={choice.label}
                        label={choice.label}
                        onPress={() => onClose(choice)}
                    />
                ))}
            </ListSection>
            <Button label="Cancel" variant="muted" onPress={() => onClose(CANCELLED_CHOICE)} />
        </BottomSheet>
    );
}
