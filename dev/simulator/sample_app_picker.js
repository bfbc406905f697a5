import AppListPicker from '../../pages/app_picker/app_list_picker';
import { createAndroidAppPicker } from '../../services/app_blocker/android_app_picker';
import { createPickerController } from '../../services/app_blocker/picker_controller';
import FakeScreenTimePicker from '../fakes/fake_screen_time_picker';
import { SAMPLE_APPS } from '../sample_data/sample_apps';

function createScreenTimePicker(fakeAppBlocker) {
    const { openPicker, PickerHost } = createPickerController(FakeScreenTimePicker);

    async function pickApps() {
        const { result, counts } = await openPicker();
        if (result !== 'selected') {
            return { result };
        }
        // The fake issues the token, because it voids tokens when the permission is revoked.
        const { selection } = await fakeAppBlocker.pickApps();
        return { result, selection: { ...selection, ...counts } };
    }

    return { pickApps, PickerHost };
}

/** Returns a visible `{ pickApps, PickerHost }` for the fake app blocker, which has no UI. */
export function createSampleAppPicker(fakeAppBlocker) {
    return fakeAppBlocker.permissionKind === 'screenTime'
        ? createScreenTimePicker(fakeAppBlocker)
        : createAndroidAppPicker({ AppListPicker, listApps: async () => SAMPLE_APPS });
}
