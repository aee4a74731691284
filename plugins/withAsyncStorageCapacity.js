const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the size limit of AsyncStorage's Android database, 6 MB by default, to `capacityMb`. */
module.exports = function withAsyncStorageCapacity(config, { capacityMb }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(capacityMb),
    );
    return modConfig;
  });
};
