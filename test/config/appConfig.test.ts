import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import englishPrompts from '~/locales/system/en.json';
import spanishPrompts from '~/locales/system/es.json';

const PERMISSION_PREFIX = 'android.permission.';
/** expo-dev-client adds this key for development builds and strips it from release builds. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const { android, ios } = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' })
)._internal.modResults;
const { manifest } = android.manifest;

function listManifestPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace(PERMISSION_PREFIX, ''))
    .sort();
}

/** Gradle merges these into the app's manifest, so introspection does not show them. */
function listLibraryPermissions(): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android\.permission\.(\w+)/g)])
    .map(([, permission]) => permission);
}

test('declares only the Android permissions that the app uses', () => {
  expect(listManifestPermissions({ isBlocked: false })).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    // The camera needs it on Android 9 and earlier.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('declares or blocks every Android permission that a library adds', () => {
  const reviewedPermissions = [
    ...listManifestPermissions({ isBlocked: false }),
    ...listManifestPermissions({ isBlocked: true }),
  ];
  const libraryPermissions = listLibraryPermissions();

  expect(libraryPermissions).toContain('VIBRATE');
  expect(reviewedPermissions).toEqual(expect.arrayContaining(libraryPermissions));
});

test('keeps the data out of Android cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('asks iOS for the camera, the microphone and the photo library only', () => {
  const usageEntries = Object.entries(ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY
  );

  expect(Object.fromEntries(usageEntries)).toEqual(englishPrompts.ios);
});

test('has every iOS permission prompt in Spanish', () => {
  expect(Object.keys(spanishPrompts.ios)).toEqual([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('declares no iOS background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});
