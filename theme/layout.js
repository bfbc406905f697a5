import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

const MIN_REGULAR_WIDTH = 360;

/** The factor by which the phone's text size setting enlarges the app's text. */
export function useFontScale() {
    return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Whether a line holds little text, because the window is narrow or the text is enlarged. */
export function useIsCompact() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH;
}
