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
import PrivateNotesNotice from './private_notes_notice';

export default function ExportScreen({ navigation }) {
    const { colors } = useAppTheme();
    const { prepareExport } = useActions();
    const isHistoryLocked = useAppStore(selectIsHistoryLocked);
    const [preparation, setPreparation] = useState({ result: 'loading' });
    const { result, readCount, sharedCount, privateCount } = preparation;
    const header = <ScreenHeader title="Export my notes" onBack={navigation.goBack} />;

    const loadCounts = useCallback(() => prepareExport().then(setPreparation), [prepareExport]);

    useEffect(() => {
        if (!isHistoryLocked) {
            loadCounts();
        }
    }, [isHistoryLocked, loadCounts]);

    function renderUnavailableState() {
        if (isHistoryLocked) {
            return <LockedHistory />;
        }
        if (result === 'failed') {
            return (
                <EmptyState
                    iconName="alert-circle-outline"
                    tone="danger"
                    title="Couldn’t read your notes"
                    message="Nothing has been changed. If it happens again, restart your phone."
                >
                    <Button label="Try again" onPress={loadCounts} />
                </EmptyState>
            );
        }
        if (result !== 'success') {
            return <ActivityIndicator aria-label="Counting your notes" color={colors.accent} />;
        }
        return (
            <>
                <EmptyState
                    title="Nothing to export yet"
                    message="Once you’ve read or shared a note, you can save a copy here."
                />
                {privateCount > 0 && <PrivateNotesNotice privateCount={privateCount} />}
            </>
        );
    }

    if (isHistoryLocked || result !== 'success' || readCount + sharedCount === 0) {
        return (
            <Screen header={header} contentStyle={styles.centred}>
                {renderUnavailableState()}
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
