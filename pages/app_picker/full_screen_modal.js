import { Modal } from 'react-native';

/** `onClose` runs on Android Back. */
export default function FullScreenModal({ isVisible = true, label, onClose, children }) {
    return (
        <Modal
            aria-label={label}
            visible={isVisible}
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            onRequestClose={() => onClose()}
        >
            {children}
        </Modal>
    );
}
