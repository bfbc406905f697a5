import { Text } from 'react-native';

import { useAppTheme } from '../theme/app_theme';
import { MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT, TYPOGRAPHY } from '../theme/typography';

/** `variant` is a key of `TYPOGRAPHY` and `color` a key of the theme's colours. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
    const { colors } = useAppTheme();

    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
            style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
            {...textProps}
        />
    );
}
