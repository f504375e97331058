const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.resolve(__dirname, '../../..');
config.watchFolders = ['apps/mobile', 'packages', 'node_modules'].map((directory) =>
  path.join(repositoryRoot, directory),
);

module.exports = config;
