import type { EntryAction } from '@pitsplit/shared';
import type { UserSummary } from '@/lib/api/generated';
import { formatDay, parseTripAt, toLocalTime } from '@/lib/dates';
import { getExpenseTitle } from '@/lib/expenses/describeExpense';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { StoredNotification } from './notificationSchema';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;

type Format = Pick<LedgerFormat, 'viewerId' | 'getUserLabel' | 'formatAmount'>;

function getEntryAction({ type }: StoredNotification): EntryAction | undefined {
  return type?.match(/^(?:trip|expense)_(.+)$/)?.[1] as EntryAction | undefined;
}

/** True when the actor declined an entry of the viewer's, whose share therefore passed to them. */
export function isOwnEntryDeclined(item: StoredNotification, viewerId: string): boolean {
  const entry = item.trip ?? item.expense;
  return getEntryAction(item) === 'declined' && entry?.creatorId === viewerId;
}

function describeEntryAction(item: StoredNotification, action: EntryAction, viewerId: string) {
  const isTrip = item.type?.startsWith('trip_');
  const tripName = item.trip?.creatorId === viewerId ? 'your lap' : 'a lap';
  const expenseName = item.expense ? getExpenseTitle(item.expense) : 'a cost';
  const name = isTrip ? tripName : expenseName;
  const presence = isTrip ? `on ${name}` : `part of ${name}`;
  const descriptions: Record<EntryAction, string> = {
    created: isTrip ? `added you to ${name}` : `added ${name}`,
    edited: `edited ${name}`,
    deleted: `deleted ${name}`,
    declined: `wasn’t ${presence}`,
    undeclined: `was ${presence} after all`,
    user_added: `added you to ${name}`,
    user_removed: `took you off ${name}`,
  };
  return descriptions[action];
}

/** Who did what, as one sentence without a full stop. */
export function getNotificationTitle(item: StoredNotification, format: Format): string {
  const { viewerId, getUserLabel } = format;
  const { type, settlement, user } = item;
  const getName = (someone: UserSummary, viewerName = 'you') =>
    someone.id === viewerId ? viewerName : getUserLabel(someone);
  const actor = getUserLabel(item.actor);
  const groupName = item.group?.name ?? 'a group';
  const memberName = user ? getName(user) : 'someone';

  const action = getEntryAction(item);
  if (action) return `${actor} ${describeEntryAction(item, action, viewerId)}`;
  switch (type) {
    case 'settlement_recorded':
      return settlement
        ? `${getName(settlement.fromUser, 'You')} paid ${getName(settlement.toUser)}`
        : `${actor} marked a payment`;
    case 'settlement_voided':
      return `${actor} voided a payment`;
    case 'friend_added':
      return `${actor} added you as a friend`;
    case 'member_joined':
      return `${actor} joined ${groupName}`;
    case 'member_added':
      return `${actor} added ${memberName} to ${groupName}`;
    case 'member_left':
      return `${actor} left ${groupName}`;
    case 'member_removed':
      return `${actor} removed ${memberName} from ${groupName}`;
    case 'guest_claimed':
      return `${actor} took over from ${user ? `guest ${user.displayName}` : 'a guest'}`;
    default:
      return `${actor} made a change`;
  }
}

/** Just now, 5 min ago, 3 h ago, or the day. */
function formatAge(createdAt: string, nowMs: number): string {
  const minuteCount = Math.floor((nowMs - Date.parse(createdAt)) / MS_PER_MINUTE);
  if (minuteCount < 1) return 'Just\u00a0now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount}\u00a0min\u00a0ago`;
  const date = toLocalTime(createdAt);
  if (!date.isSame(toLocalTime(nowMs), 'day')) return formatDay(date);
  return `${Math.floor(minuteCount / MINUTES_PER_HOUR)}\u00a0h\u00a0ago`;
}

/** Null unless the entry is dated on another day than the one on which the item was recorded. */
function describeEntryDate({ trip, expense, createdAt }: StoredNotification): string | null {
  const entryAt = trip?.tripAt ?? expense?.spentAt;
  if (entryAt === undefined) return null;
  const date = parseTripAt(entryAt);
  return date.isSame(toLocalTime(createdAt), 'day') ? null : `Dated ${formatDay(date)}`;
}

function describeEffect(item: StoredNotification, format: Format): string | null {
  const { type, actor, settlement, changes } = item;
  if (type === null || changes === null) return 'Update PitSplit to see more';
  if (isOwnEntryDeclined(item, format.viewerId)) return 'That share is now yours';
  if (type === 'settlement_recorded' && settlement && settlement.fromUser.id !== actor.id) {
    return `Marked by ${format.getUserLabel(actor)}`;
  }
  const isAboutMoney = getEntryAction(item) !== undefined || type.startsWith('settlement_');
  return isAboutMoney && changes.length === 0 ? 'Your balance is the same' : null;
}

/** The line below the title: the group, the entry's own date, the effect and the item's age. */
export function getNotificationDetail(item: StoredNotification, format: Format, nowMs: number) {
  const groupName = item.type?.startsWith('member_') ? null : item.group?.name;
  return [
    groupName,
    describeEntryDate(item),
    describeEffect(item, format),
    formatAge(item.createdAt, nowMs),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The address of the item's subject, or null if the viewer can no longer open it. */
export function getNotificationPath(item: StoredNotification, viewerId: string): string | null {
  const { type, actor, group, trip, expense, settlement } = item;
  if (trip) return `/trips/${trip.id}`;
  if (expense) return `/expenses/${expense.id}`;
  if (group) return `/groups/${group.id}${settlement ? '?tab=timeline' : ''}`;
  if (settlement) {
    // A payment that the viewer is no party to is one of their guest's.
    const others = [settlement.fromUser, settlement.toUser].filter(({ id }) => id !== viewerId);
    const counterparty = others.find(({ id }) => id !== actor.id) ?? actor;
    return `/users/${counterparty.id}?settlementId=${settlement.id}`;
  }
  const isAboutActor = type === 'friend_added' || (type === 'guest_claimed' && item.user !== null);
  return isAboutActor ? `/users/${actor.id}` : null;
}
