import ListRow from '../../components/list_row';
import ListSection from '../../components/list_section';
import SwitchRow from '../../components/switch_row';
import ChoiceRow from './choice_row';

const BLOCKER_PERMISSIONS = {
    screenTime: ['granted', 'denied', 'restricted', 'unsupported'],
    accessibility: ['granted', 'denied', 'disconnected'],
};

/** A chosen permission is both the current state and the answer to the next request. */
export default function PhoneSection({ fakes, changeInBackground }) {
    const { appBlocker, biometrics, links, network, notifier } = fakes;

    function setPermission(fake, permission) {
        fake.setPermissionResponse(permission);
        changeInBackground(() => fake.setPermission(permission));
    }

    return (
        <ListSection title="Phone">
            <SwitchRow
                label="Online"
                isOn={network.isConnected()}
                onChange={network.setConnected}
            />
            <ChoiceRow
                label="Blocking permission"
                values={BLOCKER_PERMISSIONS[appBlocker.permissionKind]}
                selectedValue={appBlocker.getNativeState().permission}
                onChange={(permission) => setPermission(appBlocker, permission)}
            />
            <ChoiceRow
                label="Notification permission"
                values={['granted', 'denied']}
                selectedValue={notifier.getState().permission}
                onChange={(permission) => setPermission(notifier, permission)}
            />
            {biometrics && (
                <ChoiceRow
                    label="Biometrics"
                    values={['success', 'cancelled', 'failed', 'unavailable']}
                    selectedValue={biometrics.getState().result}
                    onChange={biometrics.setResult}
                />
            )}
            <ListRow label="Last link opened" description={links.openedUrls.at(-1) ?? 'None'} />
        </ListSection>
    );
}
