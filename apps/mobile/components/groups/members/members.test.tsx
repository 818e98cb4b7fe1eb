import { screen } from '@testing-library/react-native';
import { buildErrorResponse, FakeResponse } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildGroup,
  buildGroupMember,
  buildLedgerEntry,
  buildStoredExpense,
  CAL,
  GROUP_ID,
} from '@/test/fixtures';
import { buildGroupWithNets, GUS, renderGroup } from '@/test/renderGroup';
import { MemberScreen } from './MemberScreen';
import { MembersScreen } from './MembersScreen';

const MEMBERS_PATH = `/groups/${GROUP_ID}/members`;

describe('adding people', () => {
  const GROUP = buildGroup({ members: [buildGroupMember(ACE)] });

  async function addBea(reply) {
    const result = await renderGroup(GROUP, {
      Screen: MembersScreen,
      route: 'groups/[id]/members/index',
      url: MEMBERS_PATH,
      entries: [buildLedgerEntry(BEA)],
      replies: { [`POST ${MEMBERS_PATH}`]: reply },
    });
    await result.pressButtons('Add people');
    await result.user.press(screen.getByRole('checkbox', { name: 'Bea' }));
    await result.pressButtons('Add 1 person');
    return result;
  }

  it('sends the ticked friend', async () => {
    const { api } = await addBea({ ...GROUP, suggestedPayments: [], drivers: [], rates: [] });
    expect(api.listRequests(`POST ${MEMBERS_PATH}`)).toMatchObject([{ body: { userId: BEA.id } }]);
  });

  it('keeps a refused friend ticked, with the cause', async () => {
    await addBea(buildErrorResponse(409, 'group_full'));
    expect(await screen.findByText(/Bea wasn’t added\. That group is full/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Bea' })).toBeChecked();
  });
});

describe('a member’s page', () => {
  function renderMember(user, group, options = {}) {
    const address = { route: 'groups/[id]/members/[userId]', url: `${MEMBERS_PATH}/${user.id}` };
    return renderGroup(group, { Screen: MemberScreen, ...address, ...options });
  }

  it('lists only the entries behind their net', async () => {
    const items = [
      buildStoredExpense({ title: 'Tunnel', payerId: BEA.id }),
      buildStoredExpense({ title: 'Bridge', shares: [{ userId: CAL.id, weight: 1 }] }),
    ].map((expense) => ({ type: 'expense', expense }));
    await renderMember(BEA, buildGroupWithNets([600, 600, -1200]), { items });
    expect(await screen.findByRole('button', { name: /Tunnel/ })).toHaveTextContent(
      /\+\$6\.00paid \$9\.00 share \$3\.00/,
    );
    expect(screen.queryByText('Bridge')).toBeNull();
  });

  it('explains that removal needs a net of zero', async () => {
    await renderMember(BEA, buildGroupWithNets([-500, 500]));
    expect(
      await screen.findByText('Settle up first: Bea still gets $5.00 back.'),
    ).toBeOnTheScreen();
  });

  it('lets the owner remove a settled member', async () => {
    const replies = { [`DELETE ${MEMBERS_PATH}/${BEA.id}`]: new FakeResponse(204) };
    const { pressButtons } = await renderMember(BEA, buildGroup(), { replies });
    await pressButtons(/Remove from group/, 'Remove');
    expect(await screen.findByText('Bea is out of the group.')).toBeOnTheScreen();
  });

  it('renames a guest', async () => {
    const { pressButtons, enterText } = await renderMember(GUS, buildGroupWithNets([0, 0, 0, 0]));
    await pressButtons(/Rename guest/);
    await enterText('Guest’s name', 'Gustav');
    await pressButtons('Save name');
    expect(await screen.findByRole('heading', { name: 'Gustav' })).toBeOnTheScreen();
  });

  it('says when the user is no longer a member', async () => {
    await renderMember(GUS, buildGroup());
    expect(await screen.findByText('No longer here')).toBeOnTheScreen();
  });
});
