import type { CurrencyCode } from '@pitsplit/shared';
import type { KnownUser } from '@/lib/api/generated';
import type { StoredGroup } from '@/lib/sync/records';
import type { ExpenseDraft } from '@/lib/sync/resources/expenses';
import type { VehicleDraft } from '@/lib/sync/resources/vehicles';
import type { DraftParticipant, TripDraft } from '@/lib/trips/buildTrip';
import {
  listShownEntries,
  listShownGroups,
  listShownRoutes,
  listShownVehicles,
} from '../phoneViews';
import { calculateReferenceTotal } from '../referenceSplit';
import type { OperationContext } from './context';

const HOUR_MS = 3_600_000;
export const CURRENCIES: CurrencyCode[] = ['USD', 'USD', 'EUR', 'KWD', 'JPY'];
const ENGINES = [
  { fuelType: 'gasoline', efficiencyUnit: 'L/100km' },
  { fuelType: 'gasoline', efficiencyUnit: 'MPG' },
  { fuelType: 'diesel', efficiencyUnit: 'MPG_UK' },
  { fuelType: 'hybrid', efficiencyUnit: 'km/L' },
  { fuelType: 'electric', efficiencyUnit: 'kWh/100km' },
  { fuelType: 'electric', efficiencyUnit: 'mi/kWh' },
] as const;

export const EMPTY_PATH = {
  originLabel: '',
  originLat: null,
  originLng: null,
  destLabel: '',
  destLat: null,
  destLng: null,
  polyline: null,
  stops: [],
  legDistancesKm: null,
};

export function drawVehicleDraft({ random, label }: OperationContext): VehicleDraft {
  return {
    ...random.pickItem(ENGINES),
    nickname: label,
    efficiency: random.drawInteger(3000, 20_000) / 1000,
    lastPrice: null,
    lastPriceCurrency: null,
  };
}

/** With a low probability it includes a user who is not a friend, which the server refuses. */
function drawPairUsers(
  { account, random }: OperationContext,
  requiredUserId?: string,
): KnownUser[] {
  const entries = listShownEntries(account);
  const taggableEntries = entries.filter((entry) => entry.isFriend || entry.isOwnGuest);
  const candidates = random.drawBoolean(0.05) ? entries : taggableEntries;
  const accounts = candidates.filter(({ kind }) => kind === 'account');
  const others = Array.from({ length: random.drawInteger(1, 4) }, () =>
    random.pickItem(random.drawBoolean(0.5) ? candidates : accounts),
  );
  others.push(...entries.filter(({ user }) => user.id === requiredUserId));
  return [
    { id: account.userId, displayName: 'Me', kind: 'account' },
    ...[...new Set(others)].map(({ user, kind }) => ({ ...user, kind })),
  ];
}

export function listMembers({ members }: StoredGroup): KnownUser[] {
  return members.filter(({ isFormer }) => !isFormer).map(({ user, kind }) => ({ ...user, kind }));
}

/** The writer need not be among them. */
function drawMembers({ random }: OperationContext, group: StoredGroup, requiredUserId?: string) {
  const members = listMembers(group);
  const drawn = Array.from({ length: random.drawInteger(1, 6) }, () => random.pickItem(members));
  return [...new Set([...drawn, ...members.filter(({ id }) => id === requiredUserId)])];
}

function drawParticipants(
  { random }: OperationContext,
  users: KnownUser[],
  { isReturn, oneWayKm }: { isReturn: boolean; oneWayKm: number },
): DraftParticipant[] {
  const [driver, sharer] = [random.pickItem(users), random.pickItem(users)];
  return users.map((user) => {
    const isDriver = user === driver || random.drawBoolean(0.15);
    const isPartWay = !isDriver && random.drawBoolean(0.2);
    return {
      userId: user.id,
      displayName: user.displayName,
      kind: user.kind,
      isDriver,
      isOneWay: isReturn && !isDriver && !isPartWay && random.drawBoolean(0.25),
      riddenKm: isPartWay ? random.drawInteger(100, Math.round(oneWayKm * 1000)) / 1000 : null,
      shareCount: random.drawBoolean(0.2) ? random.drawInteger(user === sharer ? 1 : 0, 5) : 1,
    };
  });
}

