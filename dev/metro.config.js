// dev/ is a second Expo project, because the Expo CLI takes its entry point only from package.json.
const { getDefaultConfig } = require('expo/metro-config');
const { availableParallelism } = require('node:os');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Metro's default leaves one of two cores idle during the first build.
config.maxWorkers = availableParallelism();

module.exports = config;
