import { z } from 'zod';
import * as api from '@/lib/api/generated';
import { userSummarySchema } from '../records';
import { buildNavigationFix, type Resource, type WriteContext } from './resource';

export const guestOperationSchema = z.object({
  kind: z.enum(['guest.create', 'guest.rename']),
  payload: z.object({ entity: userSummarySchema, requireUniqueName: z.boolean().optional() }),
});

export const guestResource: Resource<z.output<typeof guestOperationSchema>> = {
  kinds: {
    'guest.create': { action: 'create', label: 'New guest' },
    'guest.rename': { action: 'update', label: 'Guest renamed' },
  },
  changedResource: 'ledger',
  icon: 'account-outline',

  sendWrite(request, { kind, payload: { entity, requireUniqueName } }) {
    const { id, displayName } = entity;
    return kind === 'guest.create'
      ? api.createGuest({ ...request, body: { id, displayName, requireUniqueName } })
      : api.renameGuest({ ...request, path: { id }, body: { displayName } });
  },

  describeWrite: ({ payload }) => ({ subject: payload.entity.displayName }),

  findResolution({ payload: { entity: guest } }, { code }) {
    if (code === 'not_found') return { reason: 'This guest was removed on another phone.' };
    if (code === 'limit_reached') return { fixes: [buildNavigationFix('/')] };
    return { fixes: [{ kind: 'renameGuest', label: 'Fix', guest }] };
  },

  replaceStoppedWrite: ({ payload: { entity } }, stopped) => ({
    kind: stopped.kind,
    payload: { ...stopped.payload, entity },
  }),

  projectLedger(draft, { payload: { entity: user } }) {
    Object.assign(draft.getPendingEntry({ user, kind: 'guest' }), { user, isOwnGuest: true });
  },
};

export async function createGuest(
  context: WriteContext,
  displayName: string,
): Promise<api.UserSummary> {
  const entity = { id: context.createUuid(), displayName };
  await context.submitWrite({ kind: 'guest.create', payload: { entity, requireUniqueName: true } });
  return entity;
}

export function renameGuest(context: WriteContext, id: string, displayName: string): Promise<void> {
  return context.submitWrite({ kind: 'guest.rename', payload: { entity: { id, displayName } } });
}
