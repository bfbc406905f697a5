import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Both AccessibilityInfo methods exist only on iOS and Android, hence the optional calls.

/** Speaks `message` whenever it changes, after any current speech. A null `message` is silent. */
export function useAnnouncement(message) {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true });
        }
    }, [message]);
}

/** Moves screen-reader focus to the host component in `ref`, if it is mounted. */
export function moveScreenReaderFocus(ref) {
    if (ref.current) {
        AccessibilityInfo.sendAccessibilityEvent?.(ref.current, 'focus');
    }
}
