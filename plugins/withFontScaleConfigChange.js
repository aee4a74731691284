const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps Android from recreating the activity when the system font size changes. expo-speech shuts
 * its engine down with the activity and does not start it again until the process restarts.
 */
module.exports = function withFontScaleConfigChange(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('fontScale');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
};
