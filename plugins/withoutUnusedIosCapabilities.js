const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

// expo-notifications always adds this entitlement. Local notifications do not need it.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

// expo-task-manager always adds the `fetch` mode. expo-background-task uses only `processing`.
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

module.exports = function withoutUnusedIosCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);
};
