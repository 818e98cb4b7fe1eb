import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { buildErrorResponse } from '@/test/fakeApi';
import {
  BEA,
  buildGroup,
  buildGroupMember,
  buildKnownUser,
  buildLedger,
  buildLedgerEntry,
  buildProfile,
  buildSettlement,
  CAL,
  ACE,
  GROUP_ID,
} from '@/test/fixtures';
import { ACTIVITY_ROUTE, renderFriendLedger } from '@/test/renderFriendLedger';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const ADD_ROUTE = `POST /friends/${BEA.id}`;
const GUEST_WHO_OWES_CAL = {
  kind: 'guest',
  isFriend: false,
  isOwnGuest: true,
  guestBalances: [{ user: CAL, kind: 'account', balances: [{ currency: 'USD', netCents: -400 }] }],
};

it('copies how to pay the user', async () => {
  const { pressButtons } = await renderFriendLedger({ paymentDetails: 'IBAN LI21' });
  await pressButtons('Copy how to pay Bea');
  expect(setStringAsync).toHaveBeenCalledWith('IBAN LI21');
});

it('opens the settlement that the address names', async () => {
  const settlement = buildSettlement();
  const url = `/users/${BEA.id}?settlementId=${settlement.id}`;
  await renderFriendLedger({}, { url, page: { items: [{ type: 'settlement', settlement }] } });
  expect(await screen.findByRole('button', { name: 'Void payment' })).toBeOnTheScreen();
});

describe('a reminder', () => {
  it('tells a friend the amount and how to pay', async () => {
    const replies = { 'GET /me': buildProfile({ paymentDetails: 'IBAN LI21' }) };
    const { adapters, pressButtons } = await renderFriendLedger({ netCents: 1873 }, { replies });
    await pressButtons('More actions', /Share a reminder/);
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Hi Bea, you owe me \$18\.73 .*\nHow to pay me: IBAN LI21\n/),
    );
  });

  it('tells a guest of every creditor', async () => {
    const { adapters, pressButtons } = await renderFriendLedger({
      ...GUEST_WHO_OWES_CAL,
      netCents: 100,
    });
    await pressButtons('More actions', /Share a reminder/);
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('you owe me $1.00 and Cal $4.00'),
    );
  });

  it('is not offered for a user whom the viewer owes', async () => {
    const { pressButtons } = await renderFriendLedger({ netCents: -600 });
    await pressButtons('More actions');
    expect(screen.queryByText('Share a reminder')).toBeNull();
  });
});

describe('a guest who owes only someone else', () => {
  it('is not all square', async () => {
    await renderFriendLedger(GUEST_WHO_OWES_CAL);
    expect(await screen.findByTestId('balance-headline')).toHaveTextContent(/Square with you/);
  });

  it('cannot be removed', async () => {
    const { pressButtons } = await renderFriendLedger(GUEST_WHO_OWES_CAL);
    await pressButtons('More actions');
    expect(screen.queryByRole('button', { name: /Remove guest/ })).toBeNull();
  });

  it('lists their payment to that user', async () => {
    const users = [ACE, BEA, CAL].map(buildKnownUser);
    const settlement = buildSettlement({ toUser: CAL.id, createdBy: CAL.id, users });
    await renderFriendLedger(GUEST_WHO_OWES_CAL, {
      page: { items: [{ type: 'settlement', settlement }] },
    });
    expect(await screen.findByTestId('settlement-row')).toHaveTextContent(
      /Bea paid Cal.*marked by Cal\$6\.00/,
    );
  });
});

describe('a fellow member with no balance', () => {
  const members = [buildGroupMember(ACE), buildGroupMember(BEA, { paymentDetails: 'Cash' })];
  const groups = [buildGroup({ members })];
  const renderMember = (replies = {}) =>
    renderFriendLedger({}, { replies: { 'GET /ledger': buildLedger([], { groups }), ...replies } });

  it('opens without their history', async () => {
    await renderMember({ [ACTIVITY_ROUTE]: undefined });
    expect(await screen.findByText('Cash')).toBeOnTheScreen();
  });

  it('links to the shared group', async () => {
    const { pressButtons } = await renderMember();
    await pressButtons(/Alps/);
    expect(screen).toHavePathname(`/groups/${GROUP_ID}`);
  });

  it('can be added as a friend', async () => {
    const { api, pressButtons } = await renderMember({ [ADD_ROUTE]: { user: BEA } });
    await screen.findByText('Not a friend');
    api.replies['GET /ledger'] = buildLedger([buildLedgerEntry(BEA)], { groups });
    await pressButtons('Add as a friend');
    await waitFor(() => expect(screen.queryByText('Not a friend')).toBeNull());
    expect(api.listRequests(ADD_ROUTE)).toHaveLength(1);
  });

  it('shows why they could not be added', async () => {
    const { pressButtons } = await renderMember({
      [ADD_ROUTE]: buildErrorResponse(404, 'not_found'),
    });
    await pressButtons('Add as a friend');
    expect(await screen.findByText('Bea can’t be added from here.')).toBeOnTheScreen();
  });
});

it.each([
  ['a friend', {}],
  ['a blocked user', { isFriend: false, isBlocked: true }],
  ['a deleted account', { isFriend: false, kind: 'deleted' }],
])('does not offer to add %s as a friend', async (_title, overrides) => {
  await renderFriendLedger(overrides);
  await screen.findByTestId('balance-headline');
  expect(screen.queryByRole('button', { name: 'Add as a friend' })).toBeNull();
});
