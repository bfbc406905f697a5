import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

const { Manifest, Scheme } = configPlugins.AndroidConfig;

const BLOCKER_DIRECTORY = 'modules/app-blocker/android';
const EXPECTED_PERMISSIONS = [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
];

function getManifestPath(gradleDirectory) {
    return join(gradleDirectory, 'src/main/AndroidManifest.xml');
}

function listPermissionAttributes({ manifest }) {
    return (manifest['uses-permission'] ?? []).map((permission) => permission.$);
}

function findMatches(text, pattern) {
    const matches = [...text.matchAll(pattern)];
    assert.ok(matches.length > 0, `pattern ${pattern} matches nothing`);
    return matches;
}

export function defineAndroidChecks({ getProjectPath, readProjectFile, runAutolinking }) {
    const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
        ({ projects }) => projects,
    );

    function readManifest(gradleDirectory) {
        return Manifest.readAndroidManifestAsync(getManifestPath(getProjectPath(gradleDirectory)));
    }

    function readLibraryManifests() {
        const { dependencies } = runAutolinking('react-native-config', 'android');
        const reactNativeProjects = Object.values(dependencies).map(
            ({ platforms }) => platforms.android,
        );
        const manifestPaths = [...expoProjects, ...reactNativeProjects]
            .map(({ sourceDir }) => getManifestPath(sourceDir))
            .filter((path) => existsSync(path));
        return Promise.all(manifestPaths.map((path) => configPlugins.XML.readXMLAsync({ path })));
    }

    function readBlockerSources(extension) {
        return readdirSync(getProjectPath(BLOCKER_DIRECTORY, 'src'), { recursive: true })
            .filter((path) => path.endsWith(extension))
            .map((path) => readProjectFile(BLOCKER_DIRECTORY, 'src', path))
            .join('\n');
    }

    function hasBlockerFile(path) {
        return existsSync(getProjectPath(BLOCKER_DIRECTORY, 'src/main', path));
    }

    function assertClassExists(className, gradleDirectory = BLOCKER_DIRECTORY) {
        const sourcePath = `src/main/java/${className.replaceAll('.', '/')}.kt`;
        assert.ok(existsSync(getProjectPath(gradleDirectory, sourcePath)), className);
    }

    for (const moduleName of ['app-blocker', 'secure-window']) {
        test(`autolinks the ${moduleName} module`, () => {
            const { modules } = expoProjects.find(({ name }) => name === moduleName);

            assertClassExists(modules[0].classifier, `modules/${moduleName}/android`);
        });
    }

    test('disables backups', async () => {
        const application = Manifest.getMainApplicationOrThrow(await readManifest('android/app'));

        assert.equal(application.$['android:allowBackup'], 'false');
    });

    test('requests only the permissions that the app uses, libraries included', async () => {
        const manifests = [await readManifest('android/app'), ...(await readLibraryManifests())];
        const permissions = manifests.flatMap(listPermissionAttributes);
        const requestedNames = new Set(permissions.map((permission) => permission['android:name']));
        permissions
            .filter((permission) => permission['tools:node'] === 'remove')
            .forEach((permission) => requestedNames.delete(permission['android:name']));

        assert.deepEqual([...requestedNames].sort(), EXPECTED_PERMISSIONS);
    });

    test('declares an accessibility service that only the system can bind', async () => {
        const [service] = (await readManifest(BLOCKER_DIRECTORY)).manifest.application[0].service;

        assertClassExists(service.$['android:name']);
        assert.equal(
            service.$['android:permission'],
            'android.permission.BIND_ACCESSIBILITY_SERVICE',
        );
        assert.equal(
            service['intent-filter'][0].action[0].$['android:name'],
            'android.accessibilityservice.AccessibilityService',
        );
    });

    test('declares a shield screen that other apps cannot start', async () => {
        const [activity] = (await readManifest(BLOCKER_DIRECTORY)).manifest.application[0].activity;

        assertClassExists(activity.$['android:name']);
        assert.equal(activity.$['android:exported'], 'false');
    });

    test('handles the link that the shield screen opens', async () => {
        const [[, scheme]] = findMatches(readBlockerSources('.kt'), /"(\w+):\/\/gate"/g);

        assert.ok(Scheme.hasScheme(scheme, await readManifest('android/app')), scheme);
    });

    test('bundles the fonts that the shield screen loads', () => {
        for (const [fontPath] of findMatches(readBlockerSources('.kt'), /fonts\/\w+\.ttf/g)) {
            assert.ok(
                existsSync(getProjectPath('android/app/src/main/assets', fontPath)),
                fontPath,
            );
        }
    });

    test('defines every resource that the app-blocker module refers to', () => {
        const xmlSource = readBlockerSources('.xml');
        const references = [
            ...findMatches(readBlockerSources('.kt'), /\bR\.(\w+)\.(\w+)/g),
            ...findMatches(xmlSource, /@(\w+)\/(\w+)/g),
        ];

        for (const [reference, type, name] of references) {
            const isDefined =
                hasBlockerFile(`res/${type}/${name}.xml`) ||
                xmlSource.includes(`<${type} name="${name}"`) ||
                xmlSource.includes(`"@+${type}/${name}"`);
            assert.ok(isDefined, reference);
        }
    });

    test('raises the AsyncStorage limit to 200 MB', () => {
        const gradleProperties = readProjectFile('android/gradle.properties');

        assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=200$/m);
    });
}
