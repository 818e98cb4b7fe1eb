import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { IosDateTimePicker } from '@/components/platform/IosDateTimePicker';
import { AndroidDateTimePicker } from '@/lib/platform/native/AndroidDateTimePicker';
import { NativeRouteMap } from '@/lib/platform/native/NativeRouteMap';
import { createNativeAdapters } from './nativeAdapters';

jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true }],
  getLocales: () => [
    { languageTag: 'cy-GB', regionCode: 'GB' },
    { languageTag: 'en-US', regionCode: 'US' },
  ],
}));

function createAdapters({ hasAndroidMapKey = false } = {}) {
  Constants.expoConfig.extra = { hasAndroidMapKey };
  return createNativeAdapters('https://api.example.com');
}

test('without an Android map key, only iOS has a map', () => {
  expect(createAdapters().RouteMap).toBe(Platform.select({ ios: NativeRouteMap, android: null }));
});

test('with an Android map key, both platforms have a map', () => {
  expect(createAdapters({ hasAndroidMapKey: true }).RouteMap).toBe(NativeRouteMap);
});

test("uses the platform's date picker", () => {
  expect(createAdapters().DateTimePicker).toBe(
    Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker }),
  );
});

test("reads the region of the device's first locale", () => {
  expect(createAdapters().regionCode).toBe('GB');
});

test("lists the device's languages in order of preference", () => {
  expect(createAdapters().languageTags).toEqual(['cy-GB', 'en-US']);
});

test("reads the device's clock setting", () => {
  expect(createAdapters().uses24HourClock).toBe(true);
});

test("in development, takes the API's host from Metro's", () => {
  Constants.expoConfig.hostUri = '192.168.1.20:8081';
  expect(createNativeAdapters('http://localhost:3000').apiUrl).toBe('http://192.168.1.20:3000');
});

test('creates UUIDs with expo-crypto', () => {
  expect(createAdapters().createUuid()).toBe('native-uuid');
});
