import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../theme/layout';
import { SPACING } from '../../theme/spacing';
import AppText from '../app_text';
import Icon from '../icon';
import SkyCard from '../sky_card';
import Touchable from '../touchable';

// "PM" is set smaller than the digits, so that "10:30 PM" stays clear of the moon.
const TRAILING_DAY_PERIOD_PATTERN = /\s(\D+)$/;

export default function GateTimeCard({ phase, title, timeText, description, onPress }) {
    const isShortScreen = useIsShortScreen();
    const [clockText, dayPeriod] = timeText.split(TRAILING_DAY_PERIOD_PATTERN);

    return (
        <Touchable
            aria-label={`${title}, ${timeText}`}
            accessibilityHint="Changes the time"
            onPress={onPress}
        >
            <SkyCard phase={phase} style={[styles.card, isShortScreen && styles.shortCard]}>
                <AppText variant="overline">{title}</AppText>
                <View style={styles.timeRow}>
                    <AppText variant={isShortScreen ? 'title' : 'display'} style={styles.time}>
                        {clockText}
                        {dayPeriod && <AppText variant="heading"> {dayPeriod}</AppText>}
                    </AppText>
                    <Icon name="chevron-down" />
                </View>
                <AppText variant="detail">{description}</AppText>
            </SkyCard>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    // Keeps large text above the hills.
    card: { paddingBottom: SPACING.xxxl + SPACING.md },
    shortCard: { minHeight: 0, paddingTop: SPACING.lg },
    timeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    time: { flexShrink: 1 },
});
