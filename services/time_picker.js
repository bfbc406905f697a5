import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import TimePickerSheet from '../components/editors/time_picker_sheet';
import { useAppTheme } from '../theme/app_theme';

// The native pickers edit an instant. In UTC, no daylight-saving change can skip or shift a time.
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' };

function toUtcInstant(timeOfDay) {
    return new Date(`2000-01-01T${timeOfDay}:00Z`);
}

function toTimeOfDay(utcInstant) {
    return [utcInstant.getUTCHours(), utcInstant.getUTCMinutes()]
        .map((field) => String(field).padStart(2, '0'))
        .join(':');
}

/**
 * Uses the imperative API, because the library's component resets the open dialog to `value`
 * whenever a callback prop changes identity.
 */
function AndroidTimePicker({ time, uses24HourClock, onConfirm, onCancel }) {
    const confirmTime = useEffectEvent((instant) => onConfirm(toTimeOfDay(instant)));
    const cancelPicker = useEffectEvent(() => onCancel());

    useEffect(() => {
        DateTimePickerAndroid.open({
            ...PICKER_OPTIONS,
            value: toUtcInstant(time),
            is24Hour: uses24HourClock,
            onValueChange: (_event, instant) => confirmTime(instant),
            onDismiss: () => cancelPicker(),
            // Unmounts the picker when the dialog failed to open, so that the next press retries.
            onError: () => cancelPicker(),
        });
        return () => {
            DateTimePickerAndroid.dismiss(PICKER_OPTIONS.mode);
        };
    }, [time, uses24HourClock]);

    return null;
}

/** The wheels follow the phone's 12 or 24 hour setting by themselves. */
function IosTimePicker({ title, time, onConfirm, onCancel }) {
    const { colors, isDark } = useAppTheme();
    const [draftTime, setDraftTime] = useState(time);

    return (
        <TimePickerSheet title={title} onConfirm={() => onConfirm(draftTime)} onCancel={onCancel}>
            <DateTimePicker
                {...PICKER_OPTIONS}
                display="spinner"
                value={toUtcInstant(draftTime)}
                onValueChange={(_event, instant) => setDraftTime(toTimeOfDay(instant))}
                textColor={colors.text}
                themeVariant={isDark ? 'dark' : 'light'}
                style={styles.wheels}
            />
        </TimePickerSheet>
    );
}

/**
 * The system time picker, open for as long as it is mounted. Times are 'HH:mm'.
 *
 * @param {{ title: string, time: string, uses24HourClock: boolean,
 *     onConfirm: (time: string) => void, onCancel: () => void }} props
 */
export default function TimePicker(props) {
    return Platform.OS === 'android' ? (
        <AndroidTimePicker {...props} />
    ) : (
        <IosTimePicker {...props} />
    );
}

const styles = StyleSheet.create({
    wheels: { alignSelf: 'center' },
});
