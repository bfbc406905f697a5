import { StyleSheet, View } from 'react-native';

import { AppThemeProvider } from '../theme/app_theme';
import { DARK_COLORS } from '../theme/palettes';
import { RADII, SPACING } from '../theme/spacing';
import Sky from './artwork/sky';

/** A rounded Sky whose `children` get the palette that is legible on that `phase`. */
export default function SkyCard({ phase, size = 'card', style, children }) {
    const isNight = phase === 'night';

    return (
        <AppThemeProvider appearance={isNight ? 'dark' : 'light'}>
            <View style={[styles.card, isNight && styles.nightOutline, style]}>
                <Sky phase={phase} size={size} />
                {children}
            </View>
        </AppThemeProvider>
    );
}

const styles = StyleSheet.create({
    card: { minHeight: 168, padding: SPACING.xl, borderRadius: RADII.panel, overflow: 'hidden' },
    // The nearest night hill has the colour of the dark background.
    nightOutline: { borderWidth: 1, borderColor: DARK_COLORS.border },
});
