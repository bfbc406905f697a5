import { useState } from 'react';

import Button from '../../components/button';
import GateTimesEditor from '../../components/editors/gate_times_editor';
import { getSavedTimes, getTimesError } from '../../domain/gate_schedule';
import { useActions, useAppStore } from '../../state/hooks/app_context';
import FirstGateCaption from './first_gate_caption';
import ReminderSheet from './reminder_sheet';
import SetupStep from './setup_step';

function selectShouldOfferReminders({ profile, notificationPermission }) {
    return profile.areRemindersEnabled && notificationPermission === 'notDetermined';
}

export default function SetupTimesScreen({ navigation }) {
    const { saveGateTimes } = useActions();
    const savedTimes = useAppStore((state) => getSavedTimes(state.gate.schedule));
    const shouldOfferReminders = useAppStore(selectShouldOfferReminders);
    const [times, setTimes] = useState(savedTimes);
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const areTimesValid = getTimesError(times) === null;

    function openNextStep() {
        setIsSheetVisible(false);
        navigation.navigate('SetupPlace');
    }

    async function submitTimes() {
        await saveGateTimes(times);
        if (shouldOfferReminders) {
            setIsSheetVisible(true);
        } else {
            openNextStep();
        }
    }

    return (
        <>
            <SetupStep
                step="times"
                title="When should they lock?"
                description="Pick the two moments when you usually reach for your phone."
                footer={
                    <Button label="Continue" isDisabled={!areTimesValid} onPress={submitTimes} />
                }
            >
                <GateTimesEditor times={times} onChange={setTimes} />
                {areTimesValid && <FirstGateCaption times={times} />}
            </SetupStep>
            <ReminderSheet
                isVisible={isSheetVisible}
                morningTime={times.morningTime}
                onContinue={openNextStep}
                onClose={() => setIsSheetVisible(false)}
            />
        </>
    );
}
