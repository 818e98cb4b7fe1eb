import { buildTrip, VEHICLE_SNAPSHOT } from './fixtures';
import { buildExpense } from './groups';

export const RANDOM_CURRENCIES = ['USD', 'CAD', 'JPY'];

function drawTime({ getInteger, pickOne }) {
  return `2025-0${5 + getInteger(2)}-01T0${getInteger(10)}:00:00${pickOne(['Z', '+09:00'])}`;
}

/** A trip of `participants`, in `group` if one is given. */
export function buildRandomTrip(random, participants, group?) {
  const { getInteger, isOneIn, pickOne, pickSome } = random;
  const drivers = [pickOne(participants), pickOne(participants)].slice(getInteger(2));
  const currency = pickOne(RANDOM_CURRENCIES);
  return buildTrip(drivers[0], [], {
    participants: participants.map((user) => ({
      userId: user.id,
      isDriver: drivers.includes(user),
      isOneWay: !drivers.includes(user) && isOneIn(4),
    })),
    oneWayKm: (100_000 + getInteger(300_000_000)) / 1e6,
    isReturn: isOneIn(2),
    vehicleSnapshot: {
      ...VEHICLE_SNAPSHOT,
      ...(isOneIn(3) && { fuelType: 'electric', efficiencyUnit: 'mi/kWh' }),
    },
    price: (500 + getInteger(2000)) / 1000,
    currency,
    tripAt: drawTime(random),
    payerIds: isOneIn(3) ? [pickOne(participants).id] : null,
    extraCosts: pickSome(participants).map(({ id }) => ({
      kind: 'toll',
      amountCents: 1 + getInteger(999),
      payerId: id,
    })),
    fuelCostOverrideCents: isOneIn(4) ? pickOne([0, 1, 1001]) : null,
    groupId: group?.id ?? null,
    convertedTotalCents: group && currency !== group.currency ? 1 + getInteger(9999) : null,
  });
}

/** An expense or a refund that `payer` paid for `sharers`. */
export function buildRandomExpense(random, payer, sharers, group) {
  const { getInteger, isOneIn, pickOne } = random;
  const sign = isOneIn(5) ? -1 : 1;
  const currency = pickOne(RANDOM_CURRENCIES);
  return buildExpense(group, payer, sharers, sign * (1 + getInteger(9999)), {
    shares: sharers.map(({ id }) => ({ userId: id, weight: 1 + getInteger(3) })),
    currency,
    convertedTotalCents: currency === group.currency ? null : sign * (1 + getInteger(9999)),
    spentAt: drawTime(random),
  });
}
