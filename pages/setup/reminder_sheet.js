import { StyleSheet, View } from 'react-native';

import BottomSheet from '../../components/bottom_sheet';
import Button from '../../components/button';
import { usePendingAction } from '../../components/use_pending_action';
import { useActions } from '../../state/hooks/app_context';
import { SPACING } from '../../theme/spacing';
import ReminderPreview from './reminder_preview';

/** Explains reminders before the system asks. `onAnswered` runs whatever the answer is. */
export default function ReminderSheet({ isVisible, morningTime, onAnswered, onClose }) {
    const { setRemindersEnabled, showToast } = useActions();

    const [isRequesting, acceptReminders] = usePendingAction(async () => {
        const permission = await setRemindersEnabled(true);
        if (permission !== 'granted') {
            showToast('info', 'Reminders are off. Your gates still work.');
        }
        onAnswered();
    });

    function declineReminders() {
        setRemindersEnabled(false);
        onAnswered();
    }

    return (
        <BottomSheet
            isVisible={isVisible}
            title="Want to know when it’s time?"
            message="One reminder at each gate, and a tap takes you straight there."
            isBusy={isRequesting}
            onClose={onClose}
        >
            <ReminderPreview morningTime={morningTime} />
            <View style={styles.actions}>
                <Button
                    label="Turn on reminders"
                    isLoading={isRequesting}
                    onPress={acceptReminders}
                />
                <Button
                    variant="muted"
                    label="Not now"
                    isDisabled={isRequesting}
                    onPress={declineReminders}
                />
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    actions: { gap: SPACING.xs },
});
