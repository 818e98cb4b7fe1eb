import { screen } from '@testing-library/react-native';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useLedger } from '@/lib/queries/ledger';
import {
  BEA,
  buildKnownUser,
  buildLedger,
  buildLedgerEntry,
  buildSettlement,
} from '@/test/fixtures';
import { GRAN } from '@/test/inviteFixtures';
import { listWrites } from '@/test/openTestAccount';
import { renderScreen } from '@/test/renderScreen';
import { GuestBalances } from './GuestBalances';

function GuestScreen() {
  const entry = useLedger().ledger?.entries.find(({ isOwnGuest }) => isOwnGuest);
  const format = useLedgerFormat();
  return entry ? <GuestBalances entry={entry} format={format} /> : null;
}

/** Opens the sheet for Gran's balance with Bea in euros, beside which they have one in dollars. */
async function openSheet(netCents, recentSettlements = []) {
  const balances = [
    { currency: 'EUR', netCents },
    { currency: 'USD', netCents: -100 },
  ];
  const guestBalances = [{ user: BEA, kind: 'account', balances }];
  const entry = buildLedgerEntry(GRAN, { kind: 'guest', isOwnGuest: true, guestBalances });
  const view = await renderScreen(GuestScreen, {
    replies: { 'GET /ledger': buildLedger([entry], { recentSettlements }) },
  });
  const press = async (name) => view.user.press(await screen.findByRole('button', { name }));
  await press(/€/);
  const listPayments = () => listWrites(view.account).map(({ payload }) => payload.entity);
  return { ...view, press, listPayments };
}

test.each([
  [-400, GRAN, BEA],
  [400, BEA, GRAN],
])('a balance of %i is paid by its debtor', async (netCents, expectedPayer, expectedPayee) => {
  const { press, listPayments } = await openSheet(netCents);
  await press(/^Mark paid$/);
  expect(listPayments()).toMatchObject([
    { fromUser: expectedPayer.id, toUser: expectedPayee.id, amountCents: 400, currency: 'EUR' },
  ]);
});

test('a part payment leaves the rest on the list', async () => {
  const { user, press } = await openSheet(-400);
  await user.clear(screen.getByLabelText('Amount paid'));
  await user.type(screen.getByLabelText('Amount paid'), '1.50');
  await press(/^Mark paid$/);
  expect(await screen.findByRole('button', { name: /€2\.50/ })).toHaveTextContent(/Gran owes Bea/);
});

test('asks before it repeats a payment that the creditor has recorded', async () => {
  const settlement = buildSettlement({
    fromUser: GRAN.id,
    toUser: BEA.id,
    createdBy: BEA.id,
    amountCents: 400,
    currency: 'EUR',
    users: [BEA, { ...GRAN, kind: 'guest' }].map(buildKnownUser),
  });
  const { press, listPayments } = await openSheet(-400, [settlement]);
  await press(/^Mark paid$/);
  expect(await screen.findByText('A second payment?')).toBeOnTheScreen();
  expect(listPayments()).toEqual([]);
});
