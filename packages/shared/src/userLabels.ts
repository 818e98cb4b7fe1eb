import { normalizeSearchText } from './text';

interface UserSummary {
  id: string;
  displayName: string;
}

/** The last 12 hexadecimal digits of a UUID are random, and make at most 15 decimal digits. */
const ID_HEX_DIGIT_COUNT = 12;
const MAX_SUFFIX_LENGTH = 15;
const MIN_SUFFIX_LENGTH = 2;

/** Returns the name to display for `user`. The result is for display only and is never stored. */
export type UserLabeler = (user: UserSummary) => string;

function getIdSuffix(userId: string, length: number): string {
  const idNumber = parseInt(userId.slice(-ID_HEX_DIGIT_COUNT), 16);
  return String(idNumber).padStart(length, '0').slice(-length);
}

/** The shortest suffix of `userId` that none of `otherUserIds` has. */
function getUniqueSuffix(userId: string, otherUserIds: readonly string[]): string {
  for (let length = MIN_SUFFIX_LENGTH; length < MAX_SUFFIX_LENGTH; length += 1) {
    const suffix = getIdSuffix(userId, length);
    if (otherUserIds.every((otherId) => getIdSuffix(otherId, length) !== suffix)) return suffix;
  }
  return getIdSuffix(userId, MAX_SUFFIX_LENGTH);
}

/** Returns a function that lists the ids of the other `users` with a user's name. */
function createNameIndex(users: readonly UserSummary[]): (user: UserSummary) => string[] {
  const idsByName = new Map<string, string[]>();
  for (const { id, displayName } of users) {
    const name = normalizeSearchText(displayName);
    idsByName.set(name, [...(idsByName.get(name) ?? []), id]);
  }
  return ({ id, displayName }) =>
    idsByName.get(normalizeSearchText(displayName))?.filter((otherId) => otherId !== id) ?? [];
}

function formatLabel({ id, displayName }: UserSummary, namesakeIds: readonly string[]): string {
  if (namesakeIds.length === 0) return displayName;
  return `${displayName} #${getUniqueSuffix(id, namesakeIds)}`;
}

/**
 * A user whose name equals that of another of `users` is labelled "Sam #42". The number derives
 * from the id, so every screen and every phone shows the same one.
 */
export function createUserLabeler(users: readonly UserSummary[]): UserLabeler {
  const findNamesakes = createNameIndex(users);
  return (user) => formatLabel(user, findNamesakes(user));
}

/**
 * Distinguishes a user from the namesakes among `users` and among the members of their `groups`.
 * A member who is not one of `users` is a group guest, and is compared only within that group:
 * it has the name of the guest that it was made from.
 */
export function createLedgerLabeler(
  users: readonly UserSummary[],
  groups: readonly (readonly UserSummary[])[],
): UserLabeler {
  const findNamesakes = createNameIndex(users);
  const userIds = new Set(users.map(({ id }) => id));
  const groupIndices = groups.map((members) => ({
    memberIds: new Set(members.map(({ id }) => id)),
    findMemberNamesakes: createNameIndex(members),
  }));

  return (user) => {
    const ownGroups = groupIndices.filter(({ memberIds }) => memberIds.has(user.id));
    const isGroupGuest = ownGroups.length > 0 && !userIds.has(user.id);
    return formatLabel(user, [
      ...(isGroupGuest ? [] : findNamesakes(user)),
      ...ownGroups.flatMap(({ findMemberNamesakes }) => findMemberNamesakes(user)),
    ]);
  };
}
