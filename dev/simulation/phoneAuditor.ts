import { isDeepStrictEqual } from 'node:util';
import type { Account } from '@/lib/session/account';
import type { TrackedWrite } from '@/lib/sync/projection/trackWrites';
import { calculateExpectedBalances } from './expectedBalances';
import { isRemoval, replaceGuest, type Intent } from './intent';
import { isAppliedBefore, type Model, type ModelWrite } from './model';
import { getShownLedger, getSnapshotIndex, listShownWrites, toBalances } from './phoneViews';
import type { RunReport } from './runReport';
import { buildVersion } from './version';

export interface UserAction {
  /** The record that the action concerns. A create has none yet. */
  entityId?: string;
  /** Absent for a discard, which adds no write. */
  intent?: Intent;
}

/** The users that a trip, an expense or a payment names. */
function listNamedUserIds(entity: TrackedWrite['payload']['entity']): string[] {
  if ('shares' in entity) return [entity.payerId, ...entity.shares.map(({ userId }) => userId)];
  if ('participants' in entity) return entity.participants.map(({ userId }) => userId);
  return 'fromUser' in entity ? [entity.fromUser, entity.toUser] : [];
}

/** Checks one phone against the model at every change of its queue or its cached ledger. */
export class PhoneAuditor {
  /** The action in progress. Only it may add a write, or withdraw one that is not a duplicate guest. */
  action: UserAction | null = null;
  private queuedWrites: TrackedWrite[] = [];
  /** The newest applied write that has left the queue. The cached ledger must include it. */
  private latestPrunedIndex = -1;
  /** The number of applied writes in the cached ledger, which a restart can lower. */
  private cachedCount = 0;
  private highestCachedCount = 0;

  constructor(
    private readonly phoneName: string,
    private readonly model: Model,
    private readonly runReport: RunReport,
  ) {}

  auditAccount(account: Account): void {
    const snapshotIndex = getSnapshotIndex(account);
    this.cachedCount = this.model.getSnapshot(snapshotIndex).appliedCount;
    this.highestCachedCount = Math.max(this.highestCachedCount, this.cachedCount);

    const writes = listShownWrites(account);
    const writeIds = new Set(writes.map(({ id }) => id));
    for (const write of writes) {
      if (this.model.writes.has(write.id)) this.followGuestMerge(write);
      else this.registerWrite(write, account.userId);
    }
    const removedWrites = this.queuedWrites.filter(({ id }) => !writeIds.has(id));
    this.queuedWrites = writes;
    for (const write of removedWrites) this.checkRemoval(write);
    for (const write of writes) this.checkState(write);
    this.checkShownBalances(account, snapshotIndex);
  }

  private addViolation(message: string): void {
    this.runReport.addViolation(`${this.describePhone()}: ${message}`);
  }

  private describePhone(): string {
    const queue = this.queuedWrites.map(
      ({ kind, payload, status }) => `${kind} ${payload.entity.id.slice(0, 8)} ${status}`,
    );
    return `${this.phoneName} with queue [${queue.join(', ')}]`;
  }

  private listModelWrites(state?: TrackedWrite['state']): ModelWrite[] {
    return this.queuedWrites
      .filter((write) => state === undefined || write.state === state)
      .map(({ id }) => this.model.getWrite(id));
  }

  private registerWrite({ id, kind, payload: { entity } }: TrackedWrite, userId: string): void {
    const intent = this.action?.intent;
    if (!intent) return this.addViolation(`${kind} ${id} entered the queue without a user action`);
    const earlierPayments = this.listModelWrites('pending').filter(
      (write) =>
        intent.type === 'payment' && this.model.isPaymentOfSameBalance(write, intent.payment),
    );
    this.runReport.incrementCount(`write.${kind}`);
    this.model.writes.set(id, {
      intent,
      version: buildVersion(intent, userId),
      entityId: entity.id,
      userId,
      phoneName: this.phoneName,
      updatedAtMs: 'updatedAt' in entity ? Date.parse(entity.updatedAt) : 0,
      seenCount: this.highestCachedCount,
      baseSeenCount: Math.min(this.cachedCount, ...earlierPayments.map((p) => p.baseSeenCount)),
      isMovedToGuest: false,
      application: null,
      refusalCode: null,
      withdrawal: null,
    });
  }

