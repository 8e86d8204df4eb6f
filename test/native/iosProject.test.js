import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { MELODIES } from '../../src/features/melodies/lib/melodies.js';
import { REPOSITORY_DIRECTORY, setUpNativeProject } from '../support/setUpNativeProject.js';

const FONT_FAMILIES = ['Vazirmatn-Regular', 'Vazirmatn-Medium', 'Vazirmatn-Bold'];

const project = setUpNativeProject('ios');
let infoPlist;
let xcodeProject;

beforeAll(() => {
  infoPlist = plist.parse(project.readText('Yadaneh/Info.plist'));
  xcodeProject = project.readText('Yadaneh.xcodeproj/project.pbxproj');
});

describe('identity', () => {
  test('has the bundle identifier app.yadaneh', () => {
    expect(xcodeProject).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.yadaneh"?;/);
  });

  test('has a Persian display name', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('یادانه');
  });

  test('has a dark variant of the splash image', () => {
    const { images } = JSON.parse(
      project.readText('Yadaneh/Images.xcassets/SplashScreenLogo.imageset/Contents.json'),
    );

    expect(images.flatMap(({ appearances = [] }) => appearances)).toContainEqual({
      appearance: 'luminosity',
      value: 'dark',
    });
  });
});

describe('layout', () => {
  test('has no landscape orientation', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test("follows the system's color scheme", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('is right to left from the first launch', () => {
    expect(infoPlist.ExpoLocalization_forcesRTL).toBe(true);
  });

  test('has Persian as its only language', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDevelopmentRegion: 'fa',
      CFBundleLocalizations: ['fa'],
    });
  });
});

describe.each(FONT_FAMILIES)('the font %s', (family) => {
  test('is bundled and registered', () => {
    expect(xcodeProject).toContain(`${family}.ttf in Resources`);
    expect(infoPlist.UIAppFonts).toContain(`${family}.ttf`);
  });

  test('has the PostScript name by which iOS resolves the family', () => {
    const fontPath = path.join(REPOSITORY_DIRECTORY, `src/shared/assets/fonts/${family}.ttf`);
    // The name table holds big-endian UTF-16.
    const encodedName = Buffer.from(family, 'utf16le').swap16();

    expect(readFileSync(fontPath).includes(encodedName)).toBe(true);
  });
});

describe('capabilities', () => {
  test('has the time-sensitive entitlement and no other', () => {
    expect(plist.parse(project.readText('Yadaneh/Yadaneh.entitlements'))).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('has only the background mode that the background task uses', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  test("permits the background task's identifier", () => {
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('can query the handlers of tel and mailto URLs', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel', 'mailto']);
  });
});

describe('permissions', () => {
  test("declares only contacts and the development client's local network", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSContactsUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('removes the local network permission from release builds', () => {
    expect(xcodeProject).toContain('Delete :NSLocalNetworkUsageDescription');
  });

  test('explains the contacts permission in Persian', () => {
    expect(infoPlist.NSContactsUsageDescription).toMatch(/^یادانه [^A-Za-z]+$/);
  });
});

test.each(MELODIES)('bundles the notification sound $file', ({ file }) => {
  expect(xcodeProject).toContain(`${file} in Resources`);
});
