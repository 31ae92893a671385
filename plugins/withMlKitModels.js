const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const MODEL_LIST_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * Makes Google Play download the text model when the app is installed, not on the first photo.
 * expo-camera declares the same entry with `barcode_ui` alone, so this one replaces its value.
 */
module.exports = function withMlKitModels(config) {
  return withAndroidManifest(config, manifestConfig => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []).filter(
        item => item.$['android:name'] !== MODEL_LIST_NAME
      ),
      {
        $: {
          'android:name': MODEL_LIST_NAME,
          'android:value': 'barcode_ui,ocr',
          'tools:replace': 'android:value',
        },
      },
    ];
    return manifestConfig;
  });
};
