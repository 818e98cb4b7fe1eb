import { ACE, BEA, buildLedgerEntry, CAL } from '@/test/fixtures';
import { sortLedgerEntries, sumBalancesByCurrency } from './balances';

describe('sumBalancesByCurrency', () => {
  it('sums receivables separately from payables', () => {
    const entries = [
      buildLedgerEntry(BEA, { netCents: 600 }),
      buildLedgerEntry(CAL, { netCents: -250 }),
    ];
    expect(sumBalancesByCurrency(entries, 'USD')).toEqual([
      { currency: 'USD', receivableCents: 600, payableCents: 250 },
    ]);
  });

  it('gives each currency its own total, the default currency first', () => {
    const balances = [
      { currency: 'CAD', netCents: -1000 },
      { currency: 'USD', netCents: 1000 },
    ];
    expect(sumBalancesByCurrency([buildLedgerEntry(BEA, { balances })], 'USD')).toEqual([
      { currency: 'USD', receivableCents: 1000, payableCents: 0 },
      { currency: 'CAD', receivableCents: 0, payableCents: 1000 },
    ]);
  });

  it('returns a zero total in the default currency when nothing is open', () => {
    expect(sumBalancesByCurrency([buildLedgerEntry(BEA)], 'EUR')).toEqual([
      { currency: 'EUR', receivableCents: 0, payableCents: 0 },
    ]);
  });
});

it('sorts open balances first, then by trip count', () => {
  const entries = [
    buildLedgerEntry(ACE, { tripCount: 1 }),
    buildLedgerEntry(BEA, { tripCount: 9 }),
    buildLedgerEntry(CAL, { netCents: -1 }),
  ];
  expect(sortLedgerEntries(entries).map(({ user }) => user)).toEqual([CAL, BEA, ACE]);
});
