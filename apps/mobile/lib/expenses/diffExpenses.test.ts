import { ACE, buildStoredExpense, CAL } from '@/test/fixtures';
import { diffExpenses } from './diffExpenses';

const FORMAT = { viewerId: ACE.id, getUserLabel: ({ displayName }) => displayName };

it('compares the shares after declines', () => {
  const [before, after] = [900, 1200].map((amountCents) =>
    buildStoredExpense({ amountCents, declinedUserIds: [CAL.id] }),
  );

  expect(diffExpenses(before, after, 'USD', FORMAT)).toEqual([
    { label: 'Amount', before: '$9.00', after: '$12.00' },
    { label: 'Your share', before: '$6.00', after: '$8.00' },
    { label: 'Bea’s share', before: '$3.00', after: '$4.00' },
  ]);
});
