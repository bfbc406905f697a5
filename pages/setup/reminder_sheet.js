import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import BottomSheet from '../../components/overlays/bottom_sheet';
import Button from '../../components/button';
import { usePendingAction } from '../../components/use_pending_action';
import { useActions } from '../../state/hooks/app_context';
import { SPACING } from '../../theme/spacing';
import ReminderPreview from './reminder_preview';

const OFFER_TEXTS = {
    title: 'Would a reminder help?',
    message: 'One at each gate, and a tap takes you straight there.',
};
const REFUSAL_TEXTS = {
    title: 'Reminders are off',
    message:
        'Your gates still work. When an app is locked, just open Dawnpost. You can turn reminders on later in Settings.',
};

/** Explains reminders before the system asks. Every answer leads to `onContinue`. */
export default function ReminderSheet({ isVisible, morningTime, onContinue, onClose }) {
    const { setRemindersEnabled } = useActions();
    const [isRefused, setIsRefused] = useState(false);

    const [isRequesting, acceptReminders] = usePendingAction(async () => {
        const permission = await setRemindersEnabled(true);
        if (permission === 'granted') {
            onContinue();
        } else {
            setIsRefused(true);
        }
    });

    function declineReminders() {
        setRemindersEnabled(false);
        onContinue();
    }

    return (
        <BottomSheet
            {...(isRefused ? REFUSAL_TEXTS : OFFER_TEXTS)}
            isVisible={isVisible}
            isBusy={isRequesting}
            onClose={onClose}
        >
            {isRefused ? (
                <Button label="Continue without reminders" onPress={onContinue} />
            ) : (
                <>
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
                </>
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    actions: { gap: SPACING.xs },
});
