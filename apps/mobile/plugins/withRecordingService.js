const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Declares the Android foreground service that keeps a strap's readings coming in a locked pocket. */
module.exports = function withRecordingService(config) {
  const permitted = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
    // React Native's headless task takes a wake lock.
    'android.permission.WAKE_LOCK',
  ]);
  return withAndroidManifest(permitted, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE);
    const service = {
      'android:name': SERVICE,
      'android:exported': 'false',
      'android:foregroundServiceType': 'connectedDevice',
    };
    application.service = [...others, { $: service }];
    return mod;
  });
};
