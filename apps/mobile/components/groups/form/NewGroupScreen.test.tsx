import { screen } from '@testing-library/react-native';
import { ACE, BEA, buildLedger, buildLedgerEntry, CAL } from '@/test/fixtures';
import { buildGroupWithNets, GUS, renderGroup } from '@/test/renderGroup';
import { GroupScreen } from '../GroupScreen';
import { NewGroupScreen } from './NewGroupScreen';

const ENTRIES = [
  buildLedgerEntry(BEA),
  buildLedgerEntry(CAL, { isFriend: false, netCents: 100 }),
  buildLedgerEntry(GUS, { kind: 'guest', isFriend: false, isOwnGuest: true }),
];

async function renderForm() {
  const result = await renderGroup(buildGroupWithNets([0]), {
    Screen: NewGroupScreen,
    route: 'groups/new',
    url: '/groups/new',
    otherRoutes: { 'groups/[id]/index': GroupScreen },
    replies: { 'GET /ledger': buildLedger(ENTRIES) },
  });
  async function tickCandidate(name) {
    await result.user.press(await screen.findByRole('checkbox', { name }));
  }
  async function addGuest(name) {
    await result.pressButtons(/Add a guest/);
    await result.enterText('Guest’s name', name);
    await result.pressButtons('Add guest');
  }
  return { ...result, tickCandidate, addGuest };
}

it('queues a carpool with the ticked friend', async () => {
  const { user, enterText, tickCandidate, pressButtons, listPayloads } = await renderForm();
  await enterText('Group name', 'Office run');
  await user.press(screen.getByRole('radio', { name: 'Carpool' }));
  await tickCandidate('Bea');
  await pressButtons('Create group');
  expect(listPayloads('group.create')).toMatchObject([
    {
      entity: {
        name: 'Office run',
        fuelSource: 'distance',
        currency: 'USD',
        members: [{ user: ACE }, { user: BEA }],
      },
    },
  ]);
});

it('links an own guest to their group guest, and not a new one', async () => {
  const { enterText, tickCandidate, addGuest, pressButtons, listPayloads } = await renderForm();
  await enterText('Group name', 'Alps');
  await tickCandidate('Gus');
  await addGuest('Eli');
  await pressButtons('Create group');
  const [ownGuest, newGuest] = listPayloads('guest.create').map((payload) =>
    JSON.stringify(payload),
  );
  expect(ownGuest).toContain(GUS.id);
  expect(newGuest).not.toContain(GUS.id);
});

it('opens the new group without a connection', async () => {
  const { enterText, addGuest, pressButtons } = await renderForm();
  await enterText('Group name', 'Alps');
  await addGuest('Eli');
  await pressButtons('Create group');
  expect(await screen.findByText('The code appears once the group has synced.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('member-balance')).toHaveLength(2);
});

it('offers no one who is not a friend or an own guest', async () => {
  await renderForm();
  await screen.findByRole('checkbox', { name: 'Bea' });
  expect(screen.queryByRole('checkbox', { name: 'Cal' })).toBeNull();
});

it('refuses a second guest with the same name', async () => {
  const { addGuest } = await renderForm();
  await addGuest('gus');
  expect(await screen.findByText(/already a guest called gus/)).toBeOnTheScreen();
});

it.each([
  ['an empty name', ' '],
  ['a name past the limit', 'x'.repeat(33)],
])('refuses %s and keeps the selection', async (_case, name) => {
  const { enterText, tickCandidate, pressButtons, listPayloads } = await renderForm();
  await tickCandidate('Bea');
  await enterText('Group name', name);
  await pressButtons('Create group');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Bea' })).toBeChecked();
  expect(listPayloads('group.create')).toEqual([]);
});
