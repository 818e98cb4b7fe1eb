import { screen } from '@testing-library/react-native';
import { BEA, buildGroup, buildStoredExpense, CAL } from '@/test/fixtures';
import { renderGroup } from '@/test/renderGroup';

it.each([
  [{ payerId: BEA.id }, /Toll.*Bea paid · 3.ways.*\$9\.00.*you.\$3\.00/],
  [{ kind: 'fuel', splitMode: 'distance' }, /Fill-up.*You paid · by.distance/],
  [{ shares: [{ userId: CAL.id, weight: 1 }] }, /You paid · for Cal.*not your cost/],
  [{ amountCents: -900, title: 'Deposit' }, /Deposit.*You got back.*-\$9\.00/],
  [{ currency: 'CHF', convertedTotalCents: 960 }, /You paid CHF.9\.00.*\$9\.60.*you.\$3\.20/],
  [{ status: 'deleted' }, /DELETED.*not counted/],
])('describes %j', async (overrides, expectedText) => {
  const items = [{ type: 'expense', expense: buildStoredExpense(overrides) }];
  const group = buildGroup({ firstEntryAt: items[0].expense.spentAt });
  const { openTimeline } = await renderGroup(group, { items });
  await openTimeline();
  expect(await screen.findByTestId('expense-row')).toHaveTextContent(expectedText);
});
