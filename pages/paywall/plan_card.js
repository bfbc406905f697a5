import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Card from '../../components/card';
import { addCalendarDays } from '../../domain/calendar_date';
import { formatCount } from '../../domain/formatters';
import { useAppStore } from '../../state/hooks/app_context';
import { useDateFormatters } from '../../state/hooks/use_date_formatters';
import { selectToday } from '../../state/selectors';
import { useAppTheme, useThemedStyles } from '../../theme/app_theme';
import { RADII, SPACING } from '../../theme/spacing';

/** The billed price is its largest text, as the stores require. Without `offer`, it is loading. */
export default function PlanCard({ offer }) {
    const { colors } = useAppTheme();
    const styles = useThemedStyles(createStyles);
    const { formatDate } = useDateFormatters();
    const today = useAppStore(selectToday);

    if (!offer) {
        return (
            <Card style={[styles.card, styles.loadingCard]}>
                <ActivityIndicator aria-hidden color={colors.accent} />
                <AppText variant="detail" color="textMuted">
                    Getting the price…
                </AppText>
            </Card>
        );
    }

    const { priceText, trialDayCount } = offer;
    const hasTrial = trialDayCount > 0;
    const firstPaymentText = hasTrial
        ? `on ${formatDate(addCalendarDays(today, trialDayCount), today)}`
        : 'today';

    return (
        <Card accessible style={[styles.card, styles.offerCard]}>
            <View style={styles.priceRow}>
                <AppText variant="heading" style={styles.price}>
                    {priceText} a year
                </AppText>
                {hasTrial && (
                    <View style={styles.badge}>
                        <AppText variant="captionStrong" color="accent">
                            {formatCount(trialDayCount, 'day')} free
                        </AppText>
                    </View>
                )}
            </View>
            <AppText variant="detail" color="textMuted">
                Your first payment is {firstPaymentText}.
            </AppText>
        </Card>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        // One height for both states, so that the button below stays still when the price arrives.
        card: { minHeight: 88, justifyContent: 'center', gap: SPACING.xs },
        loadingCard: { alignItems: 'center' },
        offerCard: { borderWidth: 2, borderColor: colors.accent },
        priceRow: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            rowGap: SPACING.xs,
        },
        price: { flexShrink: 1 },
        badge: {
            paddingHorizontal: SPACING.sm,
            paddingVertical: SPACING.xs,
            borderRadius: RADII.round,
            backgroundColor: colors.warningTint,
        },
    });
}
