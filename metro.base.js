const { getDefaultConfig } = require('expo/metro-config');

/** The configuration that both entry points share. It has no alias and no resolver hook. */
exports.createMetroConfig = (projectDirectory) => {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push('wasm', 'tflite');
  config.resolver.sourceExts.push('sql');
  config.watchFolders = [__dirname];
  return config;
};
