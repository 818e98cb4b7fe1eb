import type { Page } from '@playwright/test';
import { addGroup, addGroupTrip } from './groups';
import type { TestUser } from './users';

type CreateUser = (displayName: string, profile?: object) => Promise<TestUser>;

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** 08:00 UTC on a day, counted from the Monday of the week before that of yesterday. */
function getMissedWeekTime(dayIndex: number): string {
  const yesterday = new Date(Date.now() - MS_PER_DAY);
  const dayCount = ((yesterday.getUTCDay() + 6) % 7) + 7 - dayIndex;
  return `${new Date(yesterday.getTime() - dayCount * MS_PER_DAY).toISOString().slice(0, 10)}T08:00:00Z`;
}

/** A carpool of 76 km a day, in which Ace (9.12), Hana (13.68) and Ivo (6.84) have each driven. */
export async function addCarpool(createUser: CreateUser, otherNames = ['Gus']) {
  const users: TestUser[] = [];
  for (const name of ['Ace', 'Hana', 'Ivo', ...otherNames]) {
    users.push(await createUser(name, { currency: 'EUR' }));
  }
  const [ace, hana, ivo] = users as [TestUser, TestUser, TestUser];
  const settings = { name: 'Office pool', fuelSource: 'distance' };
  const group = await addGroup(ace, users.slice(1), settings);

  const addCommute = (driver: TestUser, efficiency: number, tripAt: string) =>
    addGroupTrip(
      driver,
      group,
      users.filter((user) => user !== driver),
      {
        destLabel: 'Office',
        oneWayKm: 38,
        isReturn: true,
        tripAt,
        vehicleSnapshot: {
          nickname: `Car ${efficiency}`,
          fuelType: 'gasoline',
          efficiency,
          efficiencyUnit: 'L/100km',
        },
      },
    );
  await addCommute(ivo, 6, getMissedWeekTime(-5));
  await addCommute(hana, 12, getMissedWeekTime(-4));
  await addCommute(ace, 8, getMissedWeekTime(-3));
  return { group, ace, hana, ivo };
}

export function getRole(page: Page, weekday: string, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${weekday}.*, ${name}: `) });
}
