import { randomUUID } from 'node:crypto';
import type { Page, Route } from '@playwright/test';
import { markAllBadgesCelebrated } from '../support/badges';
import { captureScreen } from '../support/captureScreen';
import { clickButton, eraseCache } from '../support/account';
import {
  enterDistance,
  openLogTab,
  searchLocation,
  searchRoute,
  selectRiders,
} from '../support/logTrip';
import { addGuest } from '../support/ledger';
import { expect, test } from '../support/test';
import { addFriends, addTrip, addVehicle, ELECTRIC_VEHICLE } from '../support/users';

/** Keeps LAP COMPLETE open for both captures. Layout needs the short timers, so the clock is not paused. */
function disableLongTimers(page: Page) {
  return page.evaluate(() => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0) =>
        delayMs < 2000 ? startTimer(handler, delayMs) : 0,
    });
  });
}

test('log trip for a new user', async ({ createUser, openPhoneAs }) => {
  const page = await openPhoneAs(await createUser('Ace'));
  await openLogTab(page);
  await expect(page.getByText('Where from?')).toBeVisible();
  await captureScreen(page, 'log-route-empty');

  await searchRoute(page, 'Maple Harbor', 'Gull Island');
  await expect(page.getByText('No road route found')).toBeVisible();
  await captureScreen(page, 'log-route-error');

  await page.context().setOffline(true);
  await enterDistance(page, '1,200');
  await clickButton(page, 'Check the distance');
  await captureScreen(page, 'log-route-offline');

  await page.getByRole('textbox', { name: 'Distance one way' }).fill('42');
  await clickButton(page, 'Next: Car');
  await captureScreen(page, 'log-vehicle-new');
  await clickButton(page, 'Close');
  await captureScreen(page, 'log-vehicle-empty');

  await clickButton(page, 'Add a car');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Red Baron');
  await page.getByRole('textbox', { name: 'Efficiency' }).fill('8');
  await clickButton(page, 'Save car');
  await clickButton(page, 'More options');
  await page.getByRole('textbox', { name: 'Receipt total' }).fill('20');
  await captureScreen(page, 'log-vehicle-receipt');
  await page.getByRole('textbox', { name: 'Price' }).fill('1.5');
  await clickButton(page, 'Next: Crew');
  await captureScreen(page, 'log-participants-empty');
});

test('log trip for a group', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  const [mika, jo] = await Promise.all([createUser('Mika'), createUser('Wilhelmina Marsh')]);
  await addFriends(ace, mika, jo);
  await addGuest(ace, 'Dev');
  const vehicle = await addVehicle(ace);
  await addVehicle(ace, ELECTRIC_VEHICLE);
  for (const { name, destLabel, extraCosts } of [
    { name: 'Office run', destLabel: 'Main St 40', extraCosts: [] },
    {
      name: 'Climbing gym',
      destLabel: 'The Crux',
      extraCosts: [{ kind: 'parking', amountCents: 800, payerId: mika.id }],
    },
  ]) {
    const path = { originLabel: 'Home', destLabel };
    const route = await ace.callApi('POST', '/routes', {
      id: randomUUID(),
      name,
      distanceKm: 23,
      ...path,
    });
    await addTrip(ace, [mika, jo], {
      ...path,
      oneWayKm: 23,
      routeId: route.id,
      vehicleId: vehicle.id,
      price: 1.62,
      extraCosts,
    });
  }
  await markAllBadgesCelebrated(ace);
  const page = await openPhoneAs(ace, { reducedMotion: 'reduce' });

  await expect(page.getByRole('button', { name: 'Repeat Office run' })).toBeVisible();
  await captureScreen(page, 'repeat-cards');
  await page.getByRole('button', { name: 'Repeat Office run' }).click();
  await captureScreen(page, 'repeat-duplicate');
  await clickButton(page, 'Cancel');

  await openLogTab(page);
  await page.getByRole('button', { name: 'Start:' }).click();
  await page.getByLabel('Search for a place').fill('Maple');
  await expect(page.getByRole('button', { name: 'Maple Grove' })).toBeVisible();
  await captureScreen(page, 'log-search');
  await clickButton(page, 'Maple Harbor');
  await searchLocation(page, 'Destination', 'Lantern Bay');
  await page.getByRole('switch', { name: 'Return trip' }).click();
  await expect(page.getByText('by road')).toBeVisible();
  await captureScreen(page, 'log-route');

  await clickButton(page, 'Next: Car');
  await page.getByRole('radio', { name: 'Sparky' }).click();
  await captureScreen(page, 'log-vehicle-electric');
  await page.getByRole('radio', { name: 'Red Baron' }).click();
  await selectRiders(page, ['Mika', 'Wilhelmina Marsh', 'Dev']);
  await captureScreen(page, 'log-participants');
  await clickButton(page, 'Next: Review');
  await captureScreen(page, 'log-review');

  await clickButton(page, 'Back');
  await clickButton(page, 'More options');
  await clickButton(page, 'Dev: distance and shares');
  await page.getByRole('radio', { name: 'One way' }).click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Add ferry');
  await page.getByRole('textbox', { name: 'Ferry' }).fill('48200');
  await page.getByRole('radio', { name: 'Mika paid the ferry' }).click();
  await captureScreen(page, 'log-participants-options');
  await clickButton(page, 'Next: Review');
  await captureScreen(page, 'log-review-large');

  await disableLongTimers(page);
  await clickButton(page, 'Confirm lap');
  await captureScreen(page, 'log-complete');
});

test('edit and duplicate notice', async ({ createUser, openPhoneAs }) => {
  const [ace, mika] = await Promise.all([createUser('Ace'), createUser('Mika')]);
  await addFriends(ace, mika);
  await addVehicle(ace);
  const trip = await addTrip(ace, [mika]);
  const page = await openPhoneAs(ace);

  await openLogTab(page);
  await enterDistance(page, '100');
  await clickButton(page, 'Next: Car');
  await selectRiders(page, ['Mika']);
  await clickButton(page, 'Next: Review');
  await captureScreen(page, 'log-review-duplicate');

  await page.goto(`/trips/${trip.id}/edit`);
  await clickButton(page, /^Your car: /);
  await page.getByRole('textbox', { name: 'Price per litre' }).fill('1.8');
  await captureScreen(page, 'edit-vehicle');
  await clickButton(page, 'Step 4 of 4: Review');
  await captureScreen(page, 'edit-review');
});

test('log trip before its data has loaded', async ({ createUser, openPhoneAs }) => {
  const page = await openPhoneAs(await createUser('Ace'));
  const heldRequests: Route[] = [];
  await page.route('**/api/vehicles', (route) => void heldRequests.push(route));
  await eraseCache(page);
  await page.goto('/log');
  await expect(page.getByRole('heading', { name: 'New lap' })).toBeVisible();
  await captureScreen(page, 'log-loading');

  await page.route('**/api/vehicles', (route) => route.abort());
  await Promise.allSettled(heldRequests.map((route) => route.abort()));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'log-error');
});
