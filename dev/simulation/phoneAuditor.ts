import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import type { Account } from '@/lib/session/account';
import type { TrackedWrite } from '@/lib/sync/projection/trackWrites';
import {
  addDebts,
  isAppliedBefore,
  type Balances,
  type Intent,
  type Model,
  type ModelWrite,
} from './model';
import { getCachedLedger, listShownEntries, listShownWrites, toBalances } from './phoneViews';
import { calculateReferenceDebts, type ReferenceDebt } from './referenceSplit';
import type { Report } from './report';

const taggedLedgerSchema = z.object({ snapshotIndex: z.number() });

export interface UserAction {
  /** The record that the action concerns. A create has none yet. */
  entityId?: string;
  /** Absent for a retry or a discard, which add no write. */
  intent?: Intent;
}

/** Checks one phone against the model at every change of its queue or its cached ledger. */
export class PhoneAuditor {
  /** The action in progress. Only it may add a write, or remove one that is unapplied. */
  action: UserAction | null = null;
  private queuedWrites: TrackedWrite[] = [];
  /** The applied writes that have left the queue. The cached ledger must include all of them. */
  private latestPrunedIndex = -1;

  constructor(
    private readonly phoneName: string,
    private readonly model: Model,
    private readonly report: Report,
  ) {}

  auditAccount(account: Account): void {
    const writes = listShownWrites(account);
    const writeIds = new Set(writes.map(({ id }) => id));
    for (const write of writes) if (!this.model.writes.has(write.id)) this.registerWrite(write);
    for (const write of this.queuedWrites) if (!writeIds.has(write.id)) this.checkRemoval(write);
    this.queuedWrites = writes;
    this.checkShownBalances(account);
  }

  private addViolation(message: string): void {
    this.report.addViolation(`${this.phoneName}: ${message}`);
  }

  private registerWrite({ id, kind, payload }: TrackedWrite): void {
    const intent = this.action?.intent;
    if (!intent) return this.addViolation(`${kind} ${id} entered the queue without a user action`);
    this.report.incrementCount(`write.${kind}`);
    this.model.writes.set(id, {
      ...intent,
      entityId: payload.entity.id,
      phoneName: this.phoneName,
      appliedIndex: null,
      isWithdrawn: false,
    });
  }

  private checkRemoval({ id, kind, status, state }: TrackedWrite): void {
    const write = this.model.getWrite(id);
    if (state !== 'pending' && this.action?.entityId === write.entityId) {
      write.isWithdrawn = true;
    } else if (write.appliedIndex !== null) {
      this.latestPrunedIndex = Math.max(this.latestPrunedIndex, write.appliedIndex);
    } else if (write.version !== null || this.model.getVersion(write.entityId)) {
      this.addViolation(`${kind} ${id} left the queue as ${status}, but was never applied`);
    }
  }

  /** True when the record changed in a way that this phone's queue did not cause. */
  private isChangedElsewhere({ entityId, version }: ModelWrite): boolean {
    const changes = this.model.listChanges(entityId);
    if (version === null && changes.at(-1)?.version === null) return true;
    return changes.some((change) => change.phoneName !== this.phoneName || change.isWithdrawn);
  }

  /**
   * The snapshot's balances with each pending write that it lacks. Null when a write replaces a
   * version that is out of date, because the phone cannot know the result until it syncs.
   */
  private calculateExpectedBalances(userId: string, snapshotIndex: number): Balances | null {
    const { appliedCount, ...snapshot } = this.model.getSnapshot(snapshotIndex);
    if (this.latestPrunedIndex >= appliedCount) {
      this.addViolation('a write left the queue before the cached ledger included it');
    }

    const balances = { ...snapshot.balances };
    const pendingDebts = new Map<string, ReferenceDebt[]>();
    for (const queuedWrite of this.queuedWrites) {
      const write = this.model.getWrite(queuedWrite.id);
      if (queuedWrite.state !== 'pending' || isAppliedBefore(write, appliedCount)) continue;
      const { entityId, version, previousDebts } = write;
      const replacedDebts =
        pendingDebts.get(entityId) ?? this.model.getVersion(entityId, appliedCount)?.debts ?? [];
      // A discard bases the next edit on an older version than the one that the user saw.
      const baseDebts =
        'previous' in queuedWrite.payload
          ? calculateReferenceDebts(queuedWrite.payload.previous)
          : previousDebts;
      const isOutOfDate = [previousDebts, baseDebts].some(
        (debts) => !isDeepStrictEqual(replacedDebts, debts),
      );
      if (isOutOfDate && this.isChangedElsewhere(write)) return null;
      addDebts(balances, userId, replacedDebts, -1);
      addDebts(balances, userId, version?.debts ?? [], 1);
      pendingDebts.set(entityId, version?.debts ?? []);
    }
    return balances;
  }

  private checkShownBalances(account: Account): void {
    const { snapshotIndex } = taggedLedgerSchema.parse(getCachedLedger(account));
    const expected = this.calculateExpectedBalances(account.userId, snapshotIndex);
    this.report.incrementCount(expected ? 'check.shownLedger' : 'check.skippedForConflict');
    if (!expected) return;

    const actual = toBalances(listShownEntries(account));
    if (isDeepStrictEqual(actual, expected)) return;
    const queue = this.queuedWrites.map(
      ({ kind, payload, status }) => `${kind} ${payload.entity.id.slice(0, 8)} ${status}`,
    );
    this.report.compareValues(
      `${this.phoneName} with queue [${queue.join(', ')}]`,
      actual,
      expected,
    );
  }
}
