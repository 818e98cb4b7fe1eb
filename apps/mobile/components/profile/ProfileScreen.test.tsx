import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTrip } from '@/lib/sync/resources/trips';
import { FakeResponse } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildGroup,
  buildGroupMember,
  buildLedger,
  buildLedgerEntry,
  buildProfile,
  buildTripDraft,
} from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { ProfileScreen } from './ProfileScreen';

const EXPORT_REPLIES = { 'GET /export': new FakeResponse(200, 'Date,Player\r\n', 'text/csv') };

const queueTrip = (account) => createTrip(account, buildTripDraft());

async function renderProfile(options) {
  const view = await renderScreen(ProfileScreen, options);
  await screen.findByRole('button', { name: 'Change name' });
  const press = async (name, role = 'button') =>
    view.user.press(await screen.findByRole(role, { name }));
  return { ...view, press };
}

test('saves a new name', async () => {
  const { user, api, press } = await renderProfile({ replies: { 'PATCH /me': buildProfile() } });
  await press('Change name');
  await user.type(screen.getByLabelText('Player name'), ' 2');
  await press('Save name');
  expect(api.listRequests('PATCH /me')[0].body).toEqual({ displayName: 'Ace 2' });
});

test('shows the chosen distance unit', async () => {
  const { api, press } = await renderProfile();
  api.replies['GET /me'] = api.replies['PATCH /me'] = buildProfile({ distanceUnit: 'mi' });
  await press(/Distance/);
  await press(/Miles/, 'radio');
  expect(await screen.findByRole('button', { name: /Miles/ })).toBeOnTheScreen();
});

describe('a setting that could not be saved', () => {
  beforeEach(async () => {
    const { press } = await renderProfile();
    await press(/Distance/);
    await press(/Miles/, 'radio');
  });

  test('shows the cause', async () => {
    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('is reverted', async () => {
    await screen.findByText(/needs a connection/);
    expect(await screen.findByRole('button', { name: /Kilometres/ })).toBeOnTheScreen();
  });
});

test('replaces the invite code only after confirmation', async () => {
  const { api, press } = await renderProfile();
  await press('Replace invite code');
  expect(api.listRequests('POST /me/invite-code')).toEqual([]);

  api.replies['GET /me'] = api.replies['POST /me/invite-code'] = buildProfile({
    inviteCode: 'NEW234',
  });
  await press('Replace code');
  await waitFor(() => expect(screen.getByTestId('invite-code')).toHaveTextContent('NEW234'));
});

test('states that the old recovery code works until the new one is confirmed', async () => {
  const replies = { 'GET /me': buildProfile({ hasRecoveryCode: true }) };
  const { press } = await renderProfile({ replies });
  await press(/Recovery code/);
  expect(screen.getByText(/current code keeps working until you confirm/)).toBeOnTheScreen();
});

test('restores another account from its recovery code', async () => {
  const { user, session, press } = await renderProfile();
  await press(/Restore another account/);
  await user.paste(screen.getByLabelText('Recovery code'), 'ABCD-EFGH-JKLM-NPQR-STUV-WXYZ');
  await press('Restore account');
  expect(session.recoverAccount).toHaveBeenCalledWith('ABCDEFGHJKLMNPQRSTUVWXYZ');
});

test('warns before leaving an account that has no recovery code', async () => {
  const { press } = await renderProfile({
    replies: { 'GET /me': buildProfile({ hasRecoveryCode: false }) },
  });
  await press(/Restore another account/);
  expect(screen.getByText(/can’t come back to it/)).toBeOnTheScreen();
});

test('exports a file that starts with a byte order mark', async () => {
  const { adapters, press } = await renderProfile({ replies: EXPORT_REPLIES });
  await press(/Export CSV/);
  await waitFor(() => expect(adapters.sharing.shareTextFile).toHaveBeenCalled());
  expect(adapters.sharing.shareTextFile.mock.calls[0][0].content).toBe('\ufeffDate,Player\r\n');
});

test('reports that an export excludes unsent writes', async () => {
  const { press } = await renderProfile({ replies: EXPORT_REPLIES, prepareAccount: queueTrip });
  await press(/Export CSV/);
  expect(await screen.findByText(/leaves out 1\schange not sent yet/)).toBeOnTheScreen();
});

test('lists open balances before deleting the account', async () => {
  const replies = { 'GET /ledger': buildLedger([buildLedgerEntry(BEA, { netCents: -725 })]) };
  const { press } = await renderProfile({ replies });
  await press(/Delete account/);
  expect(await screen.findByText('$7.25')).toBeOnTheScreen();
  expect(screen.getByText('you owe')).toBeOnTheScreen();
});

test('lists an open net in a group before deleting the account', async () => {
  const group = buildGroup({ members: [buildGroupMember(ACE, { netCents: 1250 })] });
  const replies = { 'GET /ledger': buildLedger([], { groups: [group] }) };
  const { press } = await renderProfile({ replies });
  await press(/Delete account/);
  expect(await screen.findByText('$12.50')).toBeOnTheScreen();
  expect(screen.getByText('Alps')).toBeOnTheScreen();
});

test('warns about unsent writes before deleting the account', async () => {
  const { press } = await renderProfile({ prepareAccount: queueTrip });
  await press(/Delete account/);
  expect(screen.getByText(/1\schange not sent yet will be lost/)).toBeOnTheScreen();
});

test('does not delete the account on a tap', async () => {
  const { session, press } = await renderProfile();
  await press(/Delete account/);
  await press('Delete forever');
  expect(session.deleteAccount).not.toHaveBeenCalled();
});

test('deletes the account on a long press', async () => {
  const { session, press } = await renderProfile();
  await press(/Delete account/);
  fireEvent(screen.getByRole('button', { name: 'Delete forever' }), 'longPress');
  await screen.findByText('Your account is deleted.');
  expect(session.deleteAccount).toHaveBeenCalledTimes(1);
});
