const { readdirSync } = require('node:fs');
const path = require('node:path');
const { version } = require('./package.json');
const { UNUSED_ANDROID_PERMISSIONS } = require('./plugins/unusedAndroidPermissions.js');

const APPLICATION_ID = 'app.yadaneh';
const DISPLAY_NAME = 'یادانه';
const PRIMARY_COLOR = '#C9243F';
const CONTACTS_USAGE_DESCRIPTION =
  'یادانه مخاطب‌های شما را می‌خواند تا بتوانید آن‌ها را به یادآوری اضافه کنید و از همان‌جا تماس بگیرید یا ایمیل بفرستید.';

const ASSET_DIRECTORY = './src/shared/assets';
const IDENTITY_DIRECTORY = `${ASSET_DIRECTORY}/identity`;

function listAssetPaths(directoryName, extension) {
  const directory = `${ASSET_DIRECTORY}/${directoryName}`;
  return readdirSync(path.join(__dirname, directory))
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => `${directory}/${fileName}`);
}

const FONT_PATHS = listAssetPaths('fonts', '.ttf');
const MELODY_PATHS = listAssetPaths('melodies', '.wav');

module.exports = {
  // Names the Xcode and Gradle projects. Prebuild would transliterate a Persian name.
  name: 'Yadaneh',
  slug: 'yadaneh',
  scheme: 'yadaneh',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: `${IDENTITY_DIRECTORY}/icon.png`,
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: `${IDENTITY_DIRECTORY}/adaptive-foreground.png`,
      monochromeImage: `${IDENTITY_DIRECTORY}/adaptive-monochrome.png`,
      backgroundColor: '#FFF3EC',
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { CFBundleDevelopmentRegion: 'fa' },
  },
  plugins: [
    // Plugins edit a file in reverse order, so this one must precede those whose edits it removes.
    './plugins/withoutUnusedIosCapabilities.js',
    ['./plugins/withDisplayName.js', { displayName: DISPLAY_NAME }],
    './plugins/withExactAlarms.js',
    ['./plugins/withSoundKeepRules.js', { soundPaths: MELODY_PATHS }],
    ['./plugins/withUrlSchemeQueries.js', { schemes: ['tel', 'mailto'] }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-background-task',
    ['expo-contacts', { contactsPermission: CONTACTS_USAGE_DESCRIPTION }],
    // A font's family is its file name on Android and its PostScript name on iOS; the two are equal.
    ['expo-font', { fonts: FONT_PATHS }],
    ['expo-localization', { supportsRTL: true, forcesRTL: true, supportedLocales: ['fa'] }],
    [
      'expo-notifications',
      {
        icon: `${IDENTITY_DIRECTORY}/notification-icon.png`,
        color: PRIMARY_COLOR,
        sounds: MELODY_PATHS,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${IDENTITY_DIRECTORY}/splash-light.png`,
        imageWidth: 200,
        backgroundColor: '#FBFAF8',
        dark: { image: `${IDENTITY_DIRECTORY}/splash-dark.png`, backgroundColor: '#1C1919' },
      },
    ],
  ],
  // Without this, Expo CLI announces src/app as an Expo Router directory.
  extra: { router: { root: 'src' } },
};
