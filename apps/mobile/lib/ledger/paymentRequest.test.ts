import { ACE, BEA, buildLedgerEntry, buildSettlement, CAL, GROUP_ID } from '@/test/fixtures';
import { buildPaymentRequest } from './paymentRequest';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const WINDOW_END_MS = Date.parse('2027-01-02T00:00:00.000Z');
const ENTRY = buildLedgerEntry(BEA, { netCents: 2000, ledgerSequence: 1 });

function buildRecentSettlement(overrides = {}) {
  return buildSettlement({ amountCents: 1000, createdAt: CREATED_AT, ...overrides });
}

/** A request for 10.00 from BEA. */
function buildRequest(recentSettlements, overrides = {}) {
  const context = {
    viewerId: ACE.id,
    initialEntry: ENTRY,
    entry: ENTRY,
    nowMs: WINDOW_END_MS,
    recentSettlements,
  };
  return buildPaymentRequest('USD', 1000, { ...context, ...overrides });
}

it('finds an equal settlement that is 24 hours old', () => {
  const settlement = buildRecentSettlement();
  expect(buildRequest([settlement]).possibleDuplicate).toBe(settlement);
});

it('finds an equal settlement that a guest’s owner recorded', () => {
  const settlement = buildRecentSettlement({ createdBy: CAL.id });
  expect(buildRequest([settlement]).possibleDuplicate).toBe(settlement);
});

it.each([
  ['another amount', { amountCents: 999 }],
  ['another currency', { currency: 'EUR' }],
  ['the opposite direction', { fromUser: ACE.id, toUser: BEA.id }],
  ['another user', { fromUser: CAL.id, createdBy: CAL.id }],
  ['a group', { groupId: GROUP_ID }],
  ['the user to the viewer’s guest', { toUser: CAL.id }],
  ['more than 24 hours ago', { createdAt: '2026-12-31T23:59:59.999Z' }],
])('ignores a settlement of %s', (_title, overrides) => {
  expect(buildRequest([buildRecentSettlement(overrides)]).possibleDuplicate).toBeUndefined();
});

it('leaves an arrived settlement to the server when the question is about another', () => {
  const arrived = buildRecentSettlement({ amountCents: 100 });
  const entry = {
    ...ENTRY,
    ledgerSequence: 2,
    lastSettlements: [{ currency: 'USD', settlementId: arrived.id }],
  };
  const request = buildRequest([arrived, buildRecentSettlement()], { entry });
  expect(request.entry).toMatchObject({ lastSettlements: [], ledgerSequence: 1 });
});
