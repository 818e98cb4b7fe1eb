import type { ReferenceDebt } from './referenceSplit';

/** One version of a trip, settlement, vehicle, route or guest. Null once deleted or voided. */
export type Version = { label: string; debts: ReferenceDebt[] } | null;

/** What a user asked for, taken from their input and never from the queue or a request. */
export interface Intent {
  version: Version;
  /** The debts that the phone showed for the record when the user changed it. */
  previousDebts: ReferenceDebt[];
}

export interface ModelWrite extends Intent {
  entityId: string;
  phoneName: string;
  /** The write's index in the server's order, or null while it is unapplied. */
  appliedIndex: number | null;
  /** The user discarded it, or replaced it with a fix. */
  isWithdrawn: boolean;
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

  /** Call for each success reply of the server. Only the first one for a write has an effect. */
  applyWrite(writeId: string): void {
    const write = this.getWrite(writeId);
    if (write.appliedIndex !== null) return;
    const current = this.getVersion(write.entityId);
    write.appliedIndex = this.appliedCount++;
    // A deleted or voided record never comes back.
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

  /** The record after the first `appliedCount` writes, or undefined if it did not exist then. */
  getVersion(entityId: string, appliedCount = this.appliedCount): Version | undefined {
    return this.listChanges(entityId)
      .filter((write) => isAppliedBefore(write, appliedCount))
      .at(-1)?.version;
  }

  /** Recomputes the user's balances from the final version of every record. */
  calculateBalances(userId: string): Balances {
    const balances: Balances = {};
    for (const entityId of this.changesByEntityId.keys()) {
      addDebts(balances, userId, this.getVersion(entityId)?.debts ?? [], 1);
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

export function isAppliedBefore({ appliedIndex }: ModelWrite, appliedCount: number): boolean {
  return appliedIndex !== null && appliedIndex < appliedCount;
}
