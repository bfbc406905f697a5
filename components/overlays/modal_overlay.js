import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useThemedStyles } from '../../theme/app_theme';
import { moveScreenReaderFocus } from '../screen_reader';

/** An upper bound for the system's fade, after which a closed modal is gone. */
export const MODAL_FADE_DURATION_MS = 600;

/**
 * The native modal behind sheets and dialogs. `onClose` runs on Android Back, VoiceOver's escape
 * gesture and a press on the scrim. iOS presents one modal at a time: never nest two, and never
 * open one in the update that closes another.
 */
export default function ModalOverlay({ isVisible, label, titleRef, onClose, style, children }) {
    const styles = useThemedStyles(createStyles);

    return (
        <Modal
            aria-label={label}
            visible={isVisible}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            onShow={() => moveScreenReaderFocus(titleRef)}
            onRequestClose={() => onClose?.()}
        >
            {/* A modal is a separate window on Android, outside the app's gesture root. */}
            <GestureHandlerRootView onAccessibilityEscape={onClose} style={[styles.scrim, style]}>
                <Pressable
                    aria-hidden
                    accessible={false}
                    tabIndex={-1}
                    onPress={onClose}
                    style={StyleSheet.absoluteFill}
                />
                {children}
            </GestureHandlerRootView>
        </Modal>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
    });
}
