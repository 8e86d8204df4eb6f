import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'plugins', 'src/shared/assets'];
const PREBUILD_TIMEOUT_MS = 180_000;
const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/**
 * Generates the native project for `platform` in a temporary directory before the calling file's
 * tests, and deletes it after them. Relative paths start at the native project's root.
 */
export function setUpNativeProject(platform) {
  let projectDirectory;

  function runPrebuild(...flags) {
    const cliPath = require.resolve('expo/bin/cli');
    execFileSync(
      process.execPath,
      [cliPath, 'prebuild', '--no-install', '--platform', platform, ...flags],
      { cwd: projectDirectory, env: { ...process.env, ...OFFLINE_ENVIRONMENT }, stdio: 'pipe' },
    );
  }

  jest.setTimeout(PREBUILD_TIMEOUT_MS);

  beforeAll(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'yadaneh-prebuild-'));
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(REPOSITORY_DIRECTORY, input), path.join(projectDirectory, input), {
        recursive: true,
      });
    }
    symlinkSync(
      path.join(REPOSITORY_DIRECTORY, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction',
    );
    runPrebuild();
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  const resolvePath = (relativePath) => path.join(projectDirectory, platform, relativePath);
  return {
    resolvePath,
    readText: (relativePath) => readFileSync(resolvePath(relativePath), 'utf8'),
    runPrebuild,
  };
}
