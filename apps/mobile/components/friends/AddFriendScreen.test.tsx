import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { buildErrorResponse } from '@/test/fakeApi';
import { BEA } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { AddFriendScreen } from './AddFriendScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const getCodeField = () => screen.getByLabelText('Friend’s code');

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
  [/No player has that code/, buildErrorResponse(404, 'unknown_invite_code')],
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
  await screen.findByText(/No player has that code/);
  expect(getCodeField()).toHaveDisplayValue('K7QM2Y');
});

test('fills in the code of a link without sending it', async () => {
  const { api } = await renderScreen(AddFriendScreen, { url: '/?code=k7qm2y' });
  expect(getCodeField()).toHaveDisplayValue('K7QM2Y');
  expect(api.listRequests('POST /friends')).toEqual([]);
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
