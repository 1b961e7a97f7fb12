const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage holds 6 MB in all by default, which a semester of questions and answers outgrows. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      `${megabytes}`,
    );
    return mod;
  });
