import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import ListRow from '../../components/list_row';
import ListSection from '../../components/list_section';
import { getSavedTimes } from '../../domain/gate_schedule';
import { useAppStore } from '../../state/hooks/app_context';
import { useDateFormatters } from '../../state/hooks/use_date_formatters';
import { SPACING } from '../../theme/spacing';
import LockedAppsRow from './rows/locked_apps_row';
import RemindersRow from './rows/reminders_row';
import TimeChangeNotice from './time_change_notice';

export default function GatesSection({ onNotificationsDenied }) {
    const navigation = useNavigation();
    const { formatTimeOfDay } = useDateFormatters();
    const schedule = useAppStore((state) => state.gate.schedule);
    const { morningTime, nightTime } = getSavedTimes(schedule);
    const openTimesEditor = () => navigation.navigate('SettingsTimes');

    return (
        <View style={styles.section}>
            <ListSection title="Gates">
                <ListRow
                    iconName="weather-sunset-up"
                    label="Morning gate"
                    value={formatTimeOfDay(morningTime)}
                    onPress={openTimesEditor}
                />
                <ListRow
                    iconName="weather-night"
                    label="Night gate"
                    value={formatTimeOfDay(nightTime)}
                    onPress={openTimesEditor}
                />
                <LockedAppsRow />
                <RemindersRow onPermissionDenied={onNotificationsDenied} />
            </ListSection>
            <TimeChangeNotice schedule={schedule} />
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.sm },
});
