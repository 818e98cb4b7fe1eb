import { ACE, BEA, buildParticipant, buildStoredTrip, CAL } from '@/test/fixtures';
import { listSplitLines } from './splitLines';

const FORMAT = { viewerId: ACE.id, distanceUnit: 'km', showCode: false };

/** Ace drives Bea and Cal over 100 km that cost 12.00. */
function summarizeSplit(options, overrides = {}) {
  const participants = [ACE, BEA, CAL].map((user, index) =>
    buildParticipant(user, { isDriver: index === 0, ...options[index] }),
  );
  return listSplitLines(buildStoredTrip({ participants, ...overrides }), FORMAT).map((line) =>
    line.replace(/\s/g, ' '),
  );
}

it('describes an equal split in one line', () => {
  expect(summarizeSplit([])).toEqual(['Split 3 ways']);
});

it('describes a one-way participant as a half share', () => {
  expect(summarizeSplit([{}, {}, { isOneWay: true }])).toEqual([
    'Split into 2 full and 1 half share: one way pays half',
  ]);
});

it('counts shares when everyone rode as far', () => {
  expect(summarizeSplit([{ shareCount: 0 }, {}, { shareCount: 2 }])).toEqual([
    'Split into 3 shares',
    'You: no share',
    'Bea: 1 of 3 shares = $4.00',
    'Cal: 2 of 3 shares = $8.00',
  ]);
});

it('counts distance times shares when someone rode part of the way', () => {
  expect(summarizeSplit([{}, {}, { riddenKm: 20, shareCount: 2 }])).toEqual([
    'Split by the distance each rode, 240 km in all',
    'You: 100 km of 240 km = $5.00',
    'Bea: 100 km of 240 km = $5.00',
    'Cal: 20 km × 2 shares of 240 km = $2.00',
  ]);
});

it('has no lines for a trip without a cost', () => {
  expect(summarizeSplit([], { price: null })).toEqual([]);
});