function drawCostOptions({ random }: OperationContext, users: KnownUser[]) {
  const drawPayerId = () => random.pickItem(users).id;
  const extraCostCount = random.drawBoolean(0.3) ? random.drawInteger(1, 3) : 0;
  return {
    payerIds: random.drawBoolean(0.25) ? [...new Set([drawPayerId(), drawPayerId()])] : null,
    extraCosts: Array.from({ length: extraCostCount }, () => ({
      kind: random.pickItem(['toll', 'parking', 'ferry', 'other'] as const),
      amountCents: random.drawInteger(1, 5000),
      payerId: drawPayerId(),
    })),
    fuelCostOverrideCents: random.drawBoolean(0.15)
      ? random.pickItem([0, 1, random.drawInteger(2, 20_000)])
      : null,
  };
}

/** Independent of the phone's clock, so that each new entry is among the cached ones. */
function drawEntryTime({ random }: OperationContext): string {
  // The server refuses a date this far ahead, which gives the user a failed write to fix.
  const offsetMs = random.drawBoolean(0.03) ? 72 * HOUR_MS : 0;
  return `${new Date(Date.now() + offsetMs).toISOString().slice(0, 19)}+00:00`;
}

function drawCurrency({ random }: OperationContext, group: StoredGroup | undefined): CurrencyCode {
  return group && random.drawBoolean(0.6) ? group.currency : random.pickItem(CURRENCIES);
}

export function pickGroup({ account, random }: OperationContext): StoredGroup | undefined {
  const groups = listShownGroups(account);
  return groups.length > 0 ? random.pickItem(groups) : undefined;
}

interface TripOptions {
  /** Null is outside any group. By default a third of the trips are in one. */
  group?: StoredGroup | null;
  requiredUserId?: string;
}

export function drawTripDraft(context: OperationContext, options: TripOptions = {}): TripDraft {
  const { account, random, label } = context;
  const { group = random.drawBoolean(0.35) ? pickGroup(context) : null, requiredUserId } = options;
  const vehicle = random.pickItem([...listShownVehicles(account), null]);
  const route = random.pickItem([...listShownRoutes(account), null]);
  const users = group
    ? drawMembers(context, group, requiredUserId)
    : drawPairUsers(context, requiredUserId);
  const currency = drawCurrency(context, group ?? undefined);
  const distance = {
    oneWayKm: route?.distanceKm ?? random.drawInteger(100, 400_000) / 1000,
    isReturn: random.drawBoolean(0.5),
  };

  const draft: TripDraft = {
    ...EMPTY_PATH,
    ...distance,
    ...drawCostOptions(context, users),
    groupId: group?.id ?? null,
    destLabel: label,
    vehicleId: vehicle?.id ?? null,
    vehicleSnapshot: vehicle ?? drawVehicleDraft(context),
    routeId: route?.id ?? null,
    price: random.drawInteger(2000, 40_000) / (currency === 'JPY' ? 100 : 10_000),
    currency,
    tripAt: drawEntryTime(context),
    participants: drawParticipants(context, users, distance),
    ...(group?.fuelSource === 'receipts' && { price: null, fuelCostOverrideCents: null }),
  };
  const isConverted = group && group.currency !== currency && calculateReferenceTotal(draft) > 0;
  return { ...draft, convertedTotalCents: isConverted ? random.drawInteger(1, 30_000) : null };
}

export function drawExpenseDraft(context: OperationContext, group: StoredGroup): ExpenseDraft {
  const { random, label } = context;
  const currency = drawCurrency(context, group);
  const sign = random.drawBoolean(0.15) ? -1 : 1;
  const maxWeight = random.pickItem([1, 5, 900_000]);
  const users = listMembers(group);
  return {
    groupId: group.id,
    kind: group.fuelSource === 'receipts' ? random.pickItem(['fuel', 'ferry'] as const) : 'toll',
    title: label,
    amountCents: sign * random.drawInteger(1, 30_000),
    currency,
    convertedTotalCents: currency === group.currency ? null : sign * random.drawInteger(1, 30_000),
    payerId: random.pickItem(users).id,
    shares: drawMembers(context, group).map(({ id }) => ({
      userId: id,
      weight: random.drawInteger(1, maxWeight),
    })),
    spentAt: drawEntryTime(context),
    users,
  };
}
