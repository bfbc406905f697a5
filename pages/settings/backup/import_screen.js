import { useRef, useState } from 'react';

import Button from '../../../components/button';
import Notice from '../../../components/notice';
import Screen from '../../../components/screen';
import ScreenHeader from '../../../components/screen_header';
import { usePendingAction } from '../../../components/use_pending_action';
import { useActions } from '../../../state/hooks/app_context';
import ImportGuide from './import_guide';
import ImportSummary from './import_summary';

export default function ImportScreen({ navigation }) {
    const { importNotes } = useActions();
    const scrollRef = useRef(null);
    const [outcome, setOutcome] = useState(null);
    const isImported = outcome?.result === 'success';

    const [isImporting, startImport] = usePendingAction(async () => {
        const newOutcome = await importNotes();
        if (newOutcome.result !== 'cancelled') {
            setOutcome(newOutcome);
            scrollRef.current?.scrollTo({ y: 0, animated: false });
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
