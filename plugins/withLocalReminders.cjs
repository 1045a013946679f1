const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

// Without these, Android 12 and later may ring an hour late. Android 13 grants the first at
// install; only Android 12 needs the second.
const EXACT_ALARMS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

const withExactAlarms = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM'),
    );
    manifest['uses-permission'] = [...others, ...EXACT_ALARMS.map(($) => ({ $ }))];
    return mod;
  });

// expo-notifications always asks for push, which local reminders do not use.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) => withoutPush(withExactAlarms(config));
