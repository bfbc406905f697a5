const expoPreset = require('jest-expo/jest-preset');

process.env.TZ = 'Europe/London';

const LOGIC_DIRECTORIES = ['domain', 'storage', 'state', 'tests/model', 'tests/api_contract'];
const IGNORED_DIRECTORIES = ['node_modules', 'server', 'e2e'];

// Node's fetch classes need the real microtask queue to read a body.
const fakeTimers = {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
};

function toPathPatterns(directories) {
    return directories.map((directory) => `<rootDir>/${directory}/`);
}

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'logic',
            fakeTimers,
            testEnvironment: '<rootDir>/tests/support/time_zone_environment.js',
            testMatch: LOGIC_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
        },
        {
            displayName: 'app',
            fakeTimers,
            preset: 'jest-expo',
            resolver: 'react-native-worklets/jest/resolver',
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            setupFilesAfterEnv: ['<rootDir>/tests/support/set_up_native_mocks.js'],
            testPathIgnorePatterns: toPathPatterns([...IGNORED_DIRECTORIES, ...LOGIC_DIRECTORIES]),
            // FlashList ships ES modules, so it joins the packages that Babel transforms.
            transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
                pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
            ),
        },
    ],
};
