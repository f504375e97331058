const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '../../..');

/** A dev entry is not an npm workspace, so Expo does not find the directories that it imports from. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = ['apps/mobile', 'packages', 'node_modules'].map((directory) =>
    path.join(repositoryRoot, directory),
  );
  return config;
};
