import { isAppliedBefore, isPaymentOfSameBalance, type Model, type ModelWrite } from './model';
import type { RunReport } from './runReport';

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
    if (this.isStale(write)) return 'the stored trip is newer';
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
      case 'stale_edit':
        return this.isStale(write);
      case 'trip_deleted':
        return this.model.getVersion(entityId) === null;
      case 'not_found':
        return !this.model.getVersion(entityId);
      case 'duplicate_guest_name':
        return this.isDuplicateGuest(write);
      case 'overpayment':
        return this.isOverpayment(write);
      case 'void_unavailable':
        return this.isVoidOfRepaidOverpayment(write);
      case 'newer_settlement':
        // Payments to a guest and to their duplicate were made against separate balances.
        return this.listLaterPayments(write, baseSeenCount).some(
          (other) => other.phoneName !== phoneName || other.isMovedToGuest !== isMovedToGuest,
        );
      default:
        return true;
    }
  }

  private isStale({ intent, entityId, updatedAtMs }: ModelWrite): boolean {
    const stored = this.model.findLastChange(entityId)?.application;
    return intent.type === 'trip' && updatedAtMs < (stored?.storedUpdatedAtMs ?? 0);
  }

  private isOverpayment(write: ModelWrite): boolean {
    return this.model.getOverpaidCents(write) > 0;
  }

  /** True when the payee voids an overpayment and no longer owes the excess. */
  private isVoidOfRepaidOverpayment({ entityId, userId }: ModelWrite): boolean {
    const { intent, application } = this.model.findLastChange(entityId) ?? {};
    if (intent?.type !== 'payment' || !application?.overpaidCents) return false;
    const payeeDebtCents = -this.model.getOwedCents(intent.payment);
    return intent.payment.toUser === userId && payeeDebtCents < application.overpaidCents;
  }

  /** Only one account has two phones, so equal names always have the same owner. */
  private isDuplicateGuest({ intent, entityId }: ModelWrite): boolean {
    if (intent.type !== 'guest' || this.model.getVersion(entityId)) return false;
    return this.model
      .listLiveRecords()
      .some((record) => record.intent.type === 'guest' && record.intent.label === intent.label);
  }

  /** The unvoided payments of the same balance that are not among the first `seenCount` writes. */
  private listLaterPayments({ intent }: ModelWrite, seenCount: number): ModelWrite[] {
    if (intent.type !== 'payment') return [];
    return this.model
      .listLiveRecords()
      .filter((record) => isPaymentOfSameBalance(record, intent.payment))
      .filter((record) => !isAppliedBefore(record, seenCount));
  }
}
