import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` whenever it changes. A null `message` is silent. */
export function useAnnouncement(message) {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}

/** Moves screen-reader focus to the host component in `ref`, if it is mounted. */
export function moveScreenReaderFocus(ref) {
    if (ref.current) {
        AccessibilityInfo.sendAccessibilityEvent?.(ref.current, 'focus');
    }
}
