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
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));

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

test('creates UUIDs with expo-crypto', () => {
  expect(createAdapters().createUuid()).toBe('native-uuid');
});
