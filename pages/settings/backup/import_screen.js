import { useRef, useState } from 'react';

import Button from '../../../components/button';
import Notice from '../../../components/notice';
import Screen from '../../../components/screen';
import ScreenHeader from '../../../components/screen_header';
import { usePendingAction } from '../../../components/use_pending_action';
import { useActions } from '../../../state/hooks/app_context';
import ImportGuide from './import_guide';
import { describeImport } from './import_messages';
import ImportSummary from './import_summary';

export default function ImportScreen({ navigation }) {
    const { importNotes, reconcileShield, showToast } = useActions();
    const scrollRef = useRef(null);
    const [outcome, setOutcome] = useState(null);
    const isImported = outcome?.result === 'success';

    function showOutcomeToast(newOutcome) {
        if (newOutcome.result === 'success') {
            showToast('success', describeImport(newOutcome).title);
        } else {
            showToast('error', newOutcome.message);
        }
    }

    const [isImporting, startImport] = usePendingAction(async () => {
        const newOutcome = await importNotes();
        if (newOutcome.result === 'cancelled') {
            return;
        }
        setOutcome(newOutcome);
        scrollRef.current?.scrollTo({ y: 0, animated: false });
        // Android's picker sends the app to the background, so a locked gate replaces this screen.
        const { lockedCycle } = await reconcileShield();
        if (lockedCycle || !navigation.isFocused()) {
            showOutcomeToast(newOutcome);
        }
    });

    return (
        <Screen
            header={<ScreenHeader title="Import notes" onBack={navigation.goBack} />}
            footer={
                isImported ? (
                    <Button label="Done" onPress={navigation.goBack} />
                ) : (
                    <Button
                        iconName="tray-arrow-down"
                        label="Choose a file"
                        isLoading={isImporting}
                        onPress={startImport}
                    />
                )
            }
            scrollRef={scrollRef}
        >
            {outcome?.result === 'failed' && (
                <Notice
                    kind="error"
                    title="Couldn’t import that file"
                    message={outcome.message}
                    actionLabel="Dismiss"
                    onAction={() => setOutcome(null)}
                />
            )}
            {isImported ? <ImportSummary {...outcome} /> : <ImportGuide />}
        </Screen>
    );
}
