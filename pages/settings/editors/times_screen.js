import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import GateTimesEditor from '../../../components/editors/gate_times_editor';
import { getSavedTimes, getTimesError } from '../../../domain/gate_schedule';
import { getChangedSchedule } from '../../../domain/time_change';
import { useActions, useAppStore } from '../../../state/hooks/app_context';
import TimeChangeNotice from '../time_change_notice';
import EditorScreen from './editor_screen';

function describeStart({ lockedCycle, nextCycle }) {
    if (lockedCycle) {
        return 'Changes start after the gate that’s waiting now.';
    }
    return nextCycle
        ? 'Changes start after your next gate.'
        : 'Your apps will lock at these times once your gates are on.';
}

export default function TimesScreen() {
    const { saveGateTimes } = useActions();
    const gate = useAppStore((state) => state.gate);
    const now = new Date(useAppStore((state) => state.currentMinuteMs));
    const savedTimes = getSavedTimes(gate.schedule);
    const [times, setTimes] = useState(savedTimes);
    const isValid = getTimesError(times) === null;

    return (
        <EditorScreen
            title="Gate times"
            description={describeStart(gate)}
            saveLabel="Save times"
            hasChanges={!shallow(times, savedTimes)}
            isValid={isValid}
            onSave={() => saveGateTimes(times)}
        >
            <GateTimesEditor times={times} onChange={setTimes} />
            {isValid && <TimeChangeNotice schedule={getChangedSchedule(gate, times, now)} />}
        </EditorScreen>
    );
}
