import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccountSection } from '@/components/profile/AccountSection';
import { buildErrorResponse } from '@/test/fakeApi';
import { buildProfile } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';

const CODE = 'ABCD-EFGH-JKLM-NPQR-STUV-WXYZ';
const CONFIRM_ROUTE = 'POST /me/recovery-code/confirm';

const finishTransitions = () => act(() => jest.advanceTimersByTimeAsync(500));

async function requestCode(reply = { recoveryCode: CODE }) {
  const replies = { 'POST /me/recovery-code/pending': reply };
  const { user, api } = await renderScreen(AccountSection, { replies });
  async function pressButton(name) {
    await user.press(await screen.findByRole('button', { name }));
    await finishTransitions();
  }
  await screen.findByText('Not set');
  await pressButton(/Recovery code/);
  await pressButton('Create code');
  return { api, pressButton };
}

test('a lost reply to the request for a code shows an error', async () => {
  await requestCode(() => undefined);
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('a press on the backdrop leaves the code on screen', async () => {
  await requestCode();
  fireEvent.press(screen.getByTestId('overlay-backdrop', { includeHiddenElements: true }));
  await finishTransitions();
  expect(screen.getByTestId('recovery-code')).toBeOnTheScreen();
});

test('closing the sheet sends no confirmation', async () => {
  const { api, pressButton } = await requestCode();
  await pressButton('Close');
  expect(api.listRequests(CONFIRM_ROUTE)).toEqual([]);
});

test('a confirmation changes the row to Created', async () => {
  const { api, pressButton } = await requestCode();
  api.replies[CONFIRM_ROUTE] = buildProfile({ hasRecoveryCode: true });
  await pressButton('I’ve saved it');
  expect(screen.getByText('Created')).toBeOnTheScreen();
});

test('a confirmation whose reply is lost can be repeated with the same code', async () => {
  const { api, pressButton } = await requestCode();
  await pressButton('I’ve saved it');
  await pressButton('I’ve saved it');
  const bodies = api.listRequests(CONFIRM_ROUTE).map(({ body }) => body);
  expect(bodies).toEqual([{ recoveryCode: CODE }, { recoveryCode: CODE }]);
});

test('a code that a newer one replaced is reported as invalid', async () => {
  const { api, pressButton } = await requestCode();
  api.replies[CONFIRM_ROUTE] = buildErrorResponse(404, 'unknown_recovery_code');
  await pressButton('I’ve saved it');
  expect(screen.getByText(/A newer code has replaced this one/)).toBeOnTheScreen();
});
