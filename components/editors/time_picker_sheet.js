import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/spacing';
import BottomSheet from '../overlays/bottom_sheet';
import Button from '../button';

/** Frames a time control that has no dialog or buttons of its own. */
export default function TimePickerSheet({ title, onConfirm, onCancel, children }) {
    return (
        <BottomSheet isVisible title={title} onClose={onCancel}>
            {children}
            <View style={styles.actions}>
                <Button
                    variant="secondary"
                    label="Cancel"
                    onPress={onCancel}
                    style={styles.action}
                />
                <Button label="Set time" onPress={onConfirm} style={styles.action} />
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    action: { flexGrow: 1 },
});
