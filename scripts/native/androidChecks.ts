import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

/** All that the app asks for. docs/phone-builds.md says what each is used for. */
const PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** The manifests that Gradle merges into the app's. Those inside Maven archives cannot be read here. */
function libraryManifests(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return [...Object.keys(packages), ...readdirSync('modules').map((name) => join('modules', name))]
    .filter(Boolean)
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

async function mergedPermissions(appManifest: string): Promise<string[]> {
  const manifests = await Promise.all([appManifest, ...libraryManifests()].map(readAndroidManifestAsync));
  const listed = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const blocked = listed.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const asked = listed.map((entry) => entry['android:name']).filter((name) => !blocked.includes(name));
  return [...new Set(asked.map((name) => name.replace('android.permission.', '')))].sort();
}

export async function checkAndroid(project: string) {
  const main = join(project, 'android/app/src/main');
  const manifest = join(main, 'AndroidManifest.xml');
  assert.deepEqual(await mergedPermissions(manifest), PERMISSIONS);
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifest));
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.service, undefined, "Location's service comes with its library, and no other is used");
  assert.match(readFileSync(join(project, 'android/gradle.properties'), 'utf8'), /^AsyncStorage_db_size_in_MB=1024$/m);
  for (const sound of readdirSync('assets/sounds'))
    assert.ok(readdirSync(join(main, 'res/raw')).includes(sound), sound);
}
