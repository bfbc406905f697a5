import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useAppTheme } from '../theme/app_theme';

/** A decorative glyph, hidden from screen readers. `color` is a key of the theme's colours. */
export default function Icon({ name, size = 24, color = 'text', style }) {
    const { colors } = useAppTheme();

    return (
        <MaterialCommunityIcons
            aria-hidden
            name={name}
            size={size}
            color={colors[color]}
            style={style}
        />
    );
}
