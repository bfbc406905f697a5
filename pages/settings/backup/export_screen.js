import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import LockedHistory from '../../../components/notes/locked_history';
import Screen from '../../../components/screen';
import ScreenHeader from '../../../components/screen_header';
import { useActions, useAppStore } from '../../../state/hooks/app_context';
import { selectIsHistoryLocked } from '../../../state/selectors';
import ExportButton from './export_button';
import ExportContents from './export_contents';
import ExportStatus from './export_status';

export default function ExportScreen({ navigation }) {
    const { prepareExport } = useActions();
    const isHistoryLocked = useAppStore(selectIsHistoryLocked);
    const [preparation, setPreparation] = useState({ result: 'loading' });
    const { result, readCount, sharedCount } = preparation;
    const header = <ScreenHeader title="Export my notes" onBack={navigation.goBack} />;

    const loadCounts = useCallback(() => prepareExport().then(setPreparation), [prepareExport]);

    useEffect(() => {
        if (!isHistoryLocked) {
            loadCounts();
        }
    }, [isHistoryLocked, loadCounts]);

    if (isHistoryLocked || result !== 'success' || readCount + sharedCount === 0) {
        return (
            <Screen header={header} contentStyle={styles.centred}>
                {isHistoryLocked ? (
                    <LockedHistory />
                ) : (
                    <ExportStatus preparation={preparation} onRetry={loadCounts} />
                )}
            </Screen>
        );
    }
    return (
        <Screen header={header} footer={<ExportButton />}>
            <ExportContents {...preparation} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    centred: { justifyContent: 'center' },
});
