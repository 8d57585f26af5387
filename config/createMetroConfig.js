const { join } = require('node:path');

const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

/** The configuration that both entry points share. It has no alias and no resolver hook. */
exports.createMetroConfig = (projectDirectory) => {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push('wasm', 'tflite');
  config.resolver.sourceExts.push('sql');
  config.watchFolders = [join(__dirname, '..')];

  // Babel inlines the build settings into the browser build, and Metro's cache key omits them.
  const { version, extra } = getConfig(projectDirectory).exp;
  config.cacheVersion = JSON.stringify({ version, extra });
  return config;
};
