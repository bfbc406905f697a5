import { StyleSheet, TextInput } from 'react-native';

import { useAppTheme } from '../theme/app_theme';
import { MAX_FONT_SCALE } from '../theme/typography';

/** A frameless TextInput in the theme's colours. The enclosing field shows the focus. */
export default function AppTextInput({ style, ...inputProps }) {
    const { colors, isDark } = useAppTheme();

    return (
        <TextInput
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            selectionHandleColor={colors.accent}
            selectionColor={colors.textSelection}
            style={[styles.input, { color: colors.text }, style]}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
