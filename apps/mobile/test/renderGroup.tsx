import { act, screen } from '@testing-library/react-native';
import { GroupScreen } from '@/components/groups/GroupScreen';
import {
  ACE,
  BEA,
  buildGroup,
  buildGroupMember,
  buildGroupReplies,
  buildLedger,
  CAL,
  GROUP_ID,
} from './fixtures';
import { listWrites } from './openTestAccount';
import { renderScreen } from './renderScreen';

export const GUS = {
  id: '00000000-0000-4000-8000-00000000000d',
  displayName: 'Gus',
  kind: 'guest',
};

/** A group with entries. `nets` are those of ACE, BEA, CAL and, if there is a fourth, GUS. */
export function buildGroupWithNets(nets, overrides = {}) {
  const users = [ACE, BEA, CAL, GUS];
  const members = nets.map((net, index) =>
    buildGroupMember(users[index], typeof net === 'number' ? { netCents: net } : net),
  );
  const entryAt = '2027-01-05T12:00:00+00:00';
  return buildGroup({ members, firstEntryAt: entryAt, lastEntryAt: entryAt, ...overrides });
}

/** Renders a screen of `group`, by default the group screen. `items` are its timeline. */
export async function renderGroup(
  group,
  { Screen = GroupScreen, items, entries, replies, ...options } = {},
) {
  const result = await renderScreen(Screen, {
    route: 'groups/[id]/index',
    url: `/groups/${GROUP_ID}`,
    replies: { ...buildGroupReplies(group, { items, entries }), ...replies },
    ...options,
  });

  async function pressButtons(...names) {
    for (const name of names) await result.user.press(await screen.findByRole('button', { name }));
  }
  async function openTimeline() {
    await result.user.press(await screen.findByRole('tab', { name: 'Timeline' }));
  }
  async function enterText(label, text) {
    await result.user.clear(screen.getByLabelText(label));
    await result.user.type(screen.getByLabelText(label), text);
  }
  async function syncGroups(groups, overrides = {}) {
    result.api.replies['GET /ledger'] = buildLedger(entries, { groups, ...overrides });
    await act(() => result.account.engine.requestSync());
    await act(() => jest.runOnlyPendingTimersAsync());
  }
  const listPayloads = (kind) =>
    listWrites(result.account)
      .filter((write) => write.kind === kind)
      .map(({ payload }) => payload);
  return { ...result, pressButtons, openTimeline, enterText, syncGroups, listPayloads };
}
