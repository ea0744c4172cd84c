import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import configPlugins from 'expo/config-plugins.js';

/** Gradle merges these into the app's own manifest. */
function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Promise.all(
    Object.keys(packages)
      .filter((folder) => folder.startsWith('node_modules/'))
      .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map(configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}

/** Every permission and entitlement that a release build declares, and what iOS says when it asks. */
export async function readPhonePermissions() {
  const config = JSON.parse(execSync('npm run -s expo -- config --type introspect --json'));
  const { ios, android } = config._internal.modResults;

  const entries = [android.manifest, ...(await readLibraryManifests())]
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => ({ name: $['android:name'], isBlocked: $['tools:node'] === 'remove' }));
  const onAndroid = new Set(entries.map(({ name }) => name));
  for (const { name, isBlocked } of entries) if (isBlocked) onAndroid.delete(name);

  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  return { names: [...onAndroid, ...texts.map(([key]) => key), ...Object.keys(ios.entitlements)], texts };
}
