import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../theme/layout';
import { SPACING } from '../../theme/spacing';
import BottomSheet from '../overlays/bottom_sheet';
import Button from '../button';
import SharingRules from './sharing_rules';

export default function SharingRulesSheet({ isVisible, onAccept, onClose }) {
    const isShortScreen = useIsShortScreen();

    return (
        <BottomSheet
            isVisible={isVisible}
            title="Before your first note goes out"
            message={isShortScreen ? null : 'A stranger may wake up to your words.'}
            onClose={onClose}
        >
            <SharingRules />
            <View style={styles.buttons}>
                <Button label="Agree and send" onPress={onAccept} />
                <Button variant="muted" label="Back to my note" onPress={onClose} />
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    buttons: { gap: SPACING.xs, marginTop: SPACING.sm },
});
