import { addDebts } from './balances';
import { isAppliedBefore, type Model, type ModelWrite } from './model';
import type { RunReport } from './runReport';
import { applyIntent, listCountedDebts } from './version';

/** The parties as the user chose them, before any claim. */
function getPairKey({ version }: ModelWrite): string | undefined {
  return version?.userIds.toSorted().join();
}

/** Checks each answer of the API to a write against the model, and records it there. */
export class ServerAuditor {
  constructor(
    private readonly model: Model,
    private readonly runReport: RunReport,
  ) {}

  auditAcceptance(writeId: string, storedUpdatedAtMs: number): void {
    const write = this.model.getWrite(writeId);
    if (write.application) return this.runReport.incrementCount('server.replay');

    const fault = this.findAcceptanceFault(write);
    if (fault) this.runReport.addViolation(`Write ${writeId} was applied, but ${fault}`);
    if (this.isOverpayment(write)) this.runReport.incrementCount('server.confirmedOverpayment');
    this.model.applyWrite(write, storedUpdatedAtMs);
  }

  auditRefusal(writeId: string, code: string): void {
    const write = this.model.getWrite(writeId);
    if (write.application && code === 'already_applied') {
      return this.runReport.incrementCount('server.replayOfUnreadableRecord');
    }
    if (write.refusalCode === code) return this.runReport.incrementCount('server.repeatedRefusal');

    if (write.application || write.refusalCode || !this.isRefusalCorrect(write, code)) {
      this.runReport.addViolation(`Write ${writeId} of ${write.phoneName} got a false ${code}`);
    }
    this.runReport.incrementCount(`refusal.${code}`);
    write.refusalCode = code;
  }

  private findAcceptanceFault(write: ModelWrite): string | null {
    const { intent, refusalCode, withdrawal, seenCount } = write;
    if (refusalCode) return `it had been refused with ${refusalCode}`;
    if (withdrawal) return `it had left the queue (${withdrawal})`;
    if (this.isStale(write)) return 'the stored record is newer';
    if (this.findNonMemberId(write)) return 'a user is not in its group';
    if (this.movesFormerMemberNet(write)) return 'it moves the net of a former member';
    if (this.isDuplicateGuest(write)) return 'a guest has the same name';
    if (intent.type !== 'payment') return null;
    if (this.isOverpayment(write) && !intent.isConfirmed) return 'it exceeds the balance';
    const isUnaware = this.listLaterPayments(write, seenCount).some(
      (other) => other.phoneName !== write.phoneName,
    );
    return isUnaware ? 'its phone had not seen an earlier payment' : null;
  }

  /** The model has no rule for the other codes, which depend on friendships and the date. */
  private isRefusalCorrect(write: ModelWrite, code: string): boolean {
    const { entityId, phoneName, baseSeenCount, isMovedToGuest } = write;
    switch (code) {
      case 'already_applied':
        return false;
      case 'stale_edit':
        return this.isStale(write);
      case 'trip_deleted':
      case 'expense_deleted':
        return this.model.getVersion(entityId) === null;
      case 'not_found':
        return !this.isReachable(write);
      case 'not_group_member':
        return this.findNonMemberId(write) !== undefined;
      case 'former_member_net_change':
        return this.movesFormerMemberNet(write);
      case 'duplicate_guest_name':
        return this.isDuplicateGuest(write);
      case 'overpayment':
        return this.isOverpayment(write);
      case 'void_unavailable':
        return this.isVoidOfRepaidOverpayment(write) || this.isVoidForClaimedGuest(write);
      case 'newer_settlement':
        // Payments to a guest and to their duplicate or claimant were made against separate balances.
        return this.listLaterPayments(write, baseSeenCount).some(
          (other) =>
            other.phoneName !== phoneName ||
            other.isMovedToGuest !== isMovedToGuest ||
            getPairKey(other) !== getPairKey(write),
        );
      default:
        return true;
    }
  }

  private isStale({ intent, entityId, updatedAtMs }: ModelWrite): boolean {
    const isEdit = intent.type === 'trip' || intent.type === 'expense';
    return isEdit && updatedAtMs < (this.model.findState(entityId)?.updatedAtMs ?? 0);
  }

