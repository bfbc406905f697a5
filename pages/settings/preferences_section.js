import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/list_row';
import ListSection from '../../components/list_section';
import { useAppStore } from '../../state/hooks/app_context';
import { APPEARANCE_OPTIONS } from './dialogs/appearance_sheet';

export default function PreferencesSection({ onEditAppearance }) {
    const navigation = useNavigation();
    const { appearance, place } = useAppStore((state) => state.profile);
    const placeTextByMode = { city: place.city, country: place.country, none: 'No place' };

    return (
        <ListSection title="You">
            <ListRow
                iconName="map-marker-outline"
                label="Sign notes from"
                value={placeTextByMode[place.mode]}
                onPress={() => navigation.navigate('SettingsPlace')}
            />
            <ListRow
                iconName="theme-light-dark"
                label="Appearance"
                value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance).label}
                onPress={onEditAppearance}
            />
        </ListSection>
    );
}
