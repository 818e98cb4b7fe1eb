import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse, FakeResponse } from '@/test/fakeApi';
import { ACE, BEA, buildGroup, buildGroupMember, GROUP_ID } from '@/test/fixtures';
import { buildGroupWithNets, GUS, renderGroup } from '@/test/renderGroup';

const GROUP_PATH = `/groups/${GROUP_ID}`;
const SETTLED_GROUP = buildGroupWithNets([0, 0, 0]);
const DETAIL = { ...SETTLED_GROUP, suggestedPayments: [], drivers: [], rates: [] };

async function openMenu(group, replies) {
  const result = await renderGroup(group, { replies });
  await result.pressButtons('Group menu');
  return result;
}

it('explains that leaving and archiving need a net of zero', async () => {
  await openMenu(buildGroupWithNets([-500, 500]));
  expect(screen.getAllByText('Settle up first: you still owe $5.00.')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /Leave group/ })).toBeNull();
});

it('names the owner to a member who cannot rename the group', async () => {
  await openMenu({ ...SETTLED_GROUP, ownerId: BEA.id });
  expect(screen.getByText('Only the group’s owner, Bea, can do this.')).toBeOnTheScreen();
});

it('says which actions need a connection', async () => {
  const { api, account } = await openMenu(SETTLED_GROUP);
  api.isOffline = true;
  await act(() => account.engine.requestSync());
  expect(await screen.findAllByText('This needs a connection.')).toHaveLength(4);
});

it('sends only the name once the group has entries', async () => {
  const { api, pressButtons, enterText } = await openMenu(SETTLED_GROUP, {
    [`PATCH ${GROUP_PATH}`]: DETAIL,
  });
  await pressButtons(/Rename group/);
  await enterText('Group name', 'Dolomites');
  await pressButtons('Save');
  expect(api.listRequests(`PATCH ${GROUP_PATH}`).map(({ body }) => body)).toEqual([
    { name: 'Dolomites' },
  ]);
});

it('keeps the form when the server refuses a change of kind', async () => {
  const replies = { [`PATCH ${GROUP_PATH}`]: buildErrorResponse(409, 'group_has_entries') };
  const { user, pressButtons } = await openMenu(buildGroup(), replies);
  await pressButtons(/Edit group/);
  await user.press(screen.getByRole('radio', { name: 'Carpool' }));
  await pressButtons('Save');
  expect(await screen.findByText(/can’t change once the group has an entry/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Carpool' })).toBeChecked();
});

it('archives a settled group', async () => {
  const { pressButtons } = await openMenu(SETTLED_GROUP, {
    [`POST ${GROUP_PATH}/archive`]: DETAIL,
  });
  await pressButtons(/Archive/);
  expect(await screen.findByText('Alps is archived.')).toBeOnTheScreen();
});

it('replaces the code after a confirmation', async () => {
  const { pressButtons } = await openMenu(SETTLED_GROUP, {
    [`POST ${GROUP_PATH}/join-code`]: DETAIL,
  });
  await pressButtons(/Invite with a code/, /Replace the code/, 'Replace it');
  expect(await screen.findByText('The group has a new code.')).toBeOnTheScreen();
});

it('returns to Ledger after leaving', async () => {
  const replies = { [`DELETE ${GROUP_PATH}/members/${ACE.id}`]: new FakeResponse(204) };
  const { pressButtons } = await openMenu(SETTLED_GROUP, replies);
  await pressButtons(/Leave group/);
  fireEvent(screen.getByRole('button', { name: 'Hold to leave' }), 'longPress');
  expect(await screen.findByText('You left Alps.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/');
});

it('warns the last account that leaving erases the group', async () => {
  const { pressButtons } = await openMenu(
    buildGroup({ members: [ACE, GUS].map((user) => buildGroupMember(user)) }),
  );
  await pressButtons(/Leave group/);
  expect(screen.getByText(/Alps is erased/)).toBeOnTheScreen();
});
