import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/list_row';
import ListSection from '../../components/list_section';
import { useAppStore } from '../../state/hooks/app_context';
import { selectIsLocked } from '../../state/selectors';
import HistoryLockRow from './rows/history_lock_row';

export default function DataSection({ onDelete }) {
    const navigation = useNavigation();
    const isLocked = useAppStore(selectIsLocked);

    return (
        <ListSection title="Your data">
            <HistoryLockRow />
            <ListRow
                iconName="tray-arrow-up"
                label="Export my notes"
                onPress={() => navigation.navigate('SettingsExport')}
            />
            <ListRow
                iconName="tray-arrow-down"
                label="Import notes"
                onPress={() => navigation.navigate('SettingsImport')}
            />
            <ListRow
                iconName="trash-can-outline"
                label="Delete all my data"
                isDestructive
                disabledReason={isLocked ? 'Available once you’ve passed your gate' : null}
                onPress={onDelete}
            />
        </ListSection>
    );
}
