import type { CurrencyCode } from '@pitsplit/shared';
import { z } from 'zod';
import * as api from '@/lib/api/generated';
import { joinNames } from '@/lib/trips/describeTrip';
import { buildMember } from '../projection/GroupDraft';
import { overlayWrites, type Projected } from '../projection/overlayWrites';
import type { TrackedWrite } from '../projection/trackWrites';
import { groupSchema, type StoredGroup } from '../records';
import { buildNavigationFix, createKindGuard, type Resource, type WriteContext } from './resource';

export const groupOperationSchema = z.object({
  kind: z.literal('group.create'),
  payload: z.object({ entity: groupSchema }),
});

const KINDS = { 'group.create': { action: 'create', label: 'New group' } } as const;

const isGroupWrite = createKindGuard(KINDS);

function listInvitedMembers({ members, ownerId }: StoredGroup) {
  return members.filter(({ user }) => user.id !== ownerId);
}

export const groupResource: Resource<z.output<typeof groupOperationSchema>> = {
  kinds: KINDS,
  changedResource: 'ledger',
  icon: 'account-group',

  sendWrite(request, { payload: { entity } }) {
    const { id, name, currency, fuelSource } = entity;
    const memberIds = listInvitedMembers(entity).map(({ user }) => user.id);
    return api.createGroup({ ...request, body: { id, name, currency, fuelSource, memberIds } });
  },

  describeWrite: ({ payload }) => ({ subject: payload.entity.name }),

  findResolution({ kind, payload: { entity } }, { code, entries = [] }) {
    const invitedMembers = listInvitedMembers(entity);
    if (invitedMembers.length === 0) return { fixes: [buildNavigationFix('/')] };

    const nonFriends = invitedMembers.filter(({ user }) =>
      entries.every((entry) => entry.user.id !== user.id || !entry.isFriend),
    );
    // The ledger does not show who is at their limit of groups.
    const isKnownCause = code === 'participant_not_friend' && nonFriends.length > 0;
    const omittedMembers = isKnownCause ? nonFriends : invitedMembers;
    const names = joinNames(omittedMembers.map(({ user }) => user.displayName));
    const members = entity.members.filter((member) => !omittedMembers.includes(member));
    const operation = { kind, payload: { entity: { ...entity, members } } };
    return {
      advice: `You can create the group without ${names}, and share its code instead.`,
      fixes: [{ kind: 'resubmit', label: 'Create without them', operation }],
    };
  },

  replaceStoppedWrite: (operation) => operation,

  projectLedger(draft, { payload: { entity } }) {
    draft.getPendingGroup(entity.id);
  },
};

/** The user's groups and the queued ones. The entries that are queued are not counted yet. */
export function projectGroups(
  groups: readonly StoredGroup[],
  writes: readonly TrackedWrite[],
): Projected<StoredGroup>[] {
  return overlayWrites(groups, writes.filter(isGroupWrite), (current) => current);
}

interface NewGroup {
  name: string;
  currency: CurrencyCode;
  fuelSource: StoredGroup['fuelSource'];
  self: api.UserSummary;
  friends: readonly api.UserSummary[];
}

export async function createGroup(
  context: WriteContext,
  { name, currency, fuelSource, self, friends }: NewGroup,
): Promise<StoredGroup> {
  const entity: StoredGroup = {
    id: context.createUuid(),
    name,
    currency,
    fuelSource,
    joinCode: null,
    ownerId: context.userId,
    isArchived: false,
    createdAt: new Date(context.getNowMs()).toISOString(),
    changeSequence: 0,
    totalCents: 0,
    tripCount: 0,
    totalKm: 0,
    firstEntryAt: null,
    lastEntryAt: null,
    netCents: 0,
    members: [self, ...friends].map((user) => buildMember({ ...user, kind: 'account' })),
  };
  await context.submitWrite({ kind: 'group.create', payload: { entity } });
  return entity;
}
