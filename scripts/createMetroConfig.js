const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const ROOT_DIRECTORY = path.join(__dirname, '..');

/** The Metro configuration that the phone and dev entry points share. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts.push('svg');
  return withNativeWind(config, {
    input: path.join(ROOT_DIRECTORY, 'global.css'),
    configPath: path.join(ROOT_DIRECTORY, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
