const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/** app.json removes INTERNET from the main manifest. Debug builds need it to reach Metro. */
module.exports = function withDebugInternetPermission(expoConfig) {
  return withDangerousMod(expoConfig, [
    'android',
    async (config) => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(
          config.modRequest.platformProjectRoot,
          'app/src',
          buildType,
          'AndroidManifest.xml',
        );
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return config;
    },
  ]);
};
