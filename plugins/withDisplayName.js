const { AndroidConfig, withInfoPlist, withStringsXml } = require('expo/config-plugins');

function withAndroidLabel(config, displayName) {
  return withStringsXml(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Strings.setStringItem(
      [AndroidConfig.Resources.buildResourceItem({ name: 'app_name', value: displayName })],
      modConfig.modResults,
    );
    return modConfig;
  });
}

function withIosDisplayName(config, displayName) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.CFBundleDisplayName = displayName;
    return modConfig;
  });
}

/** Sets the name that users see, independently of `config.name`, which names the native projects. */
module.exports = function withDisplayName(config, { displayName }) {
  return withIosDisplayName(withAndroidLabel(config, displayName), displayName);
};
