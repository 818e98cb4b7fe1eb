import { screen } from '@testing-library/react-native';
import { FakeResponse } from '@/test/fakeApi';
import { BEA } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';

it('removes a user from the list by Unblock', async () => {
  const replies = { 'GET /blocks': { users: [BEA] } };
  const { api, user } = await renderScreen(BlockedUsersScreen, { replies });
  api.replies[`DELETE /blocks/${BEA.id}`] = () => {
    api.replies['GET /blocks'] = { users: [] };
    return new FakeResponse(204);
  };
  await user.press(await screen.findByRole('button', { name: 'Unblock Bea' }));
  await user.press(screen.getByRole('button', { name: 'Unblock' }));
  expect(await screen.findByText('No one blocked')).toBeOnTheScreen();
});

it('offers a retry when the list cannot be loaded', async () => {
  await renderScreen(BlockedUsersScreen, { replies: { 'GET /blocks': undefined } });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
