import { execSync } from 'node:child_process';

let infoPlist, entitlements, manifest, androidStrings;

beforeAll(() => {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: __dirname,
    env: { ...process.env, ANDROID_GOOGLE_MAPS_API_KEY: 'test-map-key' },
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  ({ infoPlist, entitlements } = ios);
  manifest = android.manifest.manifest;
  androidStrings = android.strings.resources.string;
});

test('iOS asks only for location while in use', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
});

test('iOS has no entitlement and no background mode', () => {
  expect(entitlements).toEqual({});
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('Android asks only for network, vibration and foreground location', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(permissions.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('neither platform allows plain HTTP to the internet', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
});

test('Android backups exclude the secure store', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:fullBackupContent': '@xml/secure_store_backup_rules',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('a right-to-left system language does not mirror the layout', () => {
  expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(androidStrings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
});

test('the Android manifest takes the map key from the environment', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-map-key' },
  });
});
