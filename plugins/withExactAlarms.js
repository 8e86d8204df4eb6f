const { withAndroidManifest } = require('expo/config-plugins');

// From API 33, USE_EXACT_ALARM is granted on install and cannot be revoked.
const EXACT_ALARM_PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  {
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  },
];

function getPermissionName(permission) {
  return permission.$['android:name'];
}

/** Without these permissions, expo-notifications silently sets inexact alarms on Android 12+. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permissions = modConfig.modResults.manifest['uses-permission'];
    const declaredNames = permissions.map(getPermissionName);
    for (const permission of EXACT_ALARM_PERMISSIONS) {
      if (!declaredNames.includes(getPermissionName(permission))) permissions.push(permission);
    }
    return modConfig;
  });
};
