const { appendFileSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

const KEEP_RULE =
  '-keep class * implements com.google.firebase.components.ComponentRegistrar { <init>(); }';

/**
 * ML Kit instantiates its component registrars by reflection. R8, which shrinks release builds,
 * would remove their constructors, and barcode and text recognition would fail.
 */
module.exports = function withMlKitKeepRule(config) {
  return withFinalizedMod(config, [
    'android',
    androidConfig => {
      const { platformProjectRoot } = androidConfig.modRequest;
      const rulesPath = path.join(platformProjectRoot, 'app/proguard-rules.pro');
      if (!readFileSync(rulesPath, 'utf8').includes(KEEP_RULE)) {
        appendFileSync(rulesPath, `\n${KEEP_RULE}\n`);
      }
      return androidConfig;
    },
  ]);
};
