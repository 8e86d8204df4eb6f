const { execFileSync } = require('node:child_process');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Compiles the classes as Metro does for a phone, and hands them to the workers. */
module.exports = function compileNativeStyles({ rootDir }) {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    { cwd: rootDir, env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
  );
  const styles = cssToReactNativeRuntime(css, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-', '^-moz-'],
  });
  process.env.COMPILED_NATIVE_STYLES = JSON.stringify(styles);
};
