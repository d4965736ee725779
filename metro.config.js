const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const excludedDirectories = ['server', '.cache', 'screenshots', 'test-results'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: excludedDirectories.map(createDirectoryPattern),
  },
});

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/[^\w/]/g, '\\$&')}`);
}
