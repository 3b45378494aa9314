const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Allows both landscape directions; Expo's `orientation` locks Android to one. */
module.exports = function withAndroidLandscape(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.$['android:screenOrientation'] = 'sensorLandscape';
    // Android 16 tablets ignore the orientation without this property.
    activity.property = [
      {
        $: {
          'android:name': 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
          'android:value': 'true',
        },
      },
    ];
    return manifestConfig;
  });
};
