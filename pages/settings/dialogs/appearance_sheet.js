import BottomSheet from '../../../components/overlays/bottom_sheet';
import Button from '../../../components/button';
import RadioList from '../../../components/radio_list';
import { useActions, useAppStore } from '../../../state/hooks/app_context';

export const APPEARANCE_OPTIONS = [
    { value: 'system', label: 'System', iconName: 'cellphone' },
    { value: 'light', label: 'Light', iconName: 'weather-sunny' },
    { value: 'dark', label: 'Dark', iconName: 'weather-night' },
];

export default function AppearanceSheet({ isVisible, onClose }) {
    const { setAppearance } = useActions();
    const appearance = useAppStore((state) => state.profile.appearance);

    return (
        <BottomSheet
            isVisible={isVisible}
            title="Appearance"
            message="System follows your phone. The two gates always keep their own skies."
            onClose={onClose}
        >
            <RadioList
                label="Appearance"
                options={APPEARANCE_OPTIONS}
                value={appearance}
                onChange={setAppearance}
            />
            <Button label="Done" onPress={onClose} />
        </BottomSheet>
    );
}
