import assert from 'node:assert/strict';
import { test } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

const { IOSConfig, XML } = configPlugins;

const EXTENSION_NAMES = ['ActivityMonitorExtension', 'ShieldAction', 'ShieldConfiguration'];
const APP_GROUP_SETTING = 'REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP';

/** The build settings of each target in each configuration, with those inherited from the project. */
function listTargetSettings(xcodeProject) {
    function getSettings({ buildConfigurationList }, configurationName) {
        const [, configuration] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
            xcodeProject,
            { configurationListId: buildConfigurationList, buildConfiguration: configurationName },
        );
        return configuration.buildSettings;
    }

    const { firstProject } = xcodeProject.getFirstProject();
    return IOSConfig.Target.getNativeTargets(xcodeProject).flatMap(([, target]) =>
        ['Debug', 'Release'].map((configurationName) => ({
            ...getSettings(firstProject, configurationName),
            ...getSettings(target, configurationName),
        })),
    );
}

export function defineIosChecks({ appConfig, getProjectPath, readProjectFile, runAutolinking }) {
    const { bundleIdentifier, deploymentTarget } = appConfig.ios;
    const appGroup = `group.${bundleIdentifier}`;
    const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(getProjectPath());
    const targetSettings = listTargetSettings(xcodeProject);

    function listDistinctValues(settingName) {
        return [...new Set(targetSettings.map((settings) => `${settings[settingName]}`))].sort();
    }

    async function readPlist(...segments) {
        return (await XML.parseXMLAsync(readProjectFile(...segments))).plist.dict[0];
    }

    function readEntitlements() {
        const paths = listDistinctValues('CODE_SIGN_ENTITLEMENTS');
        return Promise.all(paths.map((path) => readPlist('ios', path)));
    }

    test('has the app and its three Screen Time extensions', () => {
        assert.deepEqual(listDistinctValues('PRODUCT_BUNDLE_IDENTIFIER'), [
            bundleIdentifier,
            ...EXTENSION_NAMES.map((name) => `${bundleIdentifier}.${name}`),
        ]);
    });

    test('builds the extensions with the app', () => {
        const [, appTarget] = IOSConfig.Target.findFirstNativeTarget(xcodeProject);

        assert.equal(appTarget.dependencies.length, EXTENSION_NAMES.length);
    });

    test('gives every target the same deployment target', () => {
        assert.deepEqual(listDistinctValues('IPHONEOS_DEPLOYMENT_TARGET'), [deploymentTarget]);
    });

    test('gives every target the version of the app', () => {
        assert.deepEqual(listDistinctValues('MARKETING_VERSION'), [appConfig.version]);
    });

    test('entitles every target to Family Controls and app groups only', async () => {
        for (const entitlements of await readEntitlements()) {
            assert.deepEqual(entitlements.key.toSorted(), [
                'com.apple.developer.family-controls',
                'com.apple.security.application-groups',
            ]);
        }
    });

    test('puts every target in the same app group', async () => {
        for (const entitlements of await readEntitlements()) {
            assert.deepEqual(entitlements.array[0].string, [appGroup]);
        }
    });

    test('passes the name of the app group to the code of every target', async () => {
        const extensionDirectories = EXTENSION_NAMES.map((name) => `targets/${name}`);

        assert.deepEqual(listDistinctValues(APP_GROUP_SETTING), [appGroup]);
        for (const directory of [`ios/${appConfig.name}`, ...extensionDirectories]) {
            const infoPlist = await readPlist(directory, 'Info.plist');
            assert.ok(infoPlist.key.includes(APP_GROUP_SETTING), directory);
        }
    });

    test('declares no protected resource but Face ID and the development server', async () => {
        const infoPlist = await readPlist('ios', appConfig.name, 'Info.plist');

        // expo-dev-launcher strips its local network key from release builds.
        assert.deepEqual(
            infoPlist.key.filter((key) => key.endsWith('UsageDescription')),
            ['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription'],
        );
    });

    test('autolinks react-native-device-activity', () => {
        const { modules } = runAutolinking('resolve', 'apple');

        assert.ok(
            modules.some(({ packageName }) => packageName === 'react-native-device-activity'),
        );
    });
}
