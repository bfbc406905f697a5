import SwitchRow from '../../../components/switch_row';
import { useActions, useAppStore } from '../../../state/hooks/app_context';
import { selectAreRemindersOn } from '../../../state/selectors';

function describeReminders({ isOn, permission }) {
    if (permission === 'denied') {
        return 'Off in your phone’s settings';
    }
    return isOn ? 'One at each gate' : 'Gates work without them';
}

export default function RemindersRow({ onPermissionDenied }) {
    const { setRemindersEnabled } = useActions();
    const isOn = useAppStore(selectAreRemindersOn);
    const permission = useAppStore((state) => state.notificationPermission);

    async function handleChange(isEnabled) {
        const newPermission = await setRemindersEnabled(isEnabled);
        if (isEnabled && newPermission === 'denied') {
            onPermissionDenied();
        }
    }

    return (
        <SwitchRow
            iconName={isOn ? 'bell-outline' : 'bell-off-outline'}
            label="Reminders"
            description={describeReminders({ isOn, permission })}
            isOn={isOn}
            onChange={handleChange}
        />
    );
}
