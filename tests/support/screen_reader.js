import { AccessibilityInfo } from 'react-native';

/** The messages given to the screen reader since the mocks were last cleared. */
export function getAnnouncements() {
    return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
        ([message]) => message,
    );
}
