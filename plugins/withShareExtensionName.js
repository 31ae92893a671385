const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { default: plist } = require('@expo/plist');
const { withFinalizedMod } = require('expo/config-plugins');

const INFO_PLIST_PATH = 'expo-sharing-extension/Info.plist';

/**
 * The iOS share sheet shows the extension's display name, for which expo-sharing has no option.
 * A finalized mod runs after expo-sharing has written the extension's files.
 */
module.exports = function withShareExtensionName(config) {
  return withFinalizedMod(config, [
    'ios',
    iosConfig => {
      const plistPath = path.join(iosConfig.modRequest.platformProjectRoot, INFO_PLIST_PATH);
      const infoPlist = plist.parse(readFileSync(plistPath, 'utf8'));
      writeFileSync(plistPath, plist.build({ ...infoPlist, CFBundleDisplayName: iosConfig.name }));
      return iosConfig;
    },
  ]);
};
