const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns the configuration of an Expo project root that imports the app from the repository root. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
