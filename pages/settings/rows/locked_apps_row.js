import { useNavigation } from '@react-navigation/native';

import { formatSelection } from '../../../domain/formatters';
import { useAppStore } from '../../../state/hooks/app_context';
import OpenOnlyRow from './open_only_row';

export default function LockedAppsRow() {
    const navigation = useNavigation();
    const selection = useAppStore((state) => state.gate.selection);

    return (
        <OpenOnlyRow
            iconName="apps"
            label="Locked apps"
            value={selection && !selection.isVoid ? formatSelection(selection) : 'Choose again'}
            onPress={() => navigation.navigate('SettingsApps')}
        />
    );
}
