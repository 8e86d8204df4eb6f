import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import packageLock from '../../package-lock.json';
import { MELODIES } from '../../src/features/melodies/lib/melodies.js';
import { REPOSITORY_DIRECTORY, setUpNativeProject } from '../support/setUpNativeProject.js';

const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;
const project = setUpNativeProject('android');
let appManifest;

function readResource(relativePath) {
  return project.readText(`app/src/main/res/${relativePath}`);
}

function listPermissions({ manifest }) {
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    maxSdkVersion: attributes['android:maxSdkVersion'],
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

function listBlockedPermissionNames() {
  return listPermissions(appManifest)
    .filter(({ isBlocked }) => isBlocked)
    .map(({ name }) => name);
}

// Gradle merges these into the app's manifest; prebuild does not.
function readLibraryManifests() {
  const manifestPaths = Object.keys(packageLock.packages)
    .map((directory) =>
      path.join(REPOSITORY_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
  return Promise.all(manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })));
}

beforeAll(async () => {
  appManifest = await readAndroidManifestAsync(project.resolvePath(MANIFEST_PATH));
});

describe('identity', () => {
  test('has the application id app.yadaneh', () => {
    expect(project.readText('app/build.gradle')).toContain("applicationId 'app.yadaneh'");
  });

  test('has a Persian label', () => {
    expect(readResource('values/strings.xml')).toContain('<string name="app_name">یادانه</string>');
  });

  test('has an ASCII Gradle project name', () => {
    expect(project.readText('settings.gradle')).toContain("rootProject.name = 'Yadaneh'");
  });

  test.each(['background', 'foreground', 'monochrome'])('has a %s icon layer', (layer) => {
    expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain(`<${layer} `);
  });

  test.each([
    ['values', '#FBFAF8'],
    ['values-night', '#1C1919'],
  ])('sets the splash background in %s to %s', (directory, color) => {
    expect(readResource(`${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${color}<`,
    );
  });
});

describe('layout', () => {
  test('is locked to portrait', () => {
    expect(getMainActivityOrThrow(appManifest).$['android:screenOrientation']).toBe('portrait');
  });

  test('is right to left from the first launch', () => {
    expect(getMainApplicationOrThrow(appManifest).$['android:supportsRtl']).toBe('true');
    expect(readResource('values/strings.xml')).toMatch(/"ExpoLocalization_forcesRTL"[^>]*>true</);
  });

  test('draws edge to edge', () => {
    expect(project.readText('gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  test('receives keyboard insets instead of panning', () => {
    expect(getMainActivityOrThrow(appManifest).$['android:windowSoftInputMode']).toBe(
      'adjustResize',
    );
  });

  test('embeds one font file per family name', () => {
    expect(readdirSync(project.resolvePath('app/src/main/assets/fonts'))).toEqual([
      'Vazirmatn-Bold.ttf',
      'Vazirmatn-Medium.ttf',
      'Vazirmatn-Regular.ttf',
    ]);
  });
});

describe('notifications', () => {
  test.each(MELODIES)('bundles $file as a raw resource', ({ file }) => {
    expect(readdirSync(project.resolvePath('app/src/main/res/raw'))).toContain(file);
  });

  test.each(MELODIES)('protects $file from resource shrinking', ({ file }) => {
    const [, keepList] = readResource('raw/notification_sounds_keep.xml').match(
      /tools:keep="(.*?)"/,
    );

    expect(keepList.split(',')).toContain(`@raw/${path.parse(file).name}`);
  });

  test('references the notification icon from the manifest', () => {
    expect(getMainApplicationOrThrow(appManifest)['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });
});

describe('permissions', () => {
  test('requests only the documented ones, including those of npm packages', async () => {
    const manifests = [appManifest, ...(await readLibraryManifests())];
    const declaredNames = new Set(manifests.flatMap(listPermissions).map(({ name }) => name));
    const blockedNames = listBlockedPermissionNames();

    expect([...declaredNames].filter((name) => !blockedNames.includes(name)).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CONTACTS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('limits SCHEDULE_EXACT_ALARM to the versions without USE_EXACT_ALARM', () => {
    expect(listPermissions(appManifest)).toContainEqual({
      name: 'android.permission.SCHEDULE_EXACT_ALARM',
      maxSdkVersion: '32',
      isBlocked: false,
    });
  });

  test.each([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('blocks %s, which a Maven dependency declares', (name) => {
    expect(listBlockedPermissionNames()).toContain(name);
  });
});

test.each(['tel', 'mailto'])('can query the handlers of %s URLs', (scheme) => {
  expect(appManifest.manifest.queries[0].intent).toContainEqual({
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  });
});

test('takes part in the device backup', () => {
  expect(getMainApplicationOrThrow(appManifest).$['android:allowBackup']).toBe('true');
});

test('declares no playback or recording service', () => {
  expect(getMainApplicationOrThrow(appManifest).service).toBeUndefined();
});

test('adds no duplicate to the manifest when prebuild runs over an existing project', async () => {
  project.runPrebuild('--no-clean');
  const { manifest } = await readAndroidManifestAsync(project.resolvePath(MANIFEST_PATH));

  expect(manifest.queries).toEqual(appManifest.manifest.queries);
  expect(manifest['uses-permission']).toEqual(appManifest.manifest['uses-permission']);
});
