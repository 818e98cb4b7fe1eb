import type { CurrencyCode } from '@pitsplit/shared';
import type { VehicleDraft } from '@/lib/sync/resources/vehicles';
import type { DraftParticipant, TripDraft } from '@/lib/trips/buildTrip';
import { listShownEntries, listShownRoutes, listShownVehicles } from '../phoneViews';
import type { OperationContext } from './context';

const HOUR_MS = 3_600_000;
const CURRENCIES: CurrencyCode[] = ['USD', 'USD', 'EUR', 'CAD', 'JPY'];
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
function drawParticipants(
  { account, random }: OperationContext,
  isReturn: boolean,
  requiredUserId?: string,
) {
  const entries = listShownEntries(account);
  const taggableEntries = entries.filter((entry) => entry.isFriend || entry.isOwnGuest);
  const candidates = random.drawBoolean(0.05) ? entries : taggableEntries;
  const accounts = candidates.filter(({ kind }) => kind === 'account');
  const others = Array.from({ length: random.drawInteger(1, 4) }, () =>
    random.pickItem(random.drawBoolean(0.5) ? candidates : accounts),
  );
  others.push(...entries.filter(({ user }) => user.id === requiredUserId));
  const users = [
    { user: { id: account.userId, displayName: 'Me' }, kind: 'account' as const },
    ...new Set(others),
  ];
  const driver = random.pickItem(users.filter(({ kind }) => kind === 'account'));

  return users.map(({ user, kind }): DraftParticipant => {
    const isDriver = user === driver.user || (kind === 'account' && random.drawBoolean(0.2));
    const isOneWay = isReturn && !isDriver && random.drawBoolean(0.25);
    return { userId: user.id, displayName: user.displayName, kind, isDriver, isOneWay };
  });
}

function drawCostOptions({ random }: OperationContext, participants: DraftParticipant[]) {
  const accountIds = participants.filter(({ kind }) => kind === 'account').map((p) => p.userId);
  const drawPayerId = () => random.pickItem(accountIds);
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

export function drawTripDraft(context: OperationContext, requiredUserId?: string): TripDraft {
  const { account, random, label } = context;
  const vehicle = random.pickItem([...listShownVehicles(account), null]);
  const route = random.pickItem([...listShownRoutes(account), null]);
  const isReturn = random.drawBoolean(0.5);
  const participants = drawParticipants(context, isReturn, requiredUserId);
  const currency = random.pickItem(CURRENCIES);
  // The server refuses a date this far ahead, which gives the user a failed write to fix.
  const offsetMs = random.drawBoolean(0.03) ? 72 * HOUR_MS : 0;

  return {
    ...EMPTY_PATH,
    ...drawCostOptions(context, participants),
    destLabel: label,
    oneWayKm: route?.distanceKm ?? random.drawInteger(100, 400_000) / 1000,
    isReturn,
    vehicleId: vehicle?.id ?? null,
    vehicleSnapshot: vehicle ?? drawVehicleDraft(context),
    routeId: route?.id ?? null,
    price: random.drawInteger(200, 4000) / (currency === 'JPY' ? 10 : 1000),
    currency,
    // Independent of the phone's clock, so that each new trip is among the cached ones.
    tripAt: `${new Date(Date.now() + offsetMs).toISOString().slice(0, 19)}+00:00`,
    participants,
  };
}
