import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, SCREEN_MARGIN, SPACING } from '../theme/spacing';
import AppText from './app_text';
import IconButton from './icon_button';

// The distance between an IconButton's edge and its glyph, which aligns with the screen margin.
const GLYPH_INSET = 10;

/** `children` fills the space of a missing `title`. `actions` holds the trailing IconButtons. */
export default function ScreenHeader({
    title,
    onBack,
    backIconName = 'arrow-left',
    backLabel = 'Back',
    actions,
    children,
}) {
    return (
        <View style={styles.header}>
            {onBack && <IconButton iconName={backIconName} label={backLabel} onPress={onBack} />}
            <View style={[styles.content, !onBack && styles.first, !actions && styles.last]}>
                {title && (
                    <AppText role="heading" variant="heading">
                        {title}
                    </AppText>
                )}
                {children}
            </View>
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SCREEN_MARGIN - GLYPH_INSET,
        paddingVertical: SPACING.xs,
    },
    content: { flex: 1 },
    first: { marginStart: GLYPH_INSET },
    last: { marginEnd: GLYPH_INSET },
});
