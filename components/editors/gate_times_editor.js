import { useState } from 'react';

import { getTimesError } from '../../domain/gate_schedule';
import { useAppStore, useServices } from '../../state/hooks/app_context';
import { useDateFormatters } from '../../state/hooks/use_date_formatters';
import GateTimeCard from './gate_time_card';
import Notice from '../notice';

const CARD_PROPS = {
    morningTime: { phase: 'dawn', title: 'Morning gate', description: 'Read a stranger’s note' },
    nightTime: { phase: 'night', title: 'Night gate', description: 'Write one of your own' },
};

/**
 * Edits `times`, `{ morningTime, nightTime }`. `onChange` also receives an invalid pair, so that the
 * user can move both gates in either order; the editor then shows the error.
 */
export default function GateTimesEditor({ times, onChange }) {
    const { TimePicker } = useServices();
    const { formatTimeOfDay } = useDateFormatters();
    const uses24HourClock = useAppStore((state) => state.localeSettings.uses24HourClock);
    const [editedField, setEditedField] = useState(null);
    const errorMessage = getTimesError(times);

    function confirmTime(time) {
        setEditedField(null);
        onChange({ ...times, [editedField]: time });
    }

    function renderCard(field) {
        return (
            <GateTimeCard
                {...CARD_PROPS[field]}
                timeText={formatTimeOfDay(times[field])}
                onPress={() => setEditedField(field)}
            />
        );
    }

    return (
        <>
            {renderCard('morningTime')}
            {errorMessage && <Notice kind="error" message={errorMessage} />}
            {renderCard('nightTime')}
            {editedField && (
                <TimePicker
                    title={CARD_PROPS[editedField].title}
                    time={times[editedField]}
                    uses24HourClock={uses24HourClock}
                    onConfirm={confirmTime}
                    onCancel={() => setEditedField(null)}
                />
            )}
        </>
    );
}
