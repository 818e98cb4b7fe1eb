import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, Platform } from 'react-native';
import { IosDateTimePicker } from '@/components/platform/IosDateTimePicker';
import type { PlatformAdapters } from '@/lib/platform/adapters';
import { AndroidDateTimePicker } from '@/lib/platform/native/AndroidDateTimePicker';
import { resolveApiUrl } from '@/lib/platform/native/apiUrl';
import { connectivity } from '@/lib/platform/native/connectivity';
import { location } from '@/lib/platform/native/location';
import { NativeRouteMap } from '@/lib/platform/native/NativeRouteMap';
import { secureStorage } from '@/lib/platform/native/secureStorage';
import { sharing } from '@/lib/platform/native/sharing';

export function createNativeAdapters(apiUrl: string | undefined): PlatformAdapters {
  const isIos = Platform.OS === 'ios';
  // Mounting a map without a key crashes a standalone Android build.
  const isMapAvailable = isIos || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

  return {
    apiUrl: resolveApiUrl(apiUrl, Constants.expoConfig?.hostUri),
    secureStorage,
    connectivity,
    createUuid: randomUUID,
    regionCode: getLocales()[0].regionCode,
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    uses24HourClock: getCalendars()[0].uses24hourClock,
    location,
    sharing,
    setAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    RouteMap: isMapAvailable ? NativeRouteMap : null,
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
