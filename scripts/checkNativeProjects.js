// Checks the projects that `expo prebuild` has generated, which needs no SDK.

import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import config from '../app.config.js';

const read = (file) => readFileSync(file, 'utf8');
const readPlist = (file) => ({ ...plist.default.parse(read(`ios/${file}`)) });
const identifier = config.ios.bundleIdentifier;

const info = readPlist('Tsukimekuri/Info.plist');
const { UISceneConfigurations: scenes } = info.UIApplicationSceneManifest;
assert.match(
  scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
  /SceneDelegate$/,
);
assert.match(read('ios/Tsukimekuri/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);

// The app and its widget share one group, and neither may take pushes.
for (const target of ['Tsukimekuri', 'ExpoWidgetsTarget']) {
  assert.deepEqual(readPlist(`${target}/${target}.entitlements`), {
    'com.apple.security.application-groups': [`group.${identifier}`],
  });
}
assert.match(read('ios/Tsukimekuri.xcodeproj/project.pbxproj'), /product-type\.app-extension/);
assert.match(
  read('ios/ExpoWidgetsTarget/Days.swift'),
  /\.systemSmall, \.systemMedium, \.systemLarge/,
);

const manifest = read('android/app/src/main/AndroidManifest.xml');
assert.match(manifest, /<receiver android:name="[\w.]*\.Days"/);
assert.match(
  read('android/app/src/main/res/xml/widgetprovider_days.xml'),
  /updatePeriodMillis="1800000"/,
);

const permissions = manifest
  .match(/<uses-permission [^>]+>/g)
  .filter((tag) => !tag.includes('tools:node="remove"'))
  .map((tag) => tag.match(/\.([A-Z_]+)"/)[1]);
assert.deepEqual(permissions.sort(), [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]);

console.log('Both native projects have their scenes, entitlements, widgets and permissions.');
