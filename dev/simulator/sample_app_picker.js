import AppListPicker from '../../pages/app_picker/app_list_picker';
import { createAndroidAppPicker } from '../../services/app_blocker/android_app_picker';
import { createPickerController } from '../../services/app_blocker/picker_controller';
import FakeScreenTimePicker from '../fakes/fake_screen_time_picker';
import { SAMPLE_APPS } from '../sample_data/sample_apps';

const DEFAULT_APP_COUNT = 6;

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

function createAppListPicker(fakeAppBlocker) {
    // A skipped setup takes the fake's own result, and the list must be able to parse its token.
    const packageNames = SAMPLE_APPS.slice(0, DEFAULT_APP_COUNT).map((app) => app.packageName);
    fakeAppBlocker.setPickerResult({
        result: 'selected',
        selection: {
            token: JSON.stringify(packageNames),
            appCount: DEFAULT_APP_COUNT,
            categoryCount: 0,
            webDomainCount: 0,
        },
    });
    return createAndroidAppPicker({ AppListPicker, listApps: async () => SAMPLE_APPS });
}

/** Returns a visible `{ pickApps, PickerHost }` for the fake app blocker, which has no UI. */
export function createSampleAppPicker(fakeAppBlocker) {
    return fakeAppBlocker.permissionKind === 'screenTime'
        ? createScreenTimePicker(fakeAppBlocker)
        : createAppListPicker(fakeAppBlocker);
}
