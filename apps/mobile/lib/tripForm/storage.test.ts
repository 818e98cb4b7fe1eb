import AsyncStorage from '@react-native-async-storage/async-storage';
import { addRecentLocation, loadDraft, loadRecentLocations, saveDraft } from './storage';

const account = { userId: 'user-1', storage: AsyncStorage };
const DRAFT_KEY = 'account/user-1/tripDraft';

// A change that breaks these tests needs a new DRAFT_FORMAT_VERSION.
const LOCATION = { label: 'Home', coordinates: { lat: 45, lng: -30 } };
const VERSION_1_DRAFT = {
  step: 'review',
  removals: ['amounts'],
  routeId: null,
  origin: LOCATION,
  destination: { label: 'Lake', coordinates: null },
  road: { distanceKm: 50, polyline: 'abc' },
  isManualDistance: true,
  distanceText: '48,2',
  distanceUnit: 'km',
  exactDistanceKm: null,
  isReturn: true,
  vehicleId: 'vehicle-1',
  keptSnapshot: null,
  currency: 'EUR',
  priceText: '1,659',
  priceUnit: 'per_L',
  receiptText: '',
  participants: [{ userId: 'user-1', isDriver: true, isOneWay: false }],
  payerIds: ['user-1'],
  extraCosts: [{ kind: 'toll', amountText: '3', payerId: null }],
  tripAt: '2027-01-05T09:41:00+01:00',
  shouldSaveRoute: true,
  routeName: 'Lake',
};

const { priceUnit, ...UNCHANGED_FIELDS } = VERSION_1_DRAFT;
const ENTERED_PRICE = { vehicleId: 'vehicle-1', currency: 'EUR', priceUnit, text: '1,659' };
const VERSION_2_DRAFT = {
  ...UNCHANGED_FIELDS,
  removedUserIds: ['user-2'],
  enteredPrices: [{ ...ENTERED_PRICE, typedAt: '2027-01-05T08:00:00.000Z' }],
  shouldSetUsualTrip: true,
};

/** What a draft of either version has for the fields that were added since. */
const ADDED_DEFAULTS = {
  returnsToReview: false,
  groupId: null,
  awaitsUsualParticipants: false,
  stops: [],
  road: { ...VERSION_1_DRAFT.road, legDistancesKm: null },
  vehicleOwnerId: null,
  conversion: { method: 'rate', rateText: null, chargedText: '' },
  participants: [{ ...VERSION_1_DRAFT.participants[0], partialRide: null, shareCount: 1 }],
  guestName: '',
  note: '',
};

const DRAFT = {
  ...VERSION_2_DRAFT,
  ...ADDED_DEFAULTS,
  groupId: 'group-1',
  stops: [LOCATION],
  enteredPrices: [{ ...VERSION_2_DRAFT.enteredPrices[0], snapshotKey: null }],
};

afterEach(() => AsyncStorage.clear());

it('writes a draft in format version 2', async () => {
  await saveDraft(account, DRAFT);

  expect(JSON.parse(await AsyncStorage.getItem(DRAFT_KEY))).toEqual({ version: 2, data: DRAFT });
});

it.each([
  [2, DRAFT],
  [3, null],
])('reads a draft stored with version %d', async (version, expectedDraft) => {
  await AsyncStorage.setItem(DRAFT_KEY, JSON.stringify({ version, data: DRAFT }));

  expect(await loadDraft(account)).toEqual(expectedDraft);
});

it('reads a version 2 draft that predates groups, stops and shares', async () => {
  await AsyncStorage.setItem(DRAFT_KEY, JSON.stringify({ version: 2, data: VERSION_2_DRAFT }));

  expect(await loadDraft(account)).toEqual({ ...DRAFT, ...ADDED_DEFAULTS });
});

it('migrates a version 1 draft, whose price does not count as typed', async () => {
  await AsyncStorage.setItem(DRAFT_KEY, JSON.stringify({ version: 1, data: VERSION_1_DRAFT }));

  expect(await loadDraft(account)).toEqual({
    ...UNCHANGED_FIELDS,
    ...ADDED_DEFAULTS,
    removedUserIds: [],
    enteredPrices: [{ ...ENTERED_PRICE, snapshotKey: null, typedAt: null }],
    shouldSetUsualTrip: false,
  });
});

it('does not read another account’s draft', async () => {
  await saveDraft(account, DRAFT);

  expect(await loadDraft({ ...account, userId: 'user-2' })).toBeNull();
});

it('writes recent locations in format version 1', async () => {
  await addRecentLocation(account, LOCATION);

  const json = await AsyncStorage.getItem('account/user-1/recentLocations');
  expect(JSON.parse(json)).toEqual({ version: 1, data: [LOCATION] });
});

it('keeps the eight most recent locations, each once', async () => {
  for (const label of 'ABCDEFGHIC') await addRecentLocation(account, { label, coordinates: null });

  const labels = (await loadRecentLocations(account)).map(({ label }) => label);
  expect(labels.join('')).toBe('CIHGFEDB');
});

it('replaces a truncated list of recent locations', async () => {
  await AsyncStorage.setItem('account/user-1/recentLocations', '{"version":1,"da');

  await addRecentLocation(account, LOCATION);

  expect(await loadRecentLocations(account)).toEqual([LOCATION]);
});
