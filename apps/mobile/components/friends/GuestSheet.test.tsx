import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pitsplit/shared';
import { screen } from '@testing-library/react-native';
import {
  ACE,
  BEA,
  buildGroup,
  buildGroupMember,
  buildLedger,
  buildLedgerEntry,
  GROUP_ID,
} from '@/test/fixtures';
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

describe('in a group', () => {
  function renderGroupSheet(guestNames) {
    const guests = guestNames.map((displayName) => ({
      id: randomUUID(),
      displayName,
      kind: 'guest',
    }));
    const members = [ACE, ...guests].map((member) => buildGroupMember(member));
    const ownGuest = buildLedgerEntry(BEA, { kind: 'guest', isOwnGuest: true });
    const ledger = buildLedger([ownGuest], { groups: [buildGroup({ members })] });
    return renderSheet({ groupId: GROUP_ID }, { replies: { 'GET /ledger': ledger } });
  }

  test("queues a guest of the group, whatever the user's own guests are called", async () => {
    const { user, account } = await renderGroupSheet([]);
    await user.type(screen.getByLabelText('Guest’s name'), 'Bea');
    await user.press(screen.getByRole('button', { name: 'Add guest' }));
    expect(listWrites(account)).toMatchObject([{ payload: { groupId: GROUP_ID } }]);
  });

  test("refuses the name of one of the group's guests", async () => {
    const { user } = await renderGroupSheet(['Gran']);
    await user.type(screen.getByLabelText('Guest’s name'), 'gran');
    await user.press(screen.getByRole('button', { name: 'Add guest' }));
    expect(await screen.findByText(/Gran is already a guest here/)).toBeOnTheScreen();
  });

  test('explains that the group is full', async () => {
    await renderGroupSheet(Array(LIMITS.groupMembers - 1).fill('Guest'));
    expect(await screen.findByText(/This group has 30 people/)).toBeOnTheScreen();
  });
});
