import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppThemeProvider } from '../theme/app_theme';
import { SKY_COLORS } from '../theme/palettes';
import { RADII, SCREEN_MARGIN, SPACING } from '../theme/spacing';
import Screen from './screen';
import Sky from './artwork/sky';

/** A Screen that opens with a sky. `hero` is centred on the sky, which takes the spare height. */
export default function HeroScreen({ phase, hero, children }) {
    const insets = useSafeAreaInsets();
    const isNight = phase === 'night';
    const [skyTopColor] = SKY_COLORS[phase].gradient;

    return (
        <Screen
            statusBarStyle={isNight ? 'light' : 'dark'}
            // Continues the sky behind the status bar, so that no text scrolls under the clock.
            background={
                <View
                    style={[styles.statusBar, { height: insets.top, backgroundColor: skyTopColor }]}
                />
            }
            contentStyle={styles.content}
        >
            <View style={styles.hero}>
                <Sky phase={phase} size="hero" />
                <AppThemeProvider appearance={isNight ? 'dark' : 'light'}>{hero}</AppThemeProvider>
            </View>
            {children}
        </Screen>
    );
}

const styles = StyleSheet.create({
    statusBar: { position: 'absolute', top: 0, width: '100%' },
    content: { paddingTop: 0 },
    hero: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        marginHorizontal: -SCREEN_MARGIN,
        marginBottom: SPACING.xs,
        paddingHorizontal: SCREEN_MARGIN,
        paddingVertical: SPACING.lg,
        borderBottomLeftRadius: RADII.panel,
        borderBottomRightRadius: RADII.panel,
        overflow: 'hidden',
    },
});
