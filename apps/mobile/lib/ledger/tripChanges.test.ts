import { formatMoney, getTripFigures } from '@pitsplit/shared';
import { ACE, BEA, buildParticipant, buildStoredTrip, CAL } from '@/test/fixtures';
import { describeTripChange, getTripChangeKey, omitDismissedEdits } from './tripChanges';

const FORMAT = {
  viewerId: ACE.id,
  formatAmount: formatMoney,
  getUserLabel: ({ displayName }) => displayName,
};

function listParticipants(users, driver) {
  return users.map((user) => buildParticipant(user, { isDriver: user === driver }));
}

/** By default BEA logs a 12.00 trip on which she drives ACE. */
function buildVersion(overrides = {}) {
  const participants = listParticipants([ACE, BEA], BEA);
  return buildStoredTrip({ creatorId: BEA.id, participants, ...overrides });
}

/** The last of `versions`, with one edit for each earlier one. */
function buildChangedTrip(...versions) {
  const edits = versions.slice(0, -1).map((overrides, index) => ({
    changedAt: `2027-01-0${index + 1}T10:00:00.000Z`,
    before: getTripFigures(buildVersion(overrides), ACE.id),
  }));
  return { ...buildVersion(versions.at(-1)), edits: edits.reverse() };
}

const WITHOUT_VIEWER = { participants: listParticipants([BEA, CAL], BEA) };
const VIEWER_DRIVES = { participants: listParticipants([ACE, BEA], ACE) };

describe('the message', () => {
  it.each([
    [
      'a rename',
      [{}, { destLabel: 'Beach' }],
      'Your share is still $6.00. Your balances are unchanged.',
    ],
    ['a higher price', [{}, { price: 2 }], 'Your share went from $6.00 to $8.00.'],
    [
      'a higher price before a rename',
      [{}, { price: 2 }, { price: 2, destLabel: 'Beach' }],
      'Your share went from $6.00 to $8.00.',
    ],
    [
      'another currency',
      [{}, { currency: 'CAD' }],
      'Your share went from USD\u00a06.00 to CAD\u00a06.00.',
    ],
    [
      'the viewer becoming the payer',
      [{}, VIEWER_DRIVES],
      'Your share is still $6.00. What you paid went from $0.00 to $12.00.',
    ],
    [
      'another creditor',
      [BEA, CAL].map((driver) => ({ participants: listParticipants([ACE, BEA, CAL], driver) })),
      'Your share is still $4.00. It now counts differently between you and the crew.',
    ],
    ['an addition', [WITHOUT_VIEWER, {}], 'Your share is $6.00.'],
    ['an addition as the payer', [WITHOUT_VIEWER, VIEWER_DRIVES], 'and you paid $12.00.'],
    ['an edit whose figures are unknown', [{}], 'Your share is $6.00.'],
    ['a deletion', [{ status: 'deleted' }], 'Your $6.00 share no longer counts.'],
    [
      'a removal of the payer',
      [{ ...VIEWER_DRIVES, status: 'removed' }],
      'Your $6.00 share and the $12.00 you paid no longer count.',
    ],
  ])('states the effect of %s', (_title, versions, expected) => {
    const { message } = describeTripChange(buildChangedTrip(...versions), FORMAT);
    expect(message.slice(-expected.length)).toBe(expected);
  });
});

describe('the title', () => {
  it.each([
    ['Bea edited a lap', [{}, { price: 2 }]],
    ['Bea edited a lap more than once', [{}, { price: 2 }, { price: 3 }]],
    ['Bea added you to a lap', [WITHOUT_VIEWER, {}, { price: 2 }]],
    ['Bea deleted a lap', [{ status: 'deleted' }]],
    ['Bea removed you from a lap', [{ status: 'removed' }]],
  ])('is "%s"', (expected, versions) => {
    expect(describeTripChange(buildChangedTrip(...versions), FORMAT).title).toBe(expected);
  });
});

it('starts from the version after the last dismissed edit', () => {
  const trip = buildChangedTrip({}, { price: 2 }, { price: 3 });
  const dismissedKey = getTripChangeKey({ id: trip.id, changedAt: trip.edits[1].changedAt });
  const { message } = describeTripChange(omitDismissedEdits(trip, [dismissedKey]), FORMAT);
  expect(message).toContain('from $8.00 to $12.00');
});
