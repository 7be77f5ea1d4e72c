const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin<number>} */
module.exports = (config, minSdkVersion) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'android.minSdkVersion',
      String(minSdkVersion),
    );
    return gradleConfig;
  });
