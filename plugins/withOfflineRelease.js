const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    })),
  },
};

/**
 * Removes the network permissions from Android's release variant. `android.blockedPermissions`
 * would also remove them from debug builds, which need them to reach Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { platformProjectRoot } = androidConfig.modRequest;
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        RELEASE_MANIFEST,
      );
      return androidConfig;
    },
  ]);
};
