import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pitsplit/shared';
import { screen } from '@testing-library/react-native';
import { BEA, buildLedger, buildLedgerEntry } from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import { renderScreen } from '@/test/renderScreen';
import { GuestSheet } from './GuestSheet';

function renderSheet(props, options) {
  return renderScreen(() => <GuestSheet visible onClose={jest.fn()} {...props} />, options);
}

test('queues a new guest without a connection', async () => {
  const onSaved = jest.fn();
  const { user, api, account } = await renderSheet({ onSaved });
  api.isOffline = true;
  await user.type(screen.getByLabelText('Guest’s name'), 'Gran');
  await user.press(screen.getByRole('button', { name: 'Add guest' }));

  expect(onSaved).toHaveBeenCalledWith({ id: expect.any(String), displayName: 'Gran' });
  expect(listWrites(account)).toMatchObject([{ kind: 'guest.create' }]);
});

test('renames a guest, starting from the current name', async () => {
  const { user, account } = await renderSheet({ guest: BEA });
  await user.type(screen.getByLabelText('Guest’s name'), 'trix');
  await user.press(screen.getByRole('button', { name: 'Save name' }));

  expect(listWrites(account)).toMatchObject([
    { kind: 'guest.rename', payload: { entity: { id: BEA.id, displayName: 'Beatrix' } } },
  ]);
});

test('refuses the name of an existing guest', async () => {
  const entries = [buildLedgerEntry(BEA, { kind: 'guest', isOwnGuest: true })];
  const { user, account } = await renderSheet(
    {},
    { replies: { 'GET /ledger': buildLedger(entries) } },
  );
  await user.type(screen.getByLabelText('Guest’s name'), 'bea');
  await user.press(screen.getByRole('button', { name: 'Add guest' }));

  expect(await screen.findByText(/Bea is already your guest/)).toBeOnTheScreen();
  expect(listWrites(account)).toEqual([]);
});

test('explains the limit in place of the form', async () => {
  const entries = Array.from({ length: LIMITS.guests }, () =>
    buildLedgerEntry(
      { id: randomUUID(), displayName: 'Guest' },
      { kind: 'guest', isOwnGuest: true },
    ),
  );
  await renderSheet({}, { replies: { 'GET /ledger': buildLedger(entries) } });
  expect(await screen.findByText(/You have 100 guests/)).toBeOnTheScreen();
});
