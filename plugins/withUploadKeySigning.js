const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING_CONFIGS_PATTERN = /^ +signingConfigs \{$/m;
const RELEASE_SIGNING_PATTERN = /(release \{[^}]*signingConfig) signingConfigs\.debug/;

const RELEASE_SIGNING_CONFIG = `
        release {
            if (findProperty('PIPKIN_UPLOAD_STORE_FILE')) {
                storeFile = file(findProperty('PIPKIN_UPLOAD_STORE_FILE'))
                storePassword = findProperty('PIPKIN_UPLOAD_STORE_PASSWORD')
                keyAlias = findProperty('PIPKIN_UPLOAD_KEY_ALIAS')
                keyPassword = findProperty('PIPKIN_UPLOAD_KEY_PASSWORD')
            }
        }`;

// The check waits for the task graph, so that a debug build needs no upload key.
const UPLOAD_KEY_CHECK = `
gradle.taskGraph.whenReady { taskGraph ->
    def isReleaseBuild = [':app:bundleRelease', ':app:packageRelease'].any { taskGraph.hasTask(it) }
    def missingNames = [
        'PIPKIN_UPLOAD_STORE_FILE',
        'PIPKIN_UPLOAD_STORE_PASSWORD',
        'PIPKIN_UPLOAD_KEY_ALIAS',
        'PIPKIN_UPLOAD_KEY_PASSWORD',
    ].findAll { !project.findProperty(it) }
    if (isReleaseBuild && missingNames) {
        throw new GradleException(
            "A release build requires the upload key. Set the Gradle properties $missingNames; see guides/releasing.md."
        )
    }
}
`;

function addUploadKeySigning(buildScript) {
  if (buildScript.includes(UPLOAD_KEY_CHECK)) {
    return buildScript;
  }
  for (const pattern of [SIGNING_CONFIGS_PATTERN, RELEASE_SIGNING_PATTERN]) {
    if (!pattern.test(buildScript)) {
      throw new Error(`android/app/build.gradle has no match for pattern=${pattern}`);
    }
  }
  return buildScript
    .replace(RELEASE_SIGNING_PATTERN, '$1 signingConfigs.release')
    .replace(SIGNING_CONFIGS_PATTERN, `$&${RELEASE_SIGNING_CONFIG}`)
    .concat(UPLOAD_KEY_CHECK);
}

/**
 * Expo's template signs release builds with the debug key. Gradle reads the upload key's properties
 * at build time, so the generated project contains no secret.
 */
module.exports = function withUploadKeySigning(config) {
  return withAppBuildGradle(config, gradleConfig => {
    gradleConfig.modResults.contents = addUploadKeySigning(gradleConfig.modResults.contents);
    return gradleConfig;
  });
};
