import { buildSettlement } from '@/test/fixtures';
import { findVoidRestriction } from './settlements';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const DEADLINE_MS = Date.parse('2027-01-31T00:00:00.000Z');

describe('findVoidRestriction', () => {
  it.each(['account', 'guest'])('allows a void with a user of kind %s for 30 days', (kind) => {
    expect(
      findVoidRestriction(buildSettlement({ createdAt: CREATED_AT }), kind, DEADLINE_MS),
    ).toBeNull();
  });

  it.each([
    ['after 30 days', {}, 'account', DEADLINE_MS + 1, /first 30 days/],
    ['with a deleted account', {}, 'deleted', DEADLINE_MS, /retired player/],
    ['of a voided settlement', { voidedAt: CREATED_AT }, 'account', DEADLINE_MS, /was voided/],
    ['of an unsaved settlement', { isUnsaved: true }, 'account', DEADLINE_MS, /hasn’t been saved/],
  ])('refuses a void %s', (_title, overrides, kind, nowMs, expected) => {
    const settlement = buildSettlement({ createdAt: CREATED_AT, ...overrides });
    expect(findVoidRestriction(settlement, kind, nowMs)).toMatch(expected);
  });
});
