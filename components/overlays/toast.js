import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppThemeProvider } from '../../theme/app_theme';
import { PAPER_COLORS, SHADOWS } from '../../theme/palettes';
import { RADII, SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import AppText from '../app_text';
import FadeInView from '../fade_in_view';
import Icon from '../icon';
import { useAnnouncement } from '../screen_reader';

const KINDS = {
    success: { iconName: 'check-circle', iconColor: 'success', durationMs: 4000 },
    info: { iconName: 'information', iconColor: 'textMuted', durationMs: 5000 },
    error: { iconName: 'alert-circle', iconColor: 'danger', durationMs: 8000 },
};

/**
 * Shows `toast` (`{ id, kind, message }` or null) and calls `onDismiss` when its time is up.
 * Touches pass through it, so it never blocks a gate's button.
 */
export default function Toast({ toast, onDismiss }) {
    const insets = useSafeAreaInsets();
    const dismissToast = useEffectEvent(() => onDismiss());
    const { id, kind, message } = toast ?? {};
    useAnnouncement(message);

    useEffect(() => {
        if (!kind) {
            return undefined;
        }
        const timeoutId = setTimeout(() => dismissToast(), KINDS[kind].durationMs);
        return () => clearTimeout(timeoutId);
    }, [id, kind]);

    if (!toast) {
        return null;
    }
    return (
        <AppThemeProvider appearance="light">
            <View style={[styles.container, { bottom: insets.bottom + SPACING.lg }]}>
                <FadeInView key={id} accessible role="status" offset={12} style={styles.toast}>
                    <Icon name={KINDS[kind].iconName} size={20} color={KINDS[kind].iconColor} />
                    <AppText variant="label" style={styles.message}>
                        {message}
                    </AppText>
                </FadeInView>
            </View>
        </AppThemeProvider>
    );
}

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        maxWidth: '100%',
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xl,
        paddingVertical: SPACING.md,
        borderRadius: RADII.panel,
        backgroundColor: PAPER_COLORS.sheet,
        boxShadow: SHADOWS.overlay,
    },
    message: { flexShrink: 1 },
});
