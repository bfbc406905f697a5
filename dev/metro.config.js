const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are in the parent directory.
config.watchFolders = [path.resolve(__dirname, '..')];

// Playwright creates and deletes directories here while Metro is running.
config.resolver.blockList = [config.resolver.blockList, /[\\/]test-results([\\/]|$)/].flat();

module.exports = config;
