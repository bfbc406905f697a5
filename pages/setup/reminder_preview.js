import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Envelope from '../../components/artwork/envelope';
import SkyCard from '../../components/sky_card';
import { REMINDER_TEXTS } from '../../domain/reminders';
import { useDateFormatters } from '../../state/hooks/use_date_formatters';
import { PAPER_COLORS, SHADOWS, SKY_COLORS } from '../../theme/palettes';
import { RADII, SPACING } from '../../theme/spacing';

const APP_ICON_SIZE = 40;

/** A picture of the morning reminder on a lock screen. */
export default function ReminderPreview({ morningTime }) {
    const { formatTimeOfDay } = useDateFormatters();

    return (
        <SkyCard phase="dawn" style={styles.card}>
            <View aria-hidden style={styles.notification}>
                <View style={styles.appIcon}>
                    <Envelope width={28} />
                </View>
                <View style={styles.texts}>
                    <AppText variant="caption" color="textMuted">
                        Dawnpost · {formatTimeOfDay(morningTime)}
                    </AppText>
                    <AppText variant="label">{REMINDER_TEXTS.morning.title}</AppText>
                    <AppText variant="caption">{REMINDER_TEXTS.morning.body}</AppText>
                </View>
            </View>
        </SkyCard>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxxl + SPACING.lg },
    notification: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        padding: SPACING.md,
        borderRadius: RADII.card,
        backgroundColor: PAPER_COLORS.sheet,
        boxShadow: SHADOWS.paper,
    },
    appIcon: {
        width: APP_ICON_SIZE,
        height: APP_ICON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.tile,
        backgroundColor: SKY_COLORS.dawn.hills[0],
        overflow: 'hidden',
    },
    texts: { flex: 1 },
});
