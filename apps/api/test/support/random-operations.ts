import { buildSettlement, buildTrip, VEHICLE_SNAPSHOT } from './fixtures';
import { createIdempotencyHeader } from './users';

/** A linear congruential generator, so that a failing run can be repeated. */
function createRandom(seed: number) {
  let state = seed;
  const getInteger = (count) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * count);
  };
  const isOneIn = (count) => getInteger(count) === 0;
  return {
    getInteger,
    isOneIn,
    pickOne: (items) => items[getInteger(items.length)],
    pickSome: (items) => items.filter(() => isOneIn(2)),
  };
}

/**
 * Random creates, edits, deletes, settlements and voids among `users`, who each have a `guest`.
 * `history` holds the requests that the API accepted, when they are sent one at a time.
 */
export function createOperationRunner(users, seed: number) {
  const { getInteger, isOneIn, pickOne, pickSome } = createRandom(seed);
  const history = { trips: new Map(), settlements: new Map() };
  const creatorsByTripId = new Map();
  const lastSettlementIds = new Map();

  function buildRandomTrip(creator) {
    const accounts = [creator, ...pickSome(users.filter((user) => user !== creator))];
    const guests = accounts.length === 1 || isOneIn(3) ? [creator.guest] : [];
    const drivers = [pickOne(accounts), pickOne(accounts)].slice(getInteger(2));
    return buildTrip(creator, [], {
      participants: [...accounts, ...guests].map((user) => ({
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
      currency: pickOne(['USD', 'CAD', 'JPY']),
      tripAt: `2025-0${5 + getInteger(2)}-01T0${getInteger(10)}:00:00${pickOne(['Z', '+09:00'])}`,
      payerIds: isOneIn(3) ? [pickOne(accounts).id] : null,
      extraCosts: pickSome(accounts).map(({ id }) => ({
        kind: 'toll',
        amountCents: 1 + getInteger(999),
        payerId: id,
      })),
      fuelCostOverrideCents: isOneIn(4) ? pickOne([0, 1, 1001]) : null,
    });
  }

  /** Sends a write, sometimes twice with one key, and calls `onAccepted` if it succeeds. */
  async function sendWrite(user, method, url, body, onAccepted) {
    const headers = createIdempotencyHeader();
    const shouldRepeat = isOneIn(5);
    const response = await user.sendRequest(method, url, body, headers);
    if (response.status >= 300) return response;
    onAccepted();
    return shouldRepeat ? user.sendRequest(method, url, body, headers) : response;
  }

  function createTrip() {
    const creator = pickOne(users);
    const input = buildRandomTrip(creator);
    return sendWrite(creator, 'POST', '/trips', input, () => {
      history.trips.set(input.id, input);
      creatorsByTripId.set(input.id, creator);
    });
  }

  function changeTrip() {
    if (creatorsByTripId.size === 0) return createTrip();
    const [id, creator] = pickOne([...creatorsByTripId]);
    if (isOneIn(4))
      return sendWrite(creator, 'DELETE', `/trips/${id}`, undefined, () =>
        history.trips.delete(id),
      );
    const input = { ...buildRandomTrip(creator), id };
    return sendWrite(creator, 'PATCH', `/trips/${id}`, input, () => history.trips.set(id, input));
  }

  function createSettlement() {
    const creditor = pickOne(users);
    const debtor = pickOne([creditor.guest, ...users.filter((user) => user !== creditor)]);
    const currency = pickOne(['USD', 'CAD', 'JPY']);
    const balanceKey = [debtor.id, creditor.id, currency].sort().join();
    const lastSettlementId = lastSettlementIds.get(balanceKey) ?? null;
    const input = buildSettlement(debtor, creditor, 1 + getInteger(100), {
      currency,
      lastSettlementId,
    });
    return sendWrite(creditor, 'POST', '/settlements', input, () => {
      history.settlements.set(input.id, input);
      lastSettlementIds.set(balanceKey, input.id);
    });
  }

  function voidSettlement() {
    if (history.settlements.size === 0) return createSettlement();
    const { id, toUser } = pickOne([...history.settlements.values()]);
    const creditor = users.find((user) => user.id === toUser);
    return sendWrite(creditor, 'POST', `/settlements/${id}/void`, undefined, () =>
      history.settlements.delete(id),
    );
  }

  const operations = [
    createTrip,
    createTrip,
    changeTrip,
    changeTrip,
    createSettlement,
    createSettlement,
    createSettlement,
    voidSettlement,
  ];
  return { history, runOperation: () => pickOne(operations)() };
}
