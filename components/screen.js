import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme, useThemedStyles } from '../theme/app_theme';
import { SCREEN_MARGIN, SPACING } from '../theme/spacing';
import ScreenStatusBar from './screen_status_bar';

/**
 * The frame of every screen. `header` and `footer` are pinned, the footer above the keyboard, and
 * `background` fills the window. With `isScrollable={false}`, `children` is a list that scrolls
 * itself and applies its own margins and bottom inset.
 */
export default function Screen({
    header,
    footer,
    background,
    isScrollable = true,
    statusBarStyle,
    contentStyle,
    scrollRef,
    children,
}) {
    const { isDark } = useAppTheme();
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const bottomPadding = { paddingBottom: insets.bottom + SPACING.md };

    return (
        <View style={styles.screen}>
            <ScreenStatusBar barStyle={statusBarStyle ?? (isDark ? 'light' : 'dark')} />
            {background}
            <KeyboardAvoidingView
                behavior="padding"
                // The keyboard covers the bottom inset, which bottomPadding already includes.
                keyboardVerticalOffset={-insets.bottom}
                style={[styles.fill, { paddingTop: insets.top }]}
            >
                {header}
                {isScrollable ? (
                    <ScrollView
                        ref={scrollRef}
                        tabIndex={0}
                        alwaysBounceVertical={false}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[
                            styles.content,
                            !footer && bottomPadding,
                            contentStyle,
                        ]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.fill, contentStyle]}>{children}</View>
                )}
                {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
            </KeyboardAvoidingView>
        </View>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
        fill: { flex: 1 },
        content: {
            flexGrow: 1,
            gap: SPACING.lg,
            paddingHorizontal: SCREEN_MARGIN,
            paddingTop: SPACING.sm,
            paddingBottom: SPACING.sm,
        },
        footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
    });
}
