import { StyleSheet, View } from 'react-native';

import { AppThemeProvider } from '../../theme/app_theme';
import { PAPER_COLORS, SHADOWS } from '../../theme/palettes';
import { RADII, SPACING } from '../../theme/spacing';
import AirmailEdge from '../artwork/airmail_edge';

/** A sheet of airmail paper. Its `children` get the light palette in both themes. */
export default function LetterPaper({ style, children }) {
    return (
        <AppThemeProvider appearance="light">
            <View style={[styles.sheet, style]}>
                <View style={styles.clip}>
                    <AirmailEdge />
                    <View style={styles.content}>{children}</View>
                </View>
            </View>
        </AppThemeProvider>
    );
}

const styles = StyleSheet.create({
    sheet: {
        borderRadius: RADII.card,
        backgroundColor: PAPER_COLORS.sheet,
        boxShadow: SHADOWS.paper,
    },
    clip: { borderRadius: RADII.card, overflow: 'hidden' },
    content: { gap: SPACING.md, padding: SPACING.xl, paddingTop: SPACING.lg },
});
