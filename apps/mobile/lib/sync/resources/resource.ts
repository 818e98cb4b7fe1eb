import type { ChangedResource, CurrencyCode, ErrorCode } from '@pitsplit/shared';
import type glyphMap from '@/assets/icons.json';
import type { Client } from '@/lib/api/generated/client';
import type { UserSummary } from '@/lib/api/generated';
import type { WriteOperation } from '../pendingWrite';
import type { ProjectedGroup } from '../projection/GroupDraft';
import type { LedgerDraft, ProjectedLedgerEntry } from '../projection/LedgerDraft';

export type AmountFormatter = (cents: number, currency: CurrencyCode) => string;

export interface WriteFormat {
  userId: string;
  formatAmount: AmountFormatter;
  getUserLabel: (user: UserSummary) => string;
}

/** What an action needs in order to queue a write. Every `Account` is one. */
export interface WriteContext {
  userId: string;
  createUuid: () => string;
  getNowMs: () => number;
  /** Resolves once the write is persisted, and rejects only if storage fails. */
  submitWrite: (operation: WriteOperation) => Promise<void>;
  submitCreates: (operations: WriteOperation[]) => Promise<void>;
}

/** The options of the generated client's call for one write. */
export interface WriteRequest {
  client: Client;
  headers: { 'idempotency-key': string };
  responseValidator: undefined;
}

export interface WriteKind {
  action: 'create' | 'update' | 'remove';
  /** What was done, in the user's wording: "New lap". */
  label: string;
}

export type WriteFix = { label: string } & (
  | { kind: 'navigate'; href: string }
  | { kind: 'renameGuest'; guest: UserSummary }
  | { kind: 'resubmit'; operation: WriteOperation }
);

/** What the user can do about a failed write, besides discarding it. */
export interface Resolution {
  /** One sentence, which a toast also shows. */
  reason: string;
  /** What the user needs to know in order to choose a fix. */
  advice?: string;
  fixes: WriteFix[];
  canRetry: boolean;
}

export interface Refusal {
  code: ErrorCode | null;
  /** The projected ledger, once loaded. It does not count the refused write. */
  entries: readonly ProjectedLedgerEntry[] | undefined;
  groups: readonly ProjectedGroup[] | undefined;
  ledgerSequence: number | undefined;
  formatAmount: AmountFormatter;
}

/** Everything that the queue knows about one type of record. */
export interface Resource<Operation> {
  kinds: Record<string, WriteKind>;
  /** The cached data that an applied write outdates. */
  changedResource: ChangedResource;
  icon: keyof typeof glyphMap;

  /** An attempted write may have been applied, so the request for a stored write never changes. */
  sendWrite(
    request: WriteRequest,
    operation: Operation,
  ): Promise<{ status?: number; data: unknown }>;
  /** `subject` is what the write concerns, in the user's wording: "Home → Lake". */
  describeWrite(operation: Operation, format: WriteFormat): { subject: string; amount?: string };
  /** Overrides the default for a refusal: the code's message, a retry and no fix. */
  findResolution(operation: Operation, refusal: Refusal): Partial<Resolution>;

  /** The users whom the write names. It is held while the create of one has failed. */
  listAffectedUserIds?(operation: Operation): string[];
  /** The group that the write goes into. It is held while the create of that group has failed. */
  getGroupId?(operation: Operation): string | null;
  /** The guests whom the write names. One may be claimed before the write is applied. */
  listGuestIds?(operation: Operation): string[];
  /** Other records whose queued creates are sent first. Their failure does not hold the write. */
  listReferencedIds?(operation: Operation): (string | null)[];
  /** True when the write may not pass `earlier`, a write to another record, until that is answered. */
  mustFollow?(operation: Operation, earlierUserIds: string[]): boolean;
  /** Rewrites an unsent write so that it does not build on `abandoned`, which will not be applied. */
  detachWrite?(operation: Operation, abandoned: WriteOperation): Operation;
  /** Rewrites an unsent write to name `user` instead of `replacedUserId`. */
  replaceUser?(operation: Operation, replacedUserId: string, user: UserSummary): Operation;
  /**
   * The write that takes the position of `stopped`, a failed or held write to the same record.
   * Without this, a fix goes to the end of the queue, after the writes that its balance counts.
   */
  replaceStoppedWrite?(operation: Operation, stopped: Operation): Operation;

  /** Adds the write's effect to the ledger. With `isApplied`, the balances include it already. */
  projectLedger?(draft: LedgerDraft, operation: Operation, isApplied: boolean): void;
}

export function buildNavigationFix(href: string): WriteFix {
  return { kind: 'navigate', label: 'Fix', href };
}

/** A type guard for the writes of the resource that has these `kinds`. */
export function createKindGuard<Kind extends string>(kinds: Record<Kind, WriteKind>) {
  return <Write extends { kind: string }>(write: Write): write is Extract<Write, { kind: Kind }> =>
    write.kind in kinds;
}
