import { buildSettlement } from '@/test/fixtures';
import { findVoidRestriction } from './settlements';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const DEADLINE_MS = Date.parse('2027-01-31T00:00:00.000Z');
const ACCOUNT = { kind: 'account', isRemoved: false };

describe('findVoidRestriction', () => {
  it.each(['account', 'guest'])('allows a void with a user of kind %s for 30 days', (kind) => {
    expect(
      findVoidRestriction(
        buildSettlement({ createdAt: CREATED_AT }),
        { kind, isRemoved: false },
        DEADLINE_MS,
      ),
    ).toBeNull();
  });

  it('counts the 30 days from createdAt, not from paidAt', () => {
    const settlement = buildSettlement({ createdAt: CREATED_AT, paidAt: '2026-12-01T00:00:00Z' });
    expect(findVoidRestriction(settlement, ACCOUNT, DEADLINE_MS)).toBeNull();
  });

  it.each([
    ['after 30 days', {}, ACCOUNT, DEADLINE_MS + 1, /first 30 days/],
    ['with a deleted account', {}, { kind: 'deleted' }, DEADLINE_MS, /retired player/],
    ['with a removed guest', {}, { kind: 'guest', isRemoved: true }, DEADLINE_MS, /removed guest/],
    ['of a voided settlement', { voidedAt: CREATED_AT }, ACCOUNT, DEADLINE_MS, /was voided/],
    ['of an unsaved settlement', { isUnsaved: true }, ACCOUNT, DEADLINE_MS, /hasn’t been saved/],
  ])('refuses a void %s', (_title, overrides, otherUser, nowMs, expected) => {
    const settlement = buildSettlement({ createdAt: CREATED_AT, ...overrides });
    expect(findVoidRestriction(settlement, otherUser, nowMs)).toMatch(expected);
  });
});
