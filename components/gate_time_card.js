import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/spacing';
import AppText from './app_text';
import Icon from './icon';
import SkyCard from './sky_card';
import Touchable from './touchable';
import { useIsShortScreen } from './use_is_short_screen';

// The time is already three times the body size, and "10:30 PM" has to fit a 320-point screen.
const MAX_TIME_FONT_SCALE = 1.2;

export default function GateTimeCard({ phase, title, timeText, description, onPress }) {
    const isShortScreen = useIsShortScreen();

    return (
        <Touchable
            aria-label={`${title}, ${timeText}`}
            accessibilityHint="Changes the time"
            onPress={onPress}
        >
            <SkyCard phase={phase} style={[styles.card, isShortScreen && styles.shortCard]}>
                <AppText variant="overline">{title}</AppText>
                <View style={styles.timeRow}>
                    <AppText
                        variant={isShortScreen ? 'title' : 'display'}
                        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
                        style={styles.time}
                    >
                        {timeText}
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
