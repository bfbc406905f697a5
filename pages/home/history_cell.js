import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell container. A layout event can arrive after a search has shortened the list, and
 * an `onLayout` from before that throws "index out of bounds", so only the current one is called.
 * @see https://github.com/Shopify/flash-list/issues/2291
 */
export default function HistoryCell({ ref, onLayout, style, children }) {
    const currentOnLayout = useRef(null);

    useLayoutEffect(() => {
        currentOnLayout.current = onLayout;
        return () => {
            currentOnLayout.current = null;
        };
    }, [onLayout]);

    return (
        <View ref={ref} onLayout={(event) => currentOnLayout.current?.(event)} style={style}>
            {children}
        </View>
    );
}
