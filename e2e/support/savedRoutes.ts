import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TestUser } from './users';

/** "Office run": `driver` usually drives `riders` 50 km and back in `vehicle`. */
export function addSavedRoute(
  driver: TestUser,
  riders: { id: string }[],
  vehicle: { id: string },
  usualTripOverrides: object = {},
) {
  return driver.callApi('POST', '/routes', {
    id: randomUUID(),
    name: 'Office run',
    originLabel: 'Home',
    destLabel: 'Office',
    distanceKm: 50,
    usualTrip: {
      vehicleId: vehicle.id,
      isReturn: true,
      currency: 'USD',
      participants: [driver, ...riders].map(({ id }) => ({
        userId: id,
        isDriver: id === driver.id,
      })),
      ...usualTripOverrides,
    },
  });
}

export function getRepeatCard(page: Page) {
  return page.getByRole('button', { name: 'Repeat Office run' });
}
