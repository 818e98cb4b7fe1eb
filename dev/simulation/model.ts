import { addDebts, getOwedCents, type BalanceSheet } from './balances';
import type { Intent, Payment } from './intent';
import { applyClaims, applyIntent, listCountedDebts, type Claims, type Version } from './version';

export interface ModelWrite {
  intent: Intent;
  /** The version that `intent` describes by itself, before claims. */
  version: Version | null;
  entityId: string;
  userId: string;
  phoneName: string;
  /** The phone's timestamp of a trip or an expense. Zero for other records. */
  updatedAtMs: number;
  /** The number of applied changes that the phone had seen when the user made this write. */
  seenCount: number;
  /** The lowest `seenCount` of this write and of the pending payments that it follows. */
  baseSeenCount: number;
  /** True once the write names an existing guest instead of a refused duplicate. */
  isMovedToGuest: boolean;
  /** Null while the write is unapplied. `index` is its position in the server's order. */
  application: { index: number; overpaidCents: number } | null;
  refusalCode: string | null;
  /** Why the write left its queue unapplied. */
  withdrawal: 'afterRefusal' | 'beforeSending' | 'merged' | null;
}

/** A record from the change at `index` on. `version` is null once it is deleted or voided. */
export interface RecordState {
  index: number;
  version: Version | null;
  updatedAtMs: number;
}

/** The server after its first `appliedCount` changes. Each change replaces it. */
export interface Snapshot {
  appliedCount: number;
  sheet: BalanceSheet;
  claims: Claims;
  /** The users and groups whose balances each account sees besides its own. */
  holderIds: ReadonlyMap<string, readonly string[]>;
}

export function isAppliedBefore({ application }: ModelWrite, appliedCount: number): boolean {
  return application !== null && application.index < appliedCount;
}

/** The accounts that gain a guest or a group through `write`. */
export function listNewViewerIds({ intent, userId }: ModelWrite): string[] {
  if (intent.type === 'group') return [userId, ...intent.memberIds];
  return intent.type === 'guest' && !intent.groupId ? [userId] : [];
}

/** The state that results from applying each accepted write once, in the server's order. */
export class Model {
  readonly writes = new Map<string, ModelWrite>();
  /** The writes that changed each record, oldest first. */
  readonly changesByEntityId = new Map<string, ModelWrite[]>();
  private readonly statesByEntityId = new Map<string, RecordState[]>();
  private readonly snapshots: Snapshot[] = [];
  current: Snapshot = {
    appliedCount: 0,
    sheet: new Map(),
    claims: new Map(),
    holderIds: new Map(),
  };

  getWrite(writeId: string): ModelWrite {
    const write = this.writes.get(writeId);
    if (!write) throw new Error(`Write ${writeId} comes from no user action`);
    return write;
  }

  applyWrite(write: ModelWrite, storedUpdatedAtMs: number): void {
    const { entityId } = write;
    const { appliedCount: index, claims } = this.current;
    const currentVersion = this.getVersion(entityId);
    write.application = { index, overpaidCents: this.getOverpaidCents(write) };
    if (currentVersion !== null && !claims.has(entityId)) {
      this.setVersion(entityId, applyIntent(currentVersion, write, claims), storedUpdatedAtMs);
      this.changesByEntityId.set(entityId, [...this.listChanges(entityId), write]);
    }
    if (currentVersion === undefined) {
      for (const userId of listNewViewerIds(write)) this.setVisibility(userId, entityId, true);
    }
    this.finishChange();
  }

  applyMembership(groupId: string, userId: string, isMember: boolean): void {
    this.setVisibility(userId, groupId, isMember);
    this.finishChange();
  }

  applyClaim(guestId: string, claimantId: string): void {
    const claim = new Map([[guestId, claimantId]]);
    for (const entityId of this.statesByEntityId.keys()) {
      const { version, updatedAtMs = 0 } = this.findState(entityId) ?? {};
      if (!version?.userIds.includes(guestId)) continue;
      this.setVersion(entityId, applyClaims(version, claim), updatedAtMs);
    }
    this.current = { ...this.current, claims: new Map([...this.current.claims, ...claim]) };
    this.finishChange();
  }

  isMember(groupId: string, userId: string): boolean {
    return this.current.holderIds.get(userId)?.includes(groupId) ?? false;
  }

  listChanges(entityId: string): ModelWrite[] {
    return this.changesByEntityId.get(entityId) ?? [];
  }

