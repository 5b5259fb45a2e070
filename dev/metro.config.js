const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// NativeWind resolves its input and Tailwind's configuration from the working directory.
process.chdir(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) => path.resolve('..', name));

module.exports = withNativeWind(config, {
  input: '../global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
