import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useToastStore } from '@/components/ui/toast';
import { createTrip } from '@/lib/sync/resources/trips';
import { buildErrorResponse } from '@/test/fakeApi';
import { buildTripDraft } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { FailedWriteToast } from './FailedWriteToast';

async function submitRefusedTrip() {
  const replies = { 'POST /trips': buildErrorResponse(409, 'participant_not_friend') };
  const view = await renderScreen(FailedWriteToast, { replies });
  await act(() => createTrip(view.account, buildTripDraft()));
  return view;
}

test('names the cause when a write is refused', async () => {
  await submitRefusedTrip();
  expect(await screen.findByText(/wasn’t saved. Bea is no longer your friend/)).toBeOnTheScreen();
});

test('links to the sync screen', async () => {
  const { user } = await submitRefusedTrip();
  await user.press(await screen.findByRole('button', { name: 'Review' }));
  expect(screen).toHavePathname('/sync');
});

test('is dismissed when the sync screen opens', async () => {
  await submitRefusedTrip();
  await screen.findByText(/wasn’t saved/);
  await act(async () => router.push('/sync'));
  expect(useToastStore.getState().toast).toBeNull();
});
