import { ACE, BEA, buildKnownUser, buildLedgerEntry, buildSettlement, CAL } from '@/test/fixtures';
import { describeSettlement, findPairVoidRestriction, findVoidRestriction } from './settlements';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const DEADLINE_MS = Date.parse('2027-01-31T00:00:00.000Z');

const withKind = (user, kind) => ({ users: [buildKnownUser({ ...user, kind })] });

describe('findVoidRestriction', () => {
  it.each([
    ['with an account', {}],
    ['with a guest', withKind(BEA, 'guest')],
    ['that a deleted third party recorded', { ...withKind(CAL, 'deleted'), createdBy: CAL.id }],
    ['that was paid earlier than it was recorded', { paidAt: '2026-12-01T00:00:00Z' }],
  ])('allows the void of a settlement %s for 30 days', (_title, overrides) => {
    const settlement = buildSettlement({ createdAt: CREATED_AT, ...overrides });
    expect(findVoidRestriction(settlement, DEADLINE_MS)).toBeNull();
  });

  it.each([
    ['after 30 days', {}, DEADLINE_MS + 1, /first 30 days/],
    ['with a deleted account', withKind(BEA, 'deleted'), DEADLINE_MS, /retired player/],
    ['of a voided settlement', { voidedAt: CREATED_AT }, DEADLINE_MS, /was voided/],
    ['of an unsaved settlement', { isUnsaved: true }, DEADLINE_MS, /hasn’t been saved/],
  ])('refuses a void %s', (_title, overrides, nowMs, expected) => {
    const settlement = buildSettlement({ createdAt: CREATED_AT, ...overrides });
    expect(findVoidRestriction(settlement, nowMs)).toMatch(expected);
  });
});

describe('findPairVoidRestriction', () => {
  const findRestriction = (overrides, entries, isRemoved = false) =>
    findPairVoidRestriction(buildSettlement({ overpaidCents: 200, ...overrides }), {
      viewerId: ACE.id,
      entries,
      isRemoved,
    });
  const buildStranger = (netCents) => buildLedgerEntry(BEA, { isFriend: false, netCents });

  it('refuses a void with a removed guest', () => {
    expect(findRestriction({}, [], true)).toMatch(/removed guest/);
  });

  it.each([
    ['in part', [buildStranger(-199)]],
    ['in full', []],
  ])('refuses the void of a non-friend’s overpayment that was repaid %s', (_title, entries) => {
    expect(findRestriction({}, entries)).toMatch(/only the payer/);
  });

  it('refuses the void of a repaid overpayment to the viewer’s guest', () => {
    const guest = buildLedgerEntry(CAL, { kind: 'guest', isFriend: false, isOwnGuest: true });
    expect(findRestriction({ toUser: CAL.id }, [guest])).toMatch(/only the payer/);
  });

  it.each([
    ['that is still owed back', {}, [buildStranger(-200)]],
    ['by a friend', {}, [buildLedgerEntry(BEA)]],
    ['by the viewer', { fromUser: ACE.id, toUser: BEA.id }, []],
  ])('allows the void of an overpayment %s', (_title, overrides, entries) => {
    expect(findRestriction(overrides, entries)).toBeNull();
  });
});

it.each([
  [BEA, ACE, 'Bea paid you'],
  [ACE, BEA, 'You paid Bea'],
  [BEA, CAL, 'Bea paid Cal'],
])('describeSettlement names both parties: %#', (payer, payee, expected) => {
  const users = [payer, payee].map(buildKnownUser);
  const settlement = buildSettlement({ fromUser: payer.id, toUser: payee.id, users });
  const format = { viewerId: ACE.id, getUserLabel: (user) => user.displayName };
  expect(describeSettlement(settlement, format)).toBe(expected);
});
