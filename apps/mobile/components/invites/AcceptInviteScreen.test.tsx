import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '@/test/fakeApi';
import { BEA, buildGroup, buildLedger, buildLedgerEntry, GROUP_ID } from '@/test/fixtures';
import {
  CLAIM_CODE,
  CLAIM_INVITE,
  FRIEND_CODE,
  FRIEND_INVITE,
  GRAN,
  GROUP_INVITE,
  JOIN_CODE,
} from '@/test/inviteFixtures';
import { renderScreen } from '@/test/renderScreen';
import { AcceptInviteScreen } from './AcceptInviteScreen';

const GROUP_DETAIL = { ...buildGroup(), suggestedPayments: [], drivers: [], rates: [] };

async function openInvite(code, previewReply, replies = {}) {
  const view = await renderScreen(AcceptInviteScreen, {
    route: 'accept-invite',
    url: `/accept-invite?code=${code}`,
    replies: { 'POST /invites/preview': previewReply, ...replies },
  });
  const press = async (name, role = 'button') =>
    view.user.press(await screen.findByRole(role, { name }));
  const listBodies = (route) => view.api.listRequests(route).map(({ body }) => body);
  return { ...view, press, listBodies };
}

const waitForPathname = (pathname) => waitFor(() => expect(screen).toHavePathname(pathname));

describe("a friend's invite", () => {
  test('names the inviter, and waits for a tap', async () => {
    const { listBodies } = await openInvite(FRIEND_CODE.toLowerCase(), FRIEND_INVITE);
    expect(await screen.findByText('Bea invites you')).toBeOnTheScreen();
    expect(listBodies('POST /friends')).toEqual([]);
  });

  test('adds the friend', async () => {
    const { press } = await openInvite(FRIEND_CODE, FRIEND_INVITE, {
      'POST /friends': { user: BEA },
    });
    await press('Add friend');
    expect(await screen.findByText('PLAYER 2 HAS JOINED')).toBeOnTheScreen();
  });

  test("opens an existing friend's ledger", async () => {
    const { press } = await openInvite(FRIEND_CODE, { ...FRIEND_INVITE, isFriend: true });
    await press('See balance');
    await waitForPathname(`/users/${BEA.id}`);
  });
});

describe("a group's invite", () => {
  const INVITE_WITH_GUEST = { ...GROUP_INVITE, guests: [{ user: GRAN, netCents: -1250 }] };
  const JOIN_REPLIES = { 'POST /groups/join': GROUP_DETAIL };

  test('joins with one tap, and opens the group', async () => {
    const { press, listBodies } = await openInvite(JOIN_CODE, GROUP_INVITE, JOIN_REPLIES);
    await press('Join group');
    await waitForPathname(`/groups/${GROUP_ID}`);
    expect(listBodies('POST /groups/join')).toEqual([{ code: JOIN_CODE, guestId: null }]);
  });

  test("asks about the group's guests first, with their nets", async () => {
    const { press, listBodies } = await openInvite(JOIN_CODE, INVITE_WITH_GUEST, JOIN_REPLIES);
    await press('Join group');
    expect(await screen.findByRole('radio', { name: /Gran/, checked: false })).toHaveTextContent(
      /\$12\.50owes/,
    );
    expect(listBodies('POST /groups/join')).toEqual([]);
  });

  test('joins as the chosen guest', async () => {
    const { press, listBodies } = await openInvite(JOIN_CODE, INVITE_WITH_GUEST, JOIN_REPLIES);
    await press('Join group');
    await press(/Gran/, 'radio');
    await press('That’s me');
    await waitForPathname(`/groups/${GROUP_ID}`);
    expect(listBodies('POST /groups/join')).toEqual([{ code: JOIN_CODE, guestId: GRAN.id }]);
  });

  test('shows a refusal', async () => {
    const { press } = await openInvite(JOIN_CODE, GROUP_INVITE, {
      'POST /groups/join': buildErrorResponse(409, 'group_full'),
    });
    await press('Join group');
    expect(await screen.findByText(/That group is full/)).toBeOnTheScreen();
  });
});

describe('a claim invite', () => {
  test('shows each balance and their total before the claim', async () => {
    const { listBodies } = await openInvite(CLAIM_CODE, CLAIM_INVITE);
    expect(await screen.findByText('You would owe')).toBeOnTheScreen();
    for (const amount of ['$5.00', '$4.00', '$1.50', '$0.50']) {
      expect(screen.getByText(amount)).toBeOnTheScreen();
    }
    expect(listBodies('POST /guests/claim')).toEqual([]);
  });

  test("says that the user's own balance with the guest cancels out", async () => {
    const entries = [buildLedgerEntry(GRAN, { kind: 'guest', netCents: 300 })];
    await openInvite(CLAIM_CODE, CLAIM_INVITE, { 'GET /ledger': buildLedger(entries) });
    expect(await screen.findByText(/balance with Gran cancels out/)).toBeOnTheScreen();
  });

  test.each([
    [null, '/'],
    [GROUP_ID, `/groups/${GROUP_ID}`],
  ])('with the groupId %s opens %s', async (groupId, expectedPathname) => {
    const { press } = await openInvite(CLAIM_CODE, CLAIM_INVITE, {
      'POST /guests/claim': { guest: GRAN, groupId },
    });
    await press('That’s me');
    await waitForPathname(expectedPathname);
  });

  test('says that it has been used', async () => {
    await openInvite(CLAIM_CODE, buildErrorResponse(404, 'unknown_invite_code'));
    expect(await screen.findByText(/has been used or replaced/)).toBeOnTheScreen();
  });
});

test('a lookup without a connection can be retried', async () => {
  const { press, api } = await openInvite(FRIEND_CODE, undefined);
  await screen.findByText(/needs a connection/);
  api.replies['POST /invites/preview'] = FRIEND_INVITE;
  await press('Try again');
  expect(await screen.findByText('Bea invites you')).toBeOnTheScreen();
});

test('a malformed code is not looked up', async () => {
  const { listBodies } = await openInvite('K7Q', FRIEND_INVITE);
  expect(screen.getByText(/Part of this link is missing/)).toBeOnTheScreen();
  expect(listBodies('POST /invites/preview')).toEqual([]);
});
