import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../components/list_row';
import { formatSelection } from '../../../domain/formatters';
import { useAppStore } from '../../../state/hooks/app_context';
import { selectIsLocked } from '../../../state/selectors';

export default function LockedAppsRow() {
    const navigation = useNavigation();
    const selection = useAppStore((state) => state.gate.selection);
    const isLocked = useAppStore(selectIsLocked);

    return (
        <ListRow
            iconName="apps"
            label="Locked apps"
            value={selection && !selection.isVoid ? formatSelection(selection) : 'Choose again'}
            disabledReason={isLocked ? 'Available once you’ve passed your gate' : null}
            onPress={() => navigation.navigate('SettingsApps')}
        />
    );
}
