const { withAndroidManifest } = require('expo/config-plugins');

const DIALER_QUERY = {
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'tel' } }],
    },
  ],
};

/** Since Android 11, `canOpenURL('tel:…')` returns false unless the manifest declares the query. */
module.exports = function withDialerQuery(config) {
  return withAndroidManifest(config, manifestConfig => {
    const { manifest } = manifestConfig.modResults;
    const otherQueries = (manifest.queries ?? []).filter(
      query => JSON.stringify(query) !== JSON.stringify(DIALER_QUERY)
    );
    manifest.queries = [...otherQueries, DIALER_QUERY];
    return manifestConfig;
  });
};
