import { z } from 'zod';
import * as api from '@/lib/api/generated';
import { userSummarySchema } from '../records';
import { buildNavigationFix, type Resource, type WriteContext } from './resource';

export const guestOperationSchema = z.object({
  kind: z.enum(['guest.create', 'guest.rename']),
  payload: z.object({
    entity: userSummarySchema,
    requireUniqueName: z.boolean().optional(),
    /** Set for a guest who belongs to a group. */
    groupId: z.string().optional(),
    /** The user's own guest whom this group guest stands for. */
    sourceGuestId: z.string().optional(),
  }),
});

export const guestResource: Resource<z.output<typeof guestOperationSchema>> = {
  kinds: {
    'guest.create': { action: 'create', label: 'New guest' },
    'guest.rename': { action: 'update', label: 'Guest renamed' },
  },
  changedResource: 'ledger',
  icon: 'account-outline',

  sendWrite(request, { kind, payload: { entity, ...options } }) {
    const { id, displayName } = entity;
    return kind === 'guest.create'
      ? api.createGuest({ ...request, body: { id, displayName, ...options } })
      : api.renameGuest({ ...request, path: { id }, body: { displayName } });
  },

  describeWrite: ({ payload }) => ({ subject: payload.entity.displayName }),

  findResolution({ kind, payload: { entity: guest, groupId } }, { code }) {
    if (code === 'not_found' && kind === 'guest.create') return {};
    if (code === 'not_found') return { reason: 'This guest was removed or claimed.' };
    if (code === 'limit_reached' || code === 'group_full') {
      return { fixes: [buildNavigationFix(groupId ? `/groups/${groupId}` : '/')] };
    }
    return { fixes: [{ kind: 'renameGuest', label: 'Fix', guest }] };
  },

  getGroupId: ({ payload }) => payload.groupId ?? null,

  listGuestIds: ({ payload }) => [payload.entity.id],

  listReferencedIds: ({ payload }) => [payload.sourceGuestId ?? null],

  replaceStoppedWrite: ({ payload: { entity } }, stopped) => ({
    kind: stopped.kind,
    payload: { ...stopped.payload, entity },
  }),

  projectLedger(draft, { kind, payload: { entity: user, groupId, sourceGuestId = null } }) {
    if (draft.claims.some(({ guestId }) => guestId === user.id)) return;
    const guest = { ...user, kind: 'guest' as const };
    if (groupId === undefined) {
      Object.assign(draft.getPendingEntry(guest), { user, isOwnGuest: true });
      return;
    }
    const member = draft.getPendingGroup(groupId)?.getMember(user.id, [guest]);
    const membership = kind === 'guest.create' && { isFormer: false, sourceGuestId };
    if (member) Object.assign(member, { user }, membership);
  },
};

/** Without `groupId`, the guest belongs to the user. */
export async function createGuest(
  context: WriteContext,
  displayName: string,
  { groupId, sourceGuestId }: { groupId?: string; sourceGuestId?: string } = {},
): Promise<api.UserSummary> {
  const entity = { id: context.createUuid(), displayName };
  const payload = { entity, requireUniqueName: true, groupId, sourceGuestId };
  await context.submitWrite({ kind: 'guest.create', payload });
  return entity;
}

export function renameGuest(
  context: WriteContext,
  id: string,
  displayName: string,
  groupId?: string,
): Promise<void> {
  const payload = { entity: { id, displayName }, groupId };
  return context.submitWrite({ kind: 'guest.rename', payload });
}
