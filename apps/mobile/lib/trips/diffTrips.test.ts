import {
  ACE,
  BEA,
  buildGroup,
  buildParticipant,
  buildStoredTrip,
  CAL,
  GROUP_ID,
} from '@/test/fixtures';
import { diffTrips } from './diffTrips';

function listChanges(overrides) {
  const format = { viewerId: BEA.id, distanceUnit: 'km', showCode: false };
  return diffTrips(buildStoredTrip(), buildStoredTrip(overrides), format, [buildGroup()]).map(
    ({ label, before, after }) => `${label}: ${before} > ${after}`.replace(/\s/g, ' '),
  );
}

describe('diffTrips', () => {
  it('finds no change between equal versions', () => {
    expect(listChanges({})).toEqual([]);
  });

  it('lists an edited field with its effect on the total and the viewer’s share', () => {
    expect(listChanges({ oneWayKm: 60 })).toEqual([
      'Distance one way: 50 km > 60 km',
      'Total cost: $12.00 > $14.40',
      'Your share: $6.00 > $7.20',
    ]);
  });

  it('shows currency codes when the currency changed', () => {
    expect(listChanges({ currency: 'CAD' })).toContain('Total cost: USD 12.00 > CAD 12.00');
  });

  it('lists a change of payer, which moves debts but no share', () => {
    expect(listChanges({ payerIds: [BEA.id] })).toEqual(['Fuel paid by: Ace > you']);
  });

  it('lists an added extra cost with its payer', () => {
    const extraCosts = [{ kind: 'toll', amountCents: 400, payerId: ACE.id }];
    expect(listChanges({ extraCosts })).toContain('Extra costs: none > Toll $4.00 by Ace');
  });

  const withRider = (options) => ({
    participants: [buildParticipant(ACE, { isDriver: true }), buildParticipant(BEA, options)],
  });

  it.each([
    ['Group: none > Alps', { groupId: GROUP_ID }],
    ['Stops: none > Schaan', { stops: [{ label: 'Schaan, Liechtenstein', lat: 47, lng: 9 }] }],
    ['Note: none > Ski day', { note: 'Ski day' }],
    ['Whose car: Ace’s car > Cal’s car', { groupId: GROUP_ID, vehicleOwnerId: CAL.id }],
    ['Part of the way: none > you 40 km', withRider({ riddenKm: 40 })],
    ['Shares: none > you × 2', withRider({ shareCount: 2 })],
    [
      'In the group’s currency: none > USD 13.00',
      { groupId: GROUP_ID, currency: 'CHF', convertedTotalCents: 1300 },
    ],
  ])('lists "%s"', (expected, overrides) => {
    expect(listChanges(overrides)).toContain(expected);
  });

  it('lists an added participant', () => {
    const participants = [...buildStoredTrip().participants, buildParticipant(CAL)];
    expect(listChanges({ participants })).toContain('Crew: you and Ace > you, Ace and Cal');
  });
});
