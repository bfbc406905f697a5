import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** Whether artwork has to shrink to keep a screen's main action in view. */
export function useIsShortScreen() {
    return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
