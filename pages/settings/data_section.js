import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/list_row';
import ListSection from '../../components/list_section';
import HistoryLockRow from './rows/history_lock_row';
import OpenOnlyRow from './rows/open_only_row';

export default function DataSection({ onDelete }) {
    const navigation = useNavigation();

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
            <OpenOnlyRow
                iconName="trash-can-outline"
                label="Delete all my data"
                isDestructive
                onPress={onDelete}
            />
        </ListSection>
    );
}
