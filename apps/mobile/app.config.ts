import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#0a0618';
const APPLICATION_ID = 'app.pitsplit';

const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

/** Both platforms verify links only for an https host on the default port, at the host's root. */
const inviteLinkHost = /^https:\/\/([^/:]+)\/*$/.exec(process.env.EXPO_PUBLIC_API_URL ?? '')?.[1];

const config: ExpoConfig = {
  name: 'PitSplit',
  slug: 'pitsplit',
  scheme: 'pitsplit',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: inviteLinkHost ? [`applinks:${inviteLinkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Only a development server on the local network may use plain HTTP.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: inviteLinkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: inviteLinkHost, pathPrefix: '/invite/' },
          },
        ]
      : undefined,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Without this option, `pitsplit://_sitemap` opens the router's debug page in a release build.
    ['expo-router', { sitemap: false }],
    // An app built with the iOS 27 SDK fails at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    // The text is English. A mirrored layout would show the tiles of a code in reverse order.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'PitSplit uses your location to fill in where a trip starts.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location always links Core Motion, so App Store Connect requires this description.
        // The app calls no motion API, and the prompt never appears.
        motionUsagePermission:
          'PitSplit does not use motion data. Its location library includes motion features that the app never starts.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
};

export default config;
