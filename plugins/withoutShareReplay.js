const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_SOURCE = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.action == android.content.Intent.ACTION_SEND && (isFromRecents || savedInstanceState != null)) {
      intent.action = android.content.Intent.ACTION_MAIN
    }`;

/**
 * Android recreates an activity with the intent that first started it, and expo-sharing reads that
 * intent as a new share. A new share has neither the history flag nor saved state, or arrives in
 * `onNewIntent`. The check is in MainActivity because it passes no saved state to Expo's listeners.
 */
module.exports = function withoutShareReplay(config) {
  return withMainActivity(config, activityConfig => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'without-share-replay',
      comment: '    //',
      anchor: /override fun onCreate\(savedInstanceState: Bundle\?\)/,
      offset: 1,
    }).contents;
    return activityConfig;
  });
};
