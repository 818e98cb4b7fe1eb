import { describe, expect, test } from 'vitest';
import { hashContent } from '../src/services/hash';

// The upgrade test repeats whole requests against the hashes that version 1.0 stored.

const OWNER_ID = 'e3ed5d28-ce51-4db9-a454-c7a398d20218';
const VEHICLE = {
  id: 'e9a2f9da-3c29-48df-b3e4-bd9f937cee32',
  nickname: 'Spark',
  fuelType: 'electric',
  efficiency: 16.5,
  efficiencyUnit: 'kWh/100km',
  lastPrice: null,
  lastPriceCurrency: null,
};
const VERSION_1_HASH = '99hjOR5rP4W0jLtBUDDGdaZ-aJT1nCugoC4InI3Qa6w';

describe('hashContent', () => {
  test('returns the hash that version 1.0 stored', () => {
    expect(hashContent(OWNER_ID, VEHICLE)).toBe(VERSION_1_HASH);
  });

  test.each([[undefined], [null], [false], [[]]])('ignores an added field that is %j', (value) => {
    expect(hashContent(OWNER_ID, { addedField: value, ...VEHICLE })).toBe(VERSION_1_HASH);
  });

  test('ignores an empty added field of a nested object', () => {
    expect(hashContent(OWNER_ID, { participants: [{ userId: 'a', addedField: null }] })).toBe(
      hashContent(OWNER_ID, { participants: [{ userId: 'a' }] }),
    );
  });

  test.each([[0], [''], [true], [[1]]])('includes an added field that is %j', (value) => {
    expect(hashContent(OWNER_ID, { ...VEHICLE, addedField: value })).not.toBe(VERSION_1_HASH);
  });
});
