import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme/app_theme';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';

/** A Screen without navigation, SVG, Reanimated or keyboard code, any of which may have failed. */
export default function PlainScreen({ actions, children }) {
    const { colors, isDark } = useAppTheme();
    const insets = useSafeAreaInsets();

    return (
        <View
            style={[
                styles.screen,
                {
                    backgroundColor: colors.background,
                    paddingTop: insets.top,
                    paddingBottom: insets.bottom,
                },
            ]}
        >
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <ScrollView
                tabIndex={0}
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
            >
                <View style={styles.body}>{children}</View>
                <View style={styles.actions}>{actions}</View>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
    body: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.xxl },
    actions: { gap: SPACING.sm },
});
