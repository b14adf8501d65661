const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and its packages are outside this project root.
config.watchFolders = [
  path.resolve(__dirname, '..'),
  path.resolve(__dirname, '../../node_modules'),
];

module.exports = config;
