const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'tests/**'];

/** Maps each source directory to the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
    'index.js': ['dev'],
    'App.js': ['dev'],
    navigation: ['dev', 'storage', 'services'],
    pages: ['dev', 'storage', 'services'],
    components: ['dev', 'pages', 'storage', 'services'],
    theme: ['dev', 'pages', 'components', 'state', 'storage', 'services'],
    state: ['dev', 'pages', 'components', 'services'],
    services: ['dev', 'pages', 'state', 'storage'],
    storage: ['dev', 'pages', 'components', 'state', 'services'],
    domain: ['dev', 'pages', 'components', 'state', 'storage', 'services'],
};

const importZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from }));

module.exports = defineConfig([
    {
        ignores: [
            'server/',
            '**/dist/',
            '**/.expo/',
            'targets/',
            'ios/',
            'android/',
            'playwright-report/',
            'test-results/',
            '**/*.d.ts',
        ],
    },
    expoConfig,
    {
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'import/named': 'error',
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
        },
    },
    {
        ignores: TEST_FILES,
        rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
    },
    { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
    {
        files: ['**/*.mjs', '**/*.config.js', 'e2e/**', 'benchmarks/**', 'plugins/**'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['e2e/**'],
        ignores: ['e2e/support/locators.js'],
        rules: {
            'no-restricted-properties': [
                'error',
                { property: 'getByText', message: 'It matches covered screens too. Use getText.' },
            ],
        },
    },
]);
