import type { Page } from '@playwright/test';
import { clickButton } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/friendPair';
import { addGroup, addGroupGuest, addGroupTrip } from '../support/groups';
import { addGuest, getTripRows } from '../support/ledger';
import { addTrip } from '../support/users';

const REDUCED_MOTION = { reducedMotion: 'reduce' } as const;

const STOPS = [
  { label: 'Juniper Falls', lat: 45.099, lng: -29.8217 },
  { label: 'Amber Ridge Park and Ride, North Entrance', lat: 45.216, lng: -29.5159 },
];

interface Route {
  distanceKm: number;
  legDistancesKm: number[];
  polyline: string;
}

async function openHistory(page: Page) {
  await clickButton(page, 'See all');
  await expect(getTripRows(page).first()).toBeVisible();
}

test('a trip with stops, declined', async ({ ace, bea, openPhoneAs }) => {
  const via = STOPS.map(({ lat, lng }) => `&via=${lat},${lng}`).join('');
  const route = await bea.callApi<Route>('GET', `/geo/route?from=45,-30&to=45.423,-29.6943${via}`);
  const guest = await addGuest(bea, 'Maximiliana Wolf');
  await addTrip(bea, [], {
    originLabel: 'Maple Harbor',
    destLabel: 'Silver Lake',
    stops: STOPS,
    oneWayKm: route.distanceKm,
    legDistancesKm: route.legDistancesKm,
    polyline: route.polyline,
    isReturn: false,
    note: 'Climbing day, with the detour for ropes',
    participants: [
      { userId: bea.id, isDriver: true, shareCount: 0 },
      { userId: ace.id, isDriver: false },
      { userId: guest.id, isDriver: false, riddenKm: route.legDistancesKm[1], shareCount: 2 },
    ],
  });
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await openHistory(page);
  await getTripRows(page).click();
  await captureScreen(page, 'trip-stops');
  await captureScreen(page, 'trip-stops-split', page.getByText('Bea: no share'));
  await clickButton(page, 'I wasn’t on this');
  await captureScreen(page, 'trip-decline');
  await clickButton(page, 'Decline lap');
  await expect(page.getByText('Declined. This lap')).toBeVisible();
  await captureScreen(page, 'trip-declined-crew', page.getByText('I was on this after all'));
  await captureScreen(page, 'trip-declined', page.getByText('You said you weren’t').first());
});

test('trips in groups', async ({ ace, bea, openPhoneAs }) => {
  const roadTrip = await addGroup(ace, [bea]);
  const carpool = await addGroup(ace, [bea], {
    name: 'Northgate Campus early shift',
    fuelSource: 'distance',
  });
  const guest = await addGroupGuest(ace, carpool, 'Eli');
  await addGroupTrip(bea, roadTrip, [ace], {
    originLabel: '',
    destLabel: '',
    note: 'Over the pass',
  });
  const converted = await addGroupTrip(ace, carpool, [bea, guest], {
    currency: 'CHF',
    extraCosts: [{ kind: 'ferry', amountCents: 128000, payerId: bea.id }],
    convertedTotalCents: 137404,
    vehicleOwnerId: bea.id,
  });
  await bea.callApi('POST', `/trips/${converted.id}/decline`);
  const page = await openPhoneAs(ace, REDUCED_MOTION);
  await openHistory(page);
  await captureScreen(page, 'history-groups');
  await getTripRows(page).first().click();
  await captureScreen(page, 'trip-converted');
  await captureScreen(page, 'trip-converted-crew', page.getByText('In EUR'));
  await clickButton(page, 'Delete lap');
  await captureScreen(page, 'trip-group-delete');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');
  await getTripRows(page).last().click();
  await captureScreen(page, 'trip-receipts');
  await captureScreen(page, 'trip-receipts-crew', page.getByText('Bea’s car'));
});