  /** The groups that the record is in, before the write or after it. */
  private listGroupIds({ entityId, version }: ModelWrite): string[] {
    return [this.model.getVersion(entityId), version].flatMap((item) => item?.groupId ?? []);
  }

  /** False when the record, a group or a guest that the write needs is gone, or closed to its user. */
  private isReachable(write: ModelWrite): boolean {
    const { intent, entityId, userId } = write;
    const current = this.model.getVersion(entityId);
    if (!current || this.model.isPaymentToSelf(entityId)) return false;
    if (current.groupId === null && this.isVoidForClaimedGuest(write)) return false;
    if (intent.type === 'decline' && !current.userIds.includes(userId)) return false;
    return this.listGroupIds(write).every((groupId) => this.model.isMember(groupId, userId));
  }

  private isInGroup(groupId: string, id: string): boolean {
    const userId = this.model.current.claims.get(id) ?? id;
    return (
      this.model.isMember(groupId, userId) || this.model.getVersion(userId)?.groupId === groupId
    );
  }

  /** The writer, or a user whom the write adds to a record in a group, who is not in that group. */
  private findNonMemberId(write: ModelWrite): string | undefined {
    const { entityId, userId, version } = write;
    const current = this.model.getVersion(entityId);
    if (current === null) return undefined;
    if (this.listGroupIds(write).some((id) => !this.model.isMember(id, userId))) return userId;
    const groupId = version?.groupId;
    if (!groupId) return undefined;
    const retainedIds = current?.groupId === groupId ? current.userIds : [];
    return version.userIds.find(
      (id) =>
        !retainedIds.includes(this.model.current.claims.get(id) ?? id) &&
        !this.isInGroup(groupId, id),
    );
  }

  private movesFormerMemberNet(write: ModelWrite): boolean {
    if (write.intent.type === 'decline') return false;
    const before = this.model.getVersion(write.entityId);
    const after = applyIntent(before, write, this.model.current.claims);
    const change = addDebts(
      addDebts(new Map(), listCountedDebts(before), -1),
      listCountedDebts(after),
      1,
    );
    return this.listGroupIds(write).some((groupId) =>
      Object.keys(change.get(groupId) ?? {}).some(
        (key) => !this.isInGroup(groupId, key.split(' ')[0] ?? ''),
      ),
    );
  }

  private isOverpayment(write: ModelWrite): boolean {
    return this.model.getOverpaidCents(write) > 0;
  }

  /** True when a user voids a payment that they could void only for a guest who is now claimed. */
  private isVoidForClaimedGuest({ entityId, userId }: ModelWrite): boolean {
    const { intent, version } = this.model.listChanges(entityId)[0] ?? {};
    if (intent?.type !== 'payment') return false;
    const { fromUser, toUser } = this.model.resolvePayment(intent.payment);
    const isClaimed = version?.userIds.some((id) => this.model.current.claims.has(id)) ?? false;
    const isGuest = (id: string) => this.model.getVersion(id) !== undefined;
    return isClaimed && [fromUser, toUser].every((id) => id !== userId && !isGuest(id));
  }

  /** True when the payee voids an overpayment and no longer owes the excess. */
  private isVoidOfRepaidOverpayment({ entityId, userId }: ModelWrite): boolean {
    const { intent, application } = this.model.findLastChange(entityId) ?? {};
    if (intent?.type !== 'payment' || !application?.overpaidCents) return false;
    const payeeDebtCents = -this.model.getOwedCents(intent.payment);
    return intent.payment.toUser === userId && payeeDebtCents < application.overpaidCents;
  }

  /** Each name is drawn for one owner or one group. */
  private isDuplicateGuest({ intent, entityId }: ModelWrite): boolean {
    if (intent.type !== 'guest' || this.model.getVersion(entityId)) return false;
    return this.model
      .listLiveRecords()
      .filter((record) => !this.model.current.claims.has(record.entityId))
      .some((record) => record.intent.type === 'guest' && record.intent.label === intent.label);
  }

  /** The unvoided payments of the same balance that are not among the first `seenCount` writes. */
  private listLaterPayments({ intent }: ModelWrite, seenCount: number): ModelWrite[] {
    if (intent.type !== 'payment') return [];
    return this.model
      .listLiveRecords()
      .filter((record) => this.model.isPaymentOfSameBalance(record, intent.payment))
      .filter((record) => !isAppliedBefore(record, seenCount));
  }
}
