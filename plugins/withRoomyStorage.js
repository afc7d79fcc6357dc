const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage on Android holds 6 MB in all by default, which a few long voyages would fill. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', '1024');
    return mod;
  });
