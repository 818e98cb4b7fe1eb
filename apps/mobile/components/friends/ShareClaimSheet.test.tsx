import { screen } from '@testing-library/react-native';
import { CLAIM_CODE, GRAN } from '@/test/inviteFixtures';
import { renderScreen } from '@/test/renderScreen';
import { ShareClaimSheet } from './ShareClaimSheet';

const ROUTE = `POST /guests/${GRAN.id}/claim-code`;

function renderSheet(reply) {
  return renderScreen(() => <ShareClaimSheet visible guest={GRAN} onClose={jest.fn()} />, {
    replies: { [ROUTE]: reply },
  });
}

test('does not replace an earlier link by opening', async () => {
  const { api } = await renderSheet({ code: CLAIM_CODE });
  expect(api.listRequests(ROUTE)).toEqual([]);
});

test('shares the link that it creates', async () => {
  const { user, adapters } = await renderSheet({ code: CLAIM_CODE });
  await user.press(screen.getByRole('button', { name: 'Create link' }));
  await user.press(await screen.findByRole('button', { name: 'Share invite link' }));
  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`/invite/${CLAIM_CODE}`),
  );
});

test('says that a link needs a connection', async () => {
  const { user } = await renderSheet(undefined);
  await user.press(screen.getByRole('button', { name: 'Create link' }));
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
