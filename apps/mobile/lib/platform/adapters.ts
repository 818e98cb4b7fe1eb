import type { ComponentType, RefObject } from 'react';
import type { HostInstance, View } from 'react-native';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Encrypted key-value storage. A storage error rejects; `null` only means that no value exists. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface Connectivity {
  /** Reports the current state, then every change. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface LocationProvider {
  /** Resolves to `null` when permission is refused. Rejects on failure or timeout. */
  getCurrentCoordinates: () => Promise<Coordinates | null>;
}

/** A `fileName` includes its extension. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  /** The view must be mounted, laid out and `collapsable={false}`. */
  shareViewAsPng: (
    viewRef: RefObject<View | null>,
    options: { fileName: string; widthPx: number; heightPx: number },
  ) => Promise<void>;
  shareTextFile: (file: { fileName: string; mimeType: string; content: string }) => Promise<void>;
}

export interface RouteMapProps {
  /** At least one point. */
  coordinates: Coordinates[];
  /** The stops between the route's ends, in order. */
  stops: Coordinates[];
  strokeColor: string;
  backgroundColor: string;
}

export interface DateTimePickerProps {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  /** Asks for no time of day. */
  isDateOnly?: boolean;
  /** Receives a date within `minimumDate` and `maximumDate`. */
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** Everything that the app needs from its host. The entry point passes one to `createApp`. */
export interface PlatformAdapters {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  createUuid: () => string;
  /** ISO 3166-1 alpha-2 code of the device's region. */
  regionCode: string | null;
  /** BCP 47 tags of the device's languages, most preferred first. */
  languageTags: readonly string[];
  /** The device's clock setting. `null` leaves it to the region. */
  uses24HourClock: boolean | null;
  location: LocationProvider;
  sharing: Sharing;
  /** Moves the screen reader's focus to `view`, which must be `accessible`. */
  setAccessibilityFocus: (view: HostInstance) => void;
  /** Fills its parent. `null` where no map provider is available. */
  RouteMap: ComponentType<RouteMapProps> | null;
  /** Open while mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