  /** A queued write may change its users only from a refused duplicate to the guest of that name. */
  private followGuestMerge(queuedWrite: TrackedWrite): void {
    const write = this.model.getWrite(queuedWrite.id);
    const expectedIds = write.version?.userIds ?? [];
    const namedIds = listNamedUserIds(queuedWrite.payload.entity);
    const duplicateId = expectedIds.find((id) => !namedIds.includes(id));
    if (!duplicateId) return;

    const guestId = namedIds.find((id) => !expectedIds.includes(id));
    const create = this.listModelWrites().find(
      ({ entityId, refusalCode }) =>
        entityId === duplicateId && refusalCode === 'duplicate_guest_name',
    );
    if (!guestId || !this.model.hasGuestName(guestId, create?.version?.label)) {
      return this.addViolation(`write ${queuedWrite.id} no longer names user ${duplicateId}`);
    }
    write.intent = replaceGuest(write.intent, duplicateId, guestId);
    write.version = buildVersion(write.intent, write.userId);
    write.isMovedToGuest = true;
    this.runReport.incrementCount('phone.writeMovedToGuest');
  }

  private findWithdrawal(write: ModelWrite, { state }: TrackedWrite): ModelWrite['withdrawal'] {
    if (this.action?.entityId === write.entityId) {
      if (state !== 'pending') return 'afterRefusal';
      const { intent } = this.action;
      const isUnstored = this.model.getVersion(write.entityId) === undefined;
      if (intent && isRemoval(intent) && isUnstored) return 'beforeSending';
    }
    const isNamed = this.listModelWrites().some(({ version }) =>
      version?.userIds.includes(write.entityId),
    );
    return write.refusalCode === 'duplicate_guest_name' && !isNamed ? 'merged' : null;
  }

  private checkRemoval(queuedWrite: TrackedWrite): void {
    const { id, kind, status } = queuedWrite;
    const write = this.model.getWrite(id);
    if (write.application) {
      if (status !== 'acknowledged') this.addViolation(`applied ${kind} ${id} left as ${status}`);
      if (write.intent.type === 'garage') return;
      this.latestPrunedIndex = Math.max(this.latestPrunedIndex, write.application.index);
      return;
    }
    const isAlreadyDeleted = isRemoval(write.intent) && write.refusalCode === 'not_found';
    if (isAlreadyDeleted) return;
    write.withdrawal = this.findWithdrawal(write, queuedWrite);
    if (!write.withdrawal) this.addViolation(`unapplied ${kind} ${id} left as ${status}`);
  }

  /** A write is held only behind a stopped write to its record, or a refused guest or group that it names. */
  private checkState({ id, kind, sequence, state, payload }: TrackedWrite): void {
    const { entityId, version, refusalCode } = this.model.getWrite(id);
    if (state === 'failed') {
      if (!refusalCode) this.addViolation(`${kind} ${id} is shown as failed without a refusal`);
      return;
    }
    const versions = 'previous' in payload ? [payload.entity, payload.previous] : [payload.entity];
    const groupId = 'groupId' in payload.entity ? payload.entity.groupId : version?.groupId;
    const namedIds = [...versions.flatMap(listNamedUserIds), groupId];
    const isHeld = this.queuedWrites.some((other) =>
      other.payload.entity.id === entityId
        ? other.sequence < sequence && other.state !== 'pending'
        : ['guest.create', 'group.create'].includes(other.kind) &&
          other.state === 'failed' &&
          namedIds.includes(other.payload.entity.id),
    );
    if (isHeld !== (state === 'blocked')) {
      this.addViolation(`${kind} ${id} is ${state}, expected ${isHeld ? 'blocked' : 'pending'}`);
    }
  }

  /** True when the cached ledger has another phone's change that the user had not seen. */
  private hasConflict({ entityId, seenCount }: ModelWrite): boolean {
    const change = this.model.findLastChange(entityId, this.cachedCount);
    return !!change && change.phoneName !== this.phoneName && !isAppliedBefore(change, seenCount);
  }

  private checkShownBalances(account: Account, snapshotIndex: number): void {
    if (this.latestPrunedIndex >= this.cachedCount) {
      this.addViolation('a write left the queue before the cached ledger included it');
    }
    const writes = this.listModelWrites('pending');
    const expected = calculateExpectedBalances(this.model, account.userId, snapshotIndex, writes);
    const actual = toBalances(getShownLedger(account), account.userId);
    this.runReport.incrementCount('check.shownLedger');
    for (const { id, kind, state } of this.queuedWrites) {
      const isConflict = state === 'pending' && this.hasConflict(this.model.getWrite(id));
      if (isConflict) this.runReport.incrementCount(`check.conflict.${kind}`);
    }
    if (isDeepStrictEqual(actual, expected)) return;
    this.runReport.compareValues(this.describePhone(), actual, expected);
  }
}
