import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './palettes';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME = { isDark: true, colors: DARK_COLORS };

const AppThemeContext = createContext(LIGHT_THEME);

/**
 * Providers nest, so that a gate or a sheet of paper can force one palette on its subtree.
 *
 * @param {{ appearance: 'light' | 'dark' | 'system', children: React.ReactNode }} props
 */
export function AppThemeProvider({ appearance, children }) {
    const systemScheme = useColorScheme();
    const scheme = appearance === 'system' ? systemScheme : appearance;
    const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

    return <AppThemeContext.Provider value={theme}>{children}</AppThemeContext.Provider>;
}

export function useAppTheme() {
    return useContext(AppThemeContext);
}

/** Returns `createStyles(theme)`, memoised. `createStyles` must be a module-level function. */
export function useThemedStyles(createStyles) {
    const theme = useAppTheme();
    return useMemo(() => createStyles(theme), [createStyles, theme]);
}
