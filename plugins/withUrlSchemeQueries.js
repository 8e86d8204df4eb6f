const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

// React Native's Linking resolves every URL as a VIEW intent.
function buildViewIntent(scheme) {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  };
}

function withAndroidQueries(config, schemes) {
  return withAndroidManifest(config, (modConfig) => {
    const intents = modConfig.modResults.manifest.queries[0].intent;
    const declaredSchemes = intents.map((intent) => intent.data?.[0].$['android:scheme']);
    for (const scheme of schemes) {
      if (!declaredSchemes.includes(scheme)) intents.push(buildViewIntent(scheme));
    }
    return modConfig;
  });
}

function withIosQueries(config, schemes) {
  return withInfoPlist(config, (modConfig) => {
    const declaredSchemes = modConfig.modResults.LSApplicationQueriesSchemes ?? [];
    modConfig.modResults.LSApplicationQueriesSchemes = [
      ...new Set([...declaredSchemes, ...schemes]),
    ];
    return modConfig;
  });
}

/** On iOS and Android 11+, `canOpenURL` finds a handler only for the declared `schemes`. */
module.exports = function withUrlSchemeQueries(config, { schemes }) {
  return withIosQueries(withAndroidQueries(config, schemes), schemes);
};
