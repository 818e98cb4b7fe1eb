import type { LedgerEntry } from '@/lib/api/generated';
import type { StoredGroup } from '@/lib/sync/records';
import { findGroup, type GroupChoice, type FormUser, type TripFormContext } from './context';
import type { TripFormValues } from './values';

/** A user who can be put on the trip. */
export interface Candidate extends FormUser {
  /** On the trip being edited, but no longer in its group, or a friend or guest of its creator. */
  isFormer: boolean;
}

function listByName(entries: readonly Pick<LedgerEntry, 'user' | 'kind'>[]): FormUser[] {
  return entries
    .map(({ user, kind }) => ({ userId: user.id, displayName: user.displayName, kind }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}

/** The user, then their friends and guests by name. */
export function listContacts(
  self: Pick<FormUser, 'userId' | 'displayName'>,
  entries: readonly LedgerEntry[],
): FormUser[] {
  const others = listByName(entries.filter((entry) => entry.isFriend || entry.isOwnGuest));
  return [{ ...self, kind: 'account' }, ...others];
}

/** The members who can be on a new trip: `viewerId`, then the others by name. */
export function listTaggableMembers({ members }: StoredGroup, viewerId: string): FormUser[] {
  return listByName(members.filter(({ isFormer, kind }) => !isFormer && kind !== 'deleted')).sort(
    (a, b) => Number(b.userId === viewerId) - Number(a.userId === viewerId),
  );
}

/** The group's members or else the user's contacts, then anyone else on the trip being edited. */
export function listCandidates(choice: GroupChoice, context: TripFormContext): Candidate[] {
  const { previousTrip } = context;
  const group = findGroup(choice, context);
  const current = group ? listTaggableMembers(group, context.userId) : context.contacts;
  const former = (previousTrip?.groupId === choice.groupId ? previousTrip.participants : [])
    .filter(({ userId }) => !current.some((candidate) => candidate.userId === userId))
    .map(({ userId, displayName, kind }) => ({ userId, displayName, kind, isFormer: true }));
  return [...current.map((candidate) => ({ ...candidate, isFormer: false })), ...former];
}

/** The participants of the edited trip whom the form cannot keep. */
export function listDroppedParticipants(context: TripFormContext) {
  if (!context.editedTrip) return [];
  const candidates = listCandidates(context.editedTrip, context);
  return context.editedTrip.participants.filter(
    ({ userId }) => !candidates.some((candidate) => candidate.userId === userId),
  );
}

/** The form's participants with their names, in the order of `listCandidates`. */
export function listParticipants(values: TripFormValues, context: TripFormContext) {
  return listCandidates(values, context).flatMap((candidate) =>
    values.participants
      .filter(({ userId }) => userId === candidate.userId)
      .map((participant) => ({ ...candidate, ...participant })),
  );
}

export type NamedParticipant = ReturnType<typeof listParticipants>[number];

/**
 * The id that `userId` has among the candidates of `choice`, or undefined if they are not one. A
 * user's own guest and the group guests that were made from it are one person under several ids.
 */
export function findCandidateId(
  userId: string,
  choice: GroupChoice,
  context: TripFormContext,
): string | undefined {
  const members = context.groups.flatMap((group) => group.members);
  const getPersonId = (id: string) =>
    members.find(({ user }) => user.id === id)?.sourceGuestId ?? id;
  const personId = getPersonId(userId);
  return listCandidates(choice, context).find(
    (candidate) => getPersonId(candidate.userId) === personId,
  )?.userId;
}
