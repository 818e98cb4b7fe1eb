import { LIMITS } from '@pitsplit/shared';
import { getVehicleKey } from '@/lib/trips/tripVehicle';
import { buildFillUpItem, buildTripItem, getTimeAtHour } from '@/test/expenseFixtures';
import { ACE, BEA, CAL } from '@/test/fixtures';
import { buildTripSelection, findTripsSinceFillUp } from './tripSelection';

function findDistances(items, scope = {}) {
  const { trips, boundary } = findTripsSinceFillUp(items, { spentAt: getTimeAtHour(23), ...scope });
  return [trips.map(({ totalKm }) => totalKm), boundary];
}

describe('findTripsSinceFillUp', () => {
  const [trip20, trip10] = [buildTripItem(12, 20, [ACE]), buildTripItem(8, 10, [ACE])];

  it('stops at the previous fill-up', () => {
    expect(findDistances([trip20, buildFillUpItem(10), trip10])).toEqual([[20], 'fillUp']);
  });

  it.each([
    ['a toll', { kind: 'toll' }],
    ['a deleted fill-up', { status: 'deleted' }],
    ['a refund of fuel', { amountCents: -900 }],
    ['the expense being edited', { id: 'edited' }],
  ])('does not stop at %s', (_name, overrides) => {
    const items = [trip20, buildFillUpItem(10, overrides), trip10];
    expect(findDistances(items, { expenseId: 'edited' })).toEqual([[20, 10], 'timelineEnd']);
  });

  it('ignores what happened after a back-dated expense', () => {
    const items = [trip20, buildFillUpItem(10), trip10];
    expect(findDistances(items, { spentAt: getTimeAtHour(9) })).toEqual([[10], 'timelineEnd']);
  });

  it('skips a deleted trip', () => {
    const deleted = { type: 'trip', trip: { ...trip20.trip, status: 'deleted' } };
    expect(findDistances([deleted, trip10])[0]).toEqual([10]);
  });

  it("for one vehicle, passes another vehicle's fill-up and stops at its own", () => {
    const [otherTrip, oldTrip] = [buildTripItem(9, 99, [BEA]), buildTripItem(5, 5, [ACE])];
    const items = [
      trip20,
      buildFillUpItem(10, { tripIds: [otherTrip.trip.id] }),
      otherTrip,
      trip10,
      buildFillUpItem(6, { tripIds: [oldTrip.trip.id] }),
      oldTrip,
    ];
    const vehicleKey = getVehicleKey(trip20.trip);
    expect(findDistances(items, { vehicleKey })).toEqual([[20, 10], 'fillUp']);
  });

  describe('straight after another fill-up', () => {
    const otherTrip = buildTripItem(11, 99, [BEA]);
    const buildItems = (coveredItems) => [
      buildFillUpItem(13, { tripIds: coveredItems.map(({ trip }) => trip.id) }),
      trip20,
      otherTrip,
      buildFillUpItem(10),
      trip10,
    ];

    it('takes the trips that it left uncovered', () => {
      expect(findDistances(buildItems([trip20]))).toEqual([[99], 'fillUp']);
    });

    it('takes its trips again when it covered them all', () => {
      expect(findDistances(buildItems([trip20, otherTrip]))).toEqual([[20, 99], 'fillUp']);
    });

    it("takes one vehicle's trips although it covered them", () => {
      const scope = { vehicleKey: getVehicleKey(otherTrip.trip) };
      expect(findDistances(buildItems([trip20, otherTrip]), scope)).toEqual([[99], 'fillUp']);
    });
  });

  it('stops at the most trips that an expense can name', () => {
    const [distances, boundary] = findDistances(Array(LIMITS.expenseTripIds + 1).fill(trip10));
    expect([distances.length, boundary]).toEqual([LIMITS.expenseTripIds, 'limit']);
  });
});

describe('buildTripSelection', () => {
  function listMetres({ trip }, overrides = {}) {
    const { metresByUserId } = buildTripSelection([{ ...trip, ...overrides }]);
    return [ACE, BEA, CAL].map(({ id }) => metresByUserId[id]);
  }

  it('counts the part of the way that a user rode', () => {
    const item = buildTripItem(8, 100, [ACE, BEA, { ...CAL, riddenKm: 12.5 }]);
    expect(listMetres(item)).toEqual([100_000, 100_000, 12_500]);
  });

  it('multiplies the distance by the share count', () => {
    const item = buildTripItem(8, 100, [ACE, { ...BEA, shareCount: 0 }, { ...CAL, shareCount: 2 }]);
    expect(listMetres(item)).toEqual([100_000, 0, 200_000]);
  });

  it('omits a user who declined the trip', () => {
    const item = buildTripItem(8, 100, [ACE, BEA, CAL]);
    expect(listMetres(item, { declinedUserIds: [CAL.id] })).toEqual([100_000, 100_000, undefined]);
  });
});
