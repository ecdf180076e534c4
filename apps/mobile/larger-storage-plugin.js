const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB by default, and three heavy years of study take three quarters of that. */
module.exports = function withLargerStorage(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', '64');
    return mod;
  });
};