  /** The record's last write among the first `appliedCount` changes. */
  findLastChange(entityId: string, appliedCount = Infinity): ModelWrite | undefined {
    return this.listChanges(entityId).findLast((write) => isAppliedBefore(write, appliedCount));
  }

  /** The record after the first `appliedCount` changes. Undefined if it did not exist. */
  findState(entityId: string, appliedCount = Infinity): RecordState | undefined {
    return this.statesByEntityId.get(entityId)?.findLast(({ index }) => index < appliedCount);
  }

  getVersion(entityId: string): Version | null | undefined {
    return this.findState(entityId)?.version;
  }

  /** The last write of each record that is neither deleted nor voided. */
  listLiveRecords(): ModelWrite[] {
    return [...this.changesByEntityId].flatMap(([entityId, changes]) =>
      this.getVersion(entityId) ? changes.slice(-1) : [],
    );
  }

  /** True when a guest with the id `guestId` has had the name `label`. */
  hasGuestName(guestId: string, label: string | undefined): boolean {
    return this.listChanges(guestId).some(
      ({ intent }) => intent.type === 'guest' && intent.label === label,
    );
  }

  /** `payment` with each claimed guest replaced by their claimant. */
  resolvePayment(payment: Payment): Payment {
    const resolveId = (id: string) => this.current.claims.get(id) ?? id;
    return { ...payment, fromUser: resolveId(payment.fromUser), toUser: resolveId(payment.toUser) };
  }

  /** True for a payment between a guest and their claimant, which the claim erases. */
  isPaymentToSelf(entityId: string): boolean {
    const intent = this.listChanges(entityId)[0]?.intent;
    if (intent?.type !== 'payment') return false;
    const { fromUser, toUser } = this.resolvePayment(intent.payment);
    return fromUser === toUser;
  }

  /** True when `write` is a payment between the same users as `payment`, in the same ledger. */
  isPaymentOfSameBalance({ intent }: ModelWrite, payment: Payment): boolean {
    if (intent.type !== 'payment') return false;
    const [a, b] = [intent.payment, payment].map((item) => {
      const { fromUser, toUser, currency, groupId } = this.resolvePayment(item);
      return [...[fromUser, toUser].sort(), currency, groupId].join();
    });
    return a === b;
  }

  /** What `fromUser` owes `toUser` now, outside groups. */
  getOwedCents(payment: Payment): number {
    const { fromUser: debtorId, toUser: creditorId, currency } = this.resolvePayment(payment);
    return getOwedCents(this.current.sheet, { debtorId, creditorId, currency });
  }

  /** The part of a payment outside a group that exceeds the debt. Zero for any other write. */
  getOverpaidCents({ intent }: ModelWrite): number {
    if (intent.type !== 'payment' || intent.payment.groupId) return 0;
    const owedCents = Math.max(0, this.getOwedCents(intent.payment));
    return Math.max(0, intent.payment.amountCents - owedCents);
  }

  /** Recomputes every balance from the final version of every record. */
  calculateSheet(): BalanceSheet {
    const versions = [...this.statesByEntityId.keys()].map((id) => this.getVersion(id));
    return addDebts(new Map(), versions.flatMap(listCountedDebts), 1);
  }

  /** Stores the current state, and returns the index for `getSnapshot`. */
  takeSnapshot(): number {
    return this.snapshots.push(this.current) - 1;
  }

  getSnapshot(index: number): Snapshot {
    const snapshot = this.snapshots[index];
    if (!snapshot) throw new Error(`No snapshot has index ${index}`);
    return snapshot;
  }

  private setVersion(entityId: string, version: Version | null, updatedAtMs: number): void {
    const { sheet, appliedCount: index } = this.current;
    const sheetWithout = addDebts(sheet, listCountedDebts(this.getVersion(entityId)), -1);
    this.current = { ...this.current, sheet: addDebts(sheetWithout, listCountedDebts(version), 1) };
    const states = this.statesByEntityId.get(entityId) ?? [];
    this.statesByEntityId.set(entityId, [...states, { index, version, updatedAtMs }]);
  }

  private setVisibility(userId: string, holderId: string, isVisible: boolean): void {
    const holderIds = new Map(this.current.holderIds);
    const otherIds = holderIds.get(userId)?.filter((id) => id !== holderId) ?? [];
    holderIds.set(userId, isVisible ? [...otherIds, holderId] : otherIds);
    this.current = { ...this.current, holderIds };
  }

  private finishChange(): void {
    this.current = { ...this.current, appliedCount: this.current.appliedCount + 1 };
  }
}
