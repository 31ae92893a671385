const { withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

function withICloudEntitlements(config) {
  const containerIds = [`iCloud.${config.ios.bundleIdentifier}`];
  return withEntitlementsPlist(config, entitlementsConfig => {
    Object.assign(entitlementsConfig.modResults, {
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': containerIds,
      'com.apple.developer.ubiquity-container-identifiers': containerIds,
    });
    return entitlementsConfig;
  });
}

/** Reads the same two settings as src/adapters/sync, so the app offers only what was configured. */
module.exports = function withCloudSync(config) {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  const plugins = [];
  if (process.env.EXPO_PUBLIC_DISABLE_ICLOUD !== 'true') {
    plugins.push(withICloudEntitlements);
  }
  if (iosClientId) {
    const iosUrlScheme = iosClientId.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  return withPlugins(config, plugins);
};
