const path = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

// Expo's bundler generates raw/keep.xml, and resource names must be unique.
const KEEP_FILE_PATH = 'app/src/main/res/raw/notification_sounds_keep.xml';

/**
 * Android resolves a notification sound by name at run time, so the resource shrinker finds no
 * reference to it. This marks the resources made from `soundPaths` as used.
 */
module.exports = function withSoundKeepRules(config, { soundPaths }) {
  const resourceNames = soundPaths.map((soundPath) => `@raw/${path.parse(soundPath).name}`);
  const attributes = {
    'xmlns:tools': 'http://schemas.android.com/tools',
    'tools:keep': resourceNames.join(','),
  };
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: path.join(modConfig.modRequest.platformProjectRoot, KEEP_FILE_PATH),
        xml: { resources: { $: attributes } },
      });
      return modConfig;
    },
  ]);
};
