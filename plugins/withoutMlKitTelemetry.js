const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const UPLOAD_BACKEND = 'backend:com.google.android.datatransport.cct.CctBackendFactory';

/**
 * ML Kit, which reads barcodes and text on Android, uploads usage logs through a backend that it
 * finds in the merged manifest. Without that entry it discards the logs.
 */
module.exports = function withoutMlKitTelemetry(config) {
  return withAndroidManifest(config, manifestConfig => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      service => service.$['android:name'] !== DISCOVERY_SERVICE
    );
    application.service = [
      ...otherServices,
      {
        $: { 'android:name': DISCOVERY_SERVICE, 'android:exported': 'false' },
        'meta-data': [{ $: { 'android:name': UPLOAD_BACKEND, 'tools:node': 'remove' } }],
      },
    ];
    return manifestConfig;
  });
};
