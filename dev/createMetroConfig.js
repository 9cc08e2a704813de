const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const SOURCE_DIRECTORIES = ['assets', 'dev/standIns', 'node_modules', 'src'];

/** Lets a dev entry's small Expo project import the app from the repository's root. */
function createMetroConfig(projectRoot) {
  const watchFolders = SOURCE_DIRECTORIES.map((directory) => path.join(__dirname, '..', directory));
  return { ...getDefaultConfig(projectRoot), watchFolders };
}

module.exports = { createMetroConfig };
