import { execSync } from 'node:child_process';

let extra, infoPlist, entitlements, manifest, androidStrings;

beforeAll(() => {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: __dirname,
    env: {
      ...process.env,
      ANDROID_GOOGLE_MAPS_API_KEY: 'test-map-key',
      EXPO_PUBLIC_API_URL: 'https://api.example.com/',
    },
    encoding: 'utf8',
  });
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  extra = config.extra;
  ({ infoPlist, entitlements } = ios);
  manifest = android.manifest.manifest;
  androidStrings = android.strings.resources.string;
});

test("iOS's Info.plist matches its snapshot", () => {
  expect(infoPlist).toMatchSnapshot();
});

test("Android's manifest matches its snapshot", () => {
  expect(manifest).toMatchSnapshot();
});

test('iOS adopts the scene life cycle', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('the router has no sitemap page', () => {
  expect(extra.router.sitemap).toBe(false);
});

test('the motion usage description states that motion data is not used', () => {
  expect(infoPlist.NSMotionUsageDescription).toMatch(/^PitSplit does not use motion data\./);
});

test('iOS has usage descriptions only for foreground location and the linked Core Motion', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys.sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

test("iOS's only entitlement opens links on the API's host", () => {
  expect(entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:api.example.com'],
  });
});

test("Android verifies invite links on the API's host", () => {
  const filters = manifest.application[0].activity[0]['intent-filter'];
  expect(filters.find(({ $ }) => $?.['android:autoVerify']).data).toEqual([
    {
      $: {
        'android:scheme': 'https',
        'android:host': 'api.example.com',
        'android:pathPrefix': '/invite/',
      },
    },
  ]);
});

test('iOS has no background mode', () => {
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('Android requests permissions only for network, vibration and foreground location', () => {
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
