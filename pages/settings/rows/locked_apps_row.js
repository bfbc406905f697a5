import { useNavigation } from '@react-navigation/native';

import { formatSelection } from '../../../domain/formatters';
import { useAppStore } from '../../../state/hooks/app_context';
import { selectUsableSelection } from '../../../state/selectors';
import OpenOnlyRow from './open_only_row';

export default function LockedAppsRow() {
    const navigation = useNavigation();
    const selection = useAppStore(selectUsableSelection);

    return (
        <OpenOnlyRow
            iconName="apps"
            label="Locked apps"
            value={selection ? formatSelection(selection) : 'Choose again'}
            onPress={() => navigation.navigate('SettingsApps')}
        />
    );
}
