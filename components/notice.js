import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/app_theme';
import { RADII, SPACING } from '../theme/spacing';
import AppText from './app_text';
import Button from './button';
import Icon from './icon';
import { useAnnouncement } from './screen_reader';

const KINDS = {
    info: { iconName: 'information-outline', iconColor: 'textMuted', fillColor: 'surfaceMuted' },
    success: { iconName: 'check-circle-outline', iconColor: 'success', fillColor: 'successTint' },
    warning: { iconName: 'alert-outline', iconColor: 'warning', fillColor: 'warningTint' },
    error: { iconName: 'alert-circle-outline', iconColor: 'danger', fillColor: 'dangerTint' },
};

/** An inline message. Screen readers announce an error when it appears. */
export default function Notice({
    kind = 'info',
    iconName = KINDS[kind].iconName,
    title,
    message,
    actionLabel,
    onAction,
    style,
}) {
    const { colors } = useAppTheme();
    const { iconColor, fillColor } = KINDS[kind];
    const isError = kind === 'error';
    useAnnouncement(isError ? message : null);

    return (
        <View style={[styles.notice, { backgroundColor: colors[fillColor] }, style]}>
            <Icon name={iconName} size={20} color={iconColor} />
            <View style={styles.content}>
                <View accessible role={isError ? 'alert' : undefined}>
                    {title && <AppText variant="label">{title}</AppText>}
                    <AppText variant="detail">{message}</AppText>
                </View>
                {actionLabel && (
                    <Button
                        variant="text"
                        label={actionLabel}
                        onPress={onAction}
                        style={styles.action}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderRadius: RADII.card,
    },
    content: { flex: 1 },
    action: { alignSelf: 'flex-start', marginStart: -SPACING.md, marginBottom: -SPACING.sm },
});
