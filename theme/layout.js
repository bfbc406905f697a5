import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 760;
const MAX_ROW_FONT_SCALE = 1.3;
const MIN_UNSCALED_HEIGHT = 400;

/** The factor by which the phone's text size setting enlarges the app's text. */
export function useFontScale() {
    return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Whether a line holds little text, because the window is narrow or the text is enlarged. */
export function useIsCompact() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Whether text is so enlarged that it needs the whole width, with any picture above it. */
export function useHasLargeText() {
    return useFontScale() > MAX_ROW_FONT_SCALE;
}

/** Whether enlarged text leaves the window so few lines that secondary text has to be left out. */
export function useHasFewLines() {
    return useWindowDimensions().height / useFontScale() < MIN_UNSCALED_HEIGHT;
}

/** Whether artwork has to shrink to keep a screen's main action in view. */
export function useIsShortScreen() {
    return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
