import { describe, expect, it } from 'vitest';
import { EMPTY_TRIP_TOTALS, getParticipantTotals, rankEntries } from './totals';

describe('getParticipantTotals', () => {
  const trip = {
    oneWayKm: 50,
    totalKm: 100,
    vehicleSnapshot: { fuelType: 'electric' },
    participants: [{ isDriver: true }, { isDriver: true }, { isDriver: false }],
  };

  it('credits each of several drivers the whole distance', () => {
    expect(getParticipantTotals(trip, { isDriver: true, isOneWay: false })).toMatchObject({
      driverKm: 100,
      electricDriverKm: 100,
    });
  });

  it('credits a one-way rider the one-way distance', () => {
    expect(getParticipantTotals(trip, { isDriver: false, isOneWay: true })).toMatchObject({
      totalKm: 50,
      driverKm: 0,
    });
  });

  it('credits a rider the distance that they rode', () => {
    expect(getParticipantTotals(trip, { isDriver: false, riddenKm: 12.5 }).totalKm).toBe(12.5);
  });

  it('credits a participant who declined nothing', () => {
    const declinedTrip = { ...trip, declinedUserIds: ['A'] };
    expect(getParticipantTotals(declinedTrip, { userId: 'A', isDriver: true })).toEqual(
      EMPTY_TRIP_TOTALS,
    );
  });
});

describe('rankEntries', () => {
  it('uses standard competition ranking for ties', () => {
    const ranks = rankEntries([5, 9, 9], (score) => score).map(({ score, rank }) => [score, rank]);

    expect(ranks).toEqual([
      [9, 1],
      [9, 1],
      [5, 3],
    ]);
  });
});
