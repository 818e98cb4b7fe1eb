import { updateDeclinedUserIds } from '@pitsplit/shared';
import type { KnownUser } from '@/lib/api/generated';
import type { CachedLedger } from '../documents';
import type { WriteContext } from './resource';

// What trips and expenses share: their creator edits and deletes them, and anyone else on them declines.

interface Entry {
  id: string;
  status: string;
  updatedAt: string;
  changedAt: string | null;
  declinedUserIds: string[];
}

interface CreateOperation<Version> {
  kind: `${string}.create`;
  payload: { entity: Version };
}

type EntryOperation<Version> =
  | CreateOperation<Version>
  | { kind: `${string}.${'update' | 'delete'}`; payload: { entity: Version; previous: Version } }
  | {
      kind: `${string}.${'decline' | 'undecline'}`;
      payload: { entity: Version; previous: Version; userId: string };
    };

function isCreate<Version>(
  operation: EntryOperation<Version>,
): operation is CreateOperation<Version> {
  return operation.kind.endsWith('.create');
}

export function getPreviousVersion<Version>(operation: EntryOperation<Version>) {
  return isCreate(operation) ? undefined : operation.payload.previous;
}

function setDeclined<Version extends Entry>(entry: Version, userId: string, isDeclined: boolean) {
  const declinedUserIds = updateDeclinedUserIds(entry.declinedUserIds, userId, isDeclined);
  return { ...entry, declinedUserIds };
}

/**
 * The entry after the server has received `operation`, given that it holds `current`.
 * `applyEdit` builds the version that an edit gives on top of `current`.
 */
export function applyEntryOperation<Version extends Entry>(
  current: Version,
  { kind, payload }: EntryOperation<Version>,
  applyEdit: (edited: Version, current: Version) => Version,
): Version {
  const { entity } = payload;
  if (kind.endsWith('.create') || current.status !== 'active') return current;
  if ('userId' in payload) return setDeclined(current, payload.userId, kind.endsWith('.decline'));
  if (kind.endsWith('.delete')) {
    return { ...current, status: entity.status, changedAt: entity.changedAt };
  }
  const isStale = Date.parse(entity.updatedAt) < Date.parse(current.updatedAt);
  return isStale ? current : applyEdit(entity, current);
}

/** An edit must be newer than the version that it replaces, even when this phone's clock is behind. */
export function getEditTimes(context: WriteContext, previous: Entry) {
  const nowMs = context.getNowMs();
  return {
    updatedAt: new Date(Math.max(nowMs, Date.parse(previous.updatedAt) + 1)).toISOString(),
    changedAt: new Date(nowMs).toISOString(),
  };
}

export function buildDeletePayload<Version extends Entry>(
  context: WriteContext,
  previous: Version,
) {
  const changedAt = new Date(context.getNowMs()).toISOString();
  return { entity: { ...previous, status: 'deleted' as const, changedAt }, previous };
}

export function buildDeclinePayload<Version extends Entry>(
  { userId }: WriteContext,
  previous: Version,
  isDeclined: boolean,
) {
  return { entity: setDeclined(previous, userId, isDeclined), previous, userId };
}

export function toClaimantIds(claims: CachedLedger['claims']): Map<string, string> {
  return new Map(claims.map(({ guestId, claimant }) => [guestId, claimant.id]));
}

export function listGuestIds(users: readonly KnownUser[]): string[] {
  return users.filter(({ kind }) => kind === 'guest').map(({ id }) => id);
}
