import type { Intent, Payment, Version } from './intent';
import type { ReferenceDebt } from './referenceSplit';

export interface ModelWrite {
  intent: Intent;
  version: Version;
  entityId: string;
  userId: string;
  phoneName: string;
  /** The phone's timestamp of a trip version. Zero for other records. */
  updatedAtMs: number;
  /** The number of applied writes that the phone had seen when the user made this one. */
  seenCount: number;
  /** The lowest `seenCount` of this write and of the pending payments that it follows. */
  baseSeenCount: number;
  /** True once the write names an existing guest instead of a refused duplicate. */
  isMovedToGuest: boolean;
  /** Null while the write is unapplied. `index` is its position in the server's order. */
  application: { index: number; storedUpdatedAtMs: number; overpaidCents: number } | null;
  refusalCode: string | null;
  /** Why the write left its queue unapplied. */
  withdrawal: 'afterRefusal' | 'beforeSending' | 'merged' | null;
}

/** One user's non-zero balances, keyed as "<other user's id> <currency>". Positive is owed to them. */
export type Balances = Record<string, number>;

export function addDebts(balances: Balances, userId: string, debts: ReferenceDebt[], sign: 1 | -1) {
  for (const { debtorId, creditorId, currency, amountCents } of debts) {
    if (userId !== debtorId && userId !== creditorId) continue;
    const isCreditor = userId === creditorId;
    const key = `${isCreditor ? debtorId : creditorId} ${currency}`;
    balances[key] = (balances[key] ?? 0) + (isCreditor ? sign : -sign) * amountCents;
    if (balances[key] === 0) delete balances[key];
  }
}

export function isAppliedBefore({ application }: ModelWrite, appliedCount: number): boolean {
  return application !== null && application.index < appliedCount;
}

/** True when `write` is a payment between the same users as `payment`, in the same currency. */
export function isPaymentOfSameBalance({ intent }: ModelWrite, payment: Payment): boolean {
  if (intent.type !== 'payment' || intent.payment.currency !== payment.currency) return false;
  const userIds = [intent.payment.fromUser, intent.payment.toUser];
  return userIds.includes(payment.fromUser) && userIds.includes(payment.toUser);
}

/** The state that results from applying each accepted write once, in the server's order. */
export class Model {
  readonly writes = new Map<string, ModelWrite>();
  /** The writes that changed each record, oldest first. */
  readonly changesByEntityId = new Map<string, ModelWrite[]>();
  private readonly runningBalances = new Map<string, Balances>();
  private readonly snapshots: { appliedCount: number; balances: Balances }[] = [];
  private appliedCount = 0;

  constructor(userIds: string[]) {
    for (const userId of userIds) this.runningBalances.set(userId, {});
  }

  getWrite(writeId: string): ModelWrite {
    const write = this.writes.get(writeId);
    if (!write) throw new Error(`Write ${writeId} comes from no user action`);
    return write;
  }

  applyWrite(write: ModelWrite, storedUpdatedAtMs: number): void {
    const current = this.getVersion(write.entityId);
    write.application = {
      index: this.appliedCount++,
      storedUpdatedAtMs,
      overpaidCents: this.getOverpaidCents(write),
    };
    // A deleted or voided record is never restored.
    if (current === null) return;

    for (const [userId, balances] of this.runningBalances) {
      addDebts(balances, userId, current?.debts ?? [], -1);
      addDebts(balances, userId, write.version?.debts ?? [], 1);
    }
    this.changesByEntityId.set(write.entityId, [...this.listChanges(write.entityId), write]);
  }

  listChanges(entityId: string): ModelWrite[] {
    return this.changesByEntityId.get(entityId) ?? [];
  }

  /** The record's last change among the first `appliedCount` writes. */
  findLastChange(entityId: string, appliedCount = this.appliedCount): ModelWrite | undefined {
    return this.listChanges(entityId).findLast((write) => isAppliedBefore(write, appliedCount));
  }

  /** Undefined if the record does not exist. */
  getVersion(entityId: string): Version | undefined {
    return this.findLastChange(entityId)?.version;
  }

  /** The last change of each record that is neither deleted nor voided. */
  listLiveRecords(): ModelWrite[] {
    return [...this.changesByEntityId.values()].flatMap((changes) => {
      const lastChange = changes.at(-1);
      return lastChange?.version ? [lastChange] : [];
    });
  }

  /** True when a guest with the id `guestId` has had the name `label`. */
  hasGuestName(guestId: string, label: string | undefined): boolean {
    return this.listChanges(guestId).some(
      ({ intent }) => intent.type === 'guest' && intent.label === label,
    );
  }

  /** What `fromUser` owes `toUser` now. At least one of them has an account. */
  getOwedCents({ fromUser, toUser, currency }: Payment): number {
    const payeeBalances = this.runningBalances.get(toUser);
    if (payeeBalances) return payeeBalances[`${fromUser} ${currency}`] ?? 0;
    return -(this.runningBalances.get(fromUser)?.[`${toUser} ${currency}`] ?? 0);
  }

  /** The part of a payment that exceeds the current debt. Zero for any other write. */
  getOverpaidCents({ intent }: ModelWrite): number {
    if (intent.type !== 'payment') return 0;
    const owedCents = Math.max(0, this.getOwedCents(intent.payment));
    return Math.max(0, intent.payment.amountCents - owedCents);
  }

  /** Recomputes the user's balances from the final version of every record. */
  calculateBalances(userId: string): Balances {
    const balances: Balances = {};
    for (const { version } of this.listLiveRecords()) {
      addDebts(balances, userId, version?.debts ?? [], 1);
    }
    return balances;
  }

  /** Stores the user's current balances, and returns the index for `getSnapshot`. */
  takeSnapshot(userId: string): number {
    const balances = { ...this.runningBalances.get(userId) };
    return this.snapshots.push({ appliedCount: this.appliedCount, balances }) - 1;
  }

  getSnapshot(index: number) {
    const snapshot = this.snapshots[index];
    if (!snapshot) throw new Error(`No snapshot has index ${index}`);
    return snapshot;
  }
}
