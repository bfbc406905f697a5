import { useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import Button from '../../../components/button';
import EmptyState from '../../../components/empty_state';
import LockedHistory from '../../../components/locked_history';
import Screen from '../../../components/screen';
import ScreenHeader from '../../../components/screen_header';
import { useActions, useAppStore } from '../../../state/hooks/app_context';
import { selectIsHistoryLocked } from '../../../state/selectors';
import { useAppTheme } from '../../../theme/app_theme';
import ExportButton from './export_button';
import ExportContents from './export_contents';

const LOADING = { result: 'loading' };

export default function ExportScreen({ navigation }) {
    const { colors } = useAppTheme();
    const { prepareExport } = useActions();
    const isHistoryLocked = useAppStore(selectIsHistoryLocked);
    const [{ result, ...counts }, setPreparation] = useState(LOADING);
    const header = <ScreenHeader title="Export my notes" onBack={navigation.goBack} />;

    const loadCounts = useCallback(() => prepareExport().then(setPreparation), [prepareExport]);

    useEffect(() => {
        if (!isHistoryLocked) {
            loadCounts();
        }
    }, [isHistoryLocked, loadCounts]);

    if (isHistoryLocked) {
        return (
            <Screen header={header} contentStyle={styles.centred}>
                <LockedHistory />
            </Screen>
        );
    }
    if (result === 'failed') {
        return (
            <Screen
                header={header}
                footer={<Button label="Try again" onPress={loadCounts} />}
                contentStyle={styles.centred}
            >
                <EmptyState
                    iconName="alert-circle-outline"
                    tone="danger"
                    title="Couldn’t read your notes"
                    message="Nothing has been changed. If it happens again, restart your phone."
                />
            </Screen>
        );
    }
    if (result !== 'success') {
        return (
            <Screen header={header} contentStyle={styles.centred}>
                <ActivityIndicator aria-label="Counting your notes" color={colors.accent} />
            </Screen>
        );
    }
    return (
        <Screen
            header={header}
            footer={<ExportButton isDisabled={counts.readCount + counts.sharedCount === 0} />}
        >
            <ExportContents {...counts} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    centred: { justifyContent: 'center' },
});
