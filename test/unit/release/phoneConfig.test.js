// Checks the manifest, Info.plist and entitlements that Expo would generate for a build.

import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import config from '../../../app.config.js';
import { version } from '../../../package.json';
import { shippedPackages } from '../../../scripts/shippedPackages.js';
import { COLOURS } from '../../../src/theme/colours.js';

let manifest;
let ios;

beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { modResults } = JSON.parse(execFileSync(process.execPath, command, { env }))._internal;
  manifest = modResults.android.manifest.manifest;
  ios = modResults.ios;
});

// Gradle merges these in later, so introspection does not show them.
const permissionsOfLibraries = () =>
  [...shippedPackages().keys()]
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => readFileSync(file, 'utf8').match(/<uses-permission[^>]+>/g) ?? [])
    .map((tag) => [...tag.matchAll(/([\w:]+)="([^"]*)"/g)].map((match) => match.slice(1)))
    .map((attributes) => Object.fromEntries(attributes));

test('Android gets no microphone, no push and, from Android 13, no reading of photos', () => {
  const declared = [...manifest['uses-permission'].map(({ $ }) => $), ...permissionsOfLibraries()];
  const nameOf = (permission) => permission['android:name'].replace('android.permission.', '');
  const removed = declared.filter((each) => each['tools:node'] === 'remove').map(nameOf);
  const kept = declared
    .filter((each) => !removed.includes(nameOf(each)))
    .map((each) => [nameOf(each), each['android:maxSdkVersion']].filter(Boolean).join(' to API '));

  expect([...new Set(kept)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE to API 32',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM to API 32',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE to API 32',
  ]);
});

test('Android does not copy the data to the cloud', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS explains the camera and photos in both languages, and asks for nothing else', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of asked) {
    expect(ios.infoPlist[key]).toBe(config.locales.en.ios[key]);
    expect(config.locales.ja.ios[key]).toContain('写真');
  }
});

test('iOS has no push entitlement, and may top up reminders in the background', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.security.application-groups': ['group.jp.tsukimekuri.calendar'],
  });
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
});

test('Japanese phones call the app 月めくり', () => {
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'ja']);
  expect(config.locales.ja).toMatchObject({
    ios: { CFBundleDisplayName: '月めくり' },
    android: { app_name: '月めくり' },
  });
});

test('the three weights of Work Sans are embedded, and every file that is named exists', () => {
  expect(ios.infoPlist.UIAppFonts).toEqual([
    'WorkSans_400Regular.ttf',
    'WorkSans_600SemiBold.ttf',
    'WorkSans_700Bold.ttf',
  ]);
  const files = JSON.stringify(config).match(/\.\/[^"]+/g);
  expect(files.filter((file) => !existsSync(file))).toEqual([]);
});

test('the app and its package have one version', () => {
  expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
});

test("the splash and the web page have the app's own background, so nothing flashes", () => {
  const { light, dark } = COLOURS;
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  expect([splash.backgroundColor, splash.dark.backgroundColor]).toEqual([light.page, dark.page]);

  const page = readFileSync('public/index.html', 'utf8');
  expect(new Set(page.toUpperCase().match(/#[\dA-F]{6}/g))).toEqual(
    new Set([light.page, dark.page]),
  );
  // Expo reads the page only from inside each root, so the dev root holds a copy.
  expect(readFileSync('dev/public/index.html', 'utf8')).toBe(page);
});
