import { useState } from 'react';

import SegmentControl from '../../components/segment_control';
import TimePickerSheet from '../../components/editors/time_picker_sheet';
import FakeTimePickerGrid from './fake_time_picker_grid';

const NOON_HOUR = 12;
const MINUTE_STEP = 5;
const PERIOD_OPTIONS = [
    { value: 0, label: 'AM' },
    { value: NOON_HOUR, label: 'PM' },
];

function padField(value) {
    return String(value).padStart(2, '0');
}

function listPaddedOptions(optionCount, step) {
    return Array.from({ length: optionCount }, (_, index) => ({
        value: index * step,
        label: padField(index * step),
    }));
}

function listPeriodHourOptions(periodStartHour) {
    return Array.from({ length: NOON_HOUR }, (_, index) => ({
        value: periodStartHour + index,
        label: String(index || NOON_HOUR),
    }));
}

/** Replaces the system time picker in browsers and tests. It has the props of TimePicker. */
export default function FakeTimePicker({ title, time, uses24HourClock, onConfirm, onCancel }) {
    const [initialHour, initialMinute] = time.split(':').map(Number);
    const [hour, setHour] = useState(initialHour);
    const [minute, setMinute] = useState(initialMinute);
    const periodStartHour = hour < NOON_HOUR ? 0 : NOON_HOUR;

    return (
        <TimePickerSheet
            title={title}
            onConfirm={() => onConfirm(`${padField(hour)}:${padField(minute)}`)}
            onCancel={onCancel}
        >
            <FakeTimePickerGrid
                title="Hour"
                options={
                    uses24HourClock
                        ? listPaddedOptions(24, 1)
                        : listPeriodHourOptions(periodStartHour)
                }
                value={hour}
                onChange={setHour}
            />
            <FakeTimePickerGrid
                title="Minute"
                options={listPaddedOptions(60 / MINUTE_STEP, MINUTE_STEP)}
                value={minute}
                onChange={setMinute}
            />
            {!uses24HourClock && (
                <SegmentControl
                    label="AM or PM"
                    options={PERIOD_OPTIONS}
                    value={periodStartHour}
                    onChange={(startHour) => setHour(startHour + (hour % NOON_HOUR))}
                />
            )}
        </TimePickerSheet>
    );
}
