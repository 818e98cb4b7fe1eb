import { randomUUID } from 'node:crypto';
import * as api from '@/lib/api/generated';
import type { User } from '../resilience/users';
import type { DemoUsers } from './users';
import { formatPastTripAt, logTrip } from './trips';

const CARPOOL_DAY_COUNT = 12;
const ROAD_TRIP_START_DAYS_AGO = 24;

type Member = Pick<User, 'userId'>;

interface ExpensePlan
  extends
    Pick<api.ExpenseInput, 'kind' | 'title' | 'amountCents'>,
    Partial<Pick<api.ExpenseInput, 'currency' | 'convertedTotalCents'>> {
  daysAgo: number;
}

async function createGroup(owner: User, joiners: User[], settings: Omit<api.GroupInput, 'id'>) {
  const body = { id: randomUUID(), ...settings };
  const { data: group } = await api.createGroup({ client: owner.client, body });
  for (const { client } of joiners) await api.joinGroup({ client, body: { code: group.joinCode } });
  return group;
}

async function addExpense(
  group: api.Group,
  payer: User,
  sharers: Member[],
  { daysAgo, ...fields }: ExpensePlan,
) {
  const body: api.ExpenseInput = {
    id: randomUUID(),
    groupId: group.id,
    currency: group.currency,
    payerId: payer.userId,
    shares: sharers.map(({ userId }) => ({ userId, weight: 1 })),
    spentAt: formatPastTripAt(daysAgo, 13),
    updatedAt: new Date().toISOString(),
    ...fields,
  };
  await api.createExpense({ client: payer.client, body });
}

/** Three drivers take turns, and fuel is counted by distance. Max only rides, and has paid a part. */
export async function seedCarpool({ users, setups }: DemoUsers): Promise<void> {
  const { ace, bea, cal, max } = users;
  const members = [ace, bea, cal, max];
  const group = await createGroup(ace, [bea, cal, max], {
    name: 'Campus carpool',
    currency: 'USD',
    fuelSource: 'distance',
  });

  const rotation = [setups.commute, setups.practice, setups.hike];
  for (let daysAgo = CARPOOL_DAY_COUNT; daysAgo > 0; daysAgo--) {
    const { driver, vehicle } = rotation[daysAgo % rotation.length] ?? setups.commute;
    const riders = members.filter(
      (member) => member !== driver && (member !== max || daysAgo % 4 > 0),
    );
    const plan = { daysAgo, hour: 7, riders, groupId: group.id, routeId: null };
    await logTrip({ driver, vehicle, route: setups.commute.route }, plan);
  }
  await addExpense(group, bea, members, {
    daysAgo: 10,
    kind: 'parking',
    title: 'Campus permit',
    amountCents: 4800,
  });
  const payment = { fromUser: max.userId, toUser: bea.userId, amountCents: 1500 };
  await api.createSettlement({
    client: max.client,
    body: { id: randomUUID(), groupId: group.id, currency: group.currency, ...payment },
  });
}

/** Two cars and a guest, with fuel counted by receipts, a ferry, a refund and a day in francs. */
export async function seedRoadTrip({ users, setups }: DemoUsers): Promise<void> {
  const { ace, bea, cal, max, zoe } = users;
  const group = await createGroup(bea, [ace, cal, max, zoe], {
    name: 'Coast to ridge',
    currency: 'EUR',
    fuelSource: 'receipts',
  });
  const guest = { userId: randomUUID() };
  await api.createGuest({
    client: bea.client,
    body: { id: guest.userId, displayName: 'Uncle Teo', groupId: group.id },
  });
  const [beaRiders, calRiders] = [
    [ace, guest],
    [max, zoe],
  ];
  const everyone = [bea, ...beaRiders, cal, ...calRiders];

  const legs = [setups.coast.route, setups.lake.route, setups.hike.route];
  for (const [index, route] of legs.entries()) {
    const daysAgo = ROAD_TRIP_START_DAYS_AGO - index;
    const plan = {
      daysAgo,
      hour: 9,
      groupId: group.id,
      routeId: null,
      currency: group.currency,
      price: null,
      isReturn: false,
    };
    await logTrip({ ...setups.coast, route }, { ...plan, riders: beaRiders });
    await logTrip({ ...setups.hike, route }, { ...plan, riders: calRiders });
  }

  const daysAgo = ROAD_TRIP_START_DAYS_AGO;
  await addExpense(group, ace, [bea, ...beaRiders], {
    daysAgo,
    kind: 'fuel',
    title: 'Harbor station',
    amountCents: 6240,
  });
  await addExpense(group, cal, [cal, ...calRiders], {
    daysAgo,
    kind: 'fuel',
    title: 'Van fill-up',
    amountCents: 9100,
  });
  await addExpense(group, max, everyone, {
    daysAgo: daysAgo - 1,
    kind: 'ferry',
    title: 'Lake ferry',
    amountCents: 13_800,
  });
  await addExpense(group, max, everyone, {
    daysAgo: daysAgo - 2,
    kind: 'ferry',
    title: 'Ferry delay refund',
    amountCents: -2400,
  });
  await addExpense(group, bea, everyone, {
    daysAgo: daysAgo - 2,
    kind: 'toll',
    title: 'Motorway pass',
    amountCents: 4000,
    currency: 'CHF',
    convertedTotalCents: 4254,
  });
}
