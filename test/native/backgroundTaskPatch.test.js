import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../support/setUpNativeProject.js';

function readLibrarySource(relativePath) {
  const libraryDirectory = path.join(REPOSITORY_DIRECTORY, 'node_modules/expo-background-task');
  return readFileSync(path.join(libraryDirectory, relativePath), 'utf8');
}

function resolveAutolinking(platform) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: REPOSITORY_DIRECTORY, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

test('the Android task needs no network connection', () => {
  const source = readLibrarySource(
    'android/src/main/java/expo/modules/backgroundtask/BackgroundTaskScheduler.kt',
  );

  expect(source.match(/setRequiredNetworkType.*/g)).toEqual([
    'setRequiredNetworkType(NetworkType.NOT_REQUIRED)',
  ]);
});

test('the iOS task needs no network connection', () => {
  const source = readLibrarySource('ios/BackgroundTaskScheduler.swift');

  expect(source.match(/requiresNetworkConnectivity.*/g)).toEqual([
    'requiresNetworkConnectivity = false',
  ]);
});

test.each(['android', 'apple'])('%s builds compile the patched source', (platform) => {
  expect(resolveAutolinking(platform).configuration.buildFromSource).toContain(
    'expo-background-task',
  );
});
