import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { buildErrorResponse } from '@/test/fakeApi';
import { BEA } from '@/test/fixtures';
import {
  CLAIM_CODE,
  CLAIM_INVITE,
  FRIEND_CODE,
  FRIEND_INVITE,
  GROUP_INVITE,
  JOIN_CODE,
} from '@/test/inviteFixtures';
import { renderScreen } from '@/test/renderScreen';
import { AddFriendScreen } from './AddFriendScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const getCodeField = () => screen.getByLabelText('Group or friend’s code');

async function submitCode(text, reply) {
  const view = await renderScreen(AddFriendScreen, { replies: { 'POST /friends': reply } });
  await view.user.paste(getCodeField(), text);
  await view.user.press(screen.getByRole('button', { name: 'Add friend' }));
  return view;
}

test.each(['k7q m2y', 'K7Q-M2Y', 'https://api.example.com/invite/K7QM2Y'])(
  'sends %j as a code',
  async (text) => {
    const { api } = await submitCode(text, { user: BEA });
    expect(api.listRequests('POST /friends')[0].body).toEqual({ code: 'K7QM2Y' });
  },
);

test('announces the new friend', async () => {
  await submitCode('K7QM2Y', { user: BEA });
  expect(await screen.findByText('PLAYER 2 HAS JOINED')).toBeOnTheScreen();
  expect(screen.getByText('Bea')).toBeOnTheScreen();
});

test('rejects a character that codes never use, without a request', async () => {
  const { api } = await submitCode('K7QM20', { user: BEA });
  expect(await screen.findByText(/Codes never use I, O, 0 or 1/)).toBeOnTheScreen();
  expect(api.listRequests('POST /friends')).toEqual([]);
});

test.each([
  [/has that code/, buildErrorResponse(404, 'unknown_invite_code')],
  [/your own code/, buildErrorResponse(409, 'own_invite_code')],
  [/already friends/, buildErrorResponse(409, 'already_friends')],
  [/already has 200 friends/, buildErrorResponse(409, 'limit_reached')],
  [/needs a connection/, undefined],
])('shows %s', async (expectedMessage, reply) => {
  await submitCode('K7QM2Y', reply);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps a refused code in the field', async () => {
  await submitCode('K7QM2Y', buildErrorResponse(404, 'unknown_invite_code'));
  await screen.findByText(/has that code/);
  expect(getCodeField()).toHaveDisplayValue('K7QM2Y');
});

describe('the lookup', () => {
  const waitForLookup = () => act(() => jest.advanceTimersByTimeAsync(1000));
  const listLookedUpCodes = (api) =>
    api.listRequests('POST /invites/preview').map(({ body }) => body.code);

  function renderWithPreview(reply, otherReplies = {}) {
    const replies = { 'POST /invites/preview': reply, ...otherReplies };
    return renderScreen(AddFriendScreen, { replies });
  }

  test.each([
    [FRIEND_CODE, FRIEND_INVITE, 'Bea invites you', 'Add friend'],
    [JOIN_CODE, GROUP_INVITE, 'Bea invites you to', 'Join group'],
    [CLAIM_CODE, CLAIM_INVITE, 'Bea asks: are you Gran?', 'That’s me'],
  ])('shows whose link ends in %s', async (code, invite, expectedText, expectedButton) => {
    const { user } = await renderWithPreview(invite);
    await user.paste(getCodeField(), `https://api.example.com/invite/${code}`);
    await waitForLookup();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });

  test("skips the first six characters of a group's code, however slowly it is typed", async () => {
    const { user, api } = await renderWithPreview(GROUP_INVITE);
    for (const character of JOIN_CODE) {
      await user.type(getCodeField(), character);
      await waitForLookup();
    }
    expect(listLookedUpCodes(api)).toEqual([JOIN_CODE]);
  });

  test("names the owner of a typed friend's code on request", async () => {
    const { user } = await renderWithPreview(FRIEND_INVITE);
    await user.type(getCodeField(), FRIEND_CODE);
    await user.press(screen.getByRole('button', { name: 'Whose code is this?' }));
    expect(await screen.findByText('Bea invites you')).toBeOnTheScreen();
  });

  test('asks once about an unknown code, and says so beside the field', async () => {
    const { user, api, account } = await renderWithPreview(
      buildErrorResponse(404, 'unknown_invite_code'),
    );
    await user.paste(getCodeField(), JOIN_CODE);
    await waitForLookup();
    await act(() => account.engine.requestSync());
    await waitForLookup();
    expect(screen.getByText(/No group has that code/)).toBeOnTheScreen();
    expect(listLookedUpCodes(api)).toEqual([JOIN_CODE]);
  });

  test('is repeated on request after a lost connection', async () => {
    const { user, api } = await renderWithPreview(undefined);
    await user.paste(getCodeField(), JOIN_CODE);
    await waitForLookup();
    api.replies['POST /invites/preview'] = GROUP_INVITE;
    await user.press(screen.getByRole('button', { name: 'Check code' }));
    expect(await screen.findByText('Alps')).toBeOnTheScreen();
  });

  test('is dropped when the code changes', async () => {
    const { user } = await renderWithPreview(GROUP_INVITE);
    await user.paste(getCodeField(), JOIN_CODE);
    await waitForLookup();
    await user.type(getCodeField(), '{Backspace}');
    expect(screen.queryByText('Alps')).toBeNull();
  });

  test('is not needed to add a friend', async () => {
    const { user } = await renderWithPreview(buildErrorResponse(501, 'unsupported_route'), {
      'POST /friends': { user: BEA },
    });
    await user.paste(getCodeField(), FRIEND_CODE);
    await waitForLookup();
    expect(screen.queryByText(/real PitSplit server/)).toBeNull();
    await user.press(screen.getByRole('button', { name: 'Add friend' }));
    expect(await screen.findByText('PLAYER 2 HAS JOINED')).toBeOnTheScreen();
  });
});

test('copies the bare code', async () => {
  const { user } = await renderScreen(AddFriendScreen);
  await user.press(await screen.findByRole('button', { name: 'Copy invite code' }));
  expect(setStringAsync).toHaveBeenCalledWith('K7QM2X');
});

test('shares the code with its link', async () => {
  const { user, adapters } = await renderScreen(AddFriendScreen);
  await user.press(await screen.findByRole('button', { name: 'Share invite code' }));
  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/\nhttps?:\/\/.+\/invite\/K7QM2X$/),
  );
});

test('reports a share sheet that fails to open', async () => {
  const { user, adapters } = await renderScreen(AddFriendScreen);
  adapters.sharing.shareText.mockRejectedValue(new Error('No activity'));
  await user.press(await screen.findByRole('button', { name: 'Share invite code' }));
  expect(await screen.findByText(/Couldn’t open the share sheet/)).toBeOnTheScreen();
});
