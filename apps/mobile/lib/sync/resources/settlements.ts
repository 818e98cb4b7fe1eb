import { convertPaymentToDebt, getNetCents, type CurrencyCode } from '@pitsplit/shared';
import { z } from 'zod';
import { describeErrorCode } from '@/lib/api/errorMessages';
import * as api from '@/lib/api/generated';
import { overlayWrites, type Projected } from '../projection/overlayWrites';
import type { TrackedWrite } from '../projection/trackWrites';
import {
  counterpartySchema,
  settlementSchema,
  type Counterparty,
  type StoredSettlement,
} from '../records';
import {
  createKindGuard,
  type Refusal,
  type Resolution,
  type Resource,
  type WriteContext,
  type WriteFix,
} from './resource';

const payloadSchema = z.object({ entity: settlementSchema, counterparty: counterpartySchema });

const createOperationSchema = z.object({
  kind: z.literal('settlement.create'),
  payload: payloadSchema.extend({
    lastSettlementId: z.string().nullable(),
    /** Absent when a release without this field has attempted the write. */
    paidAt: z.string().optional(),
    /** Covers the settlements with a user whom the ledger does not list. */
    ledgerSequence: z.number().optional(),
    allowOverpayment: z.boolean().optional(),
  }),
});

export const settlementOperationSchema = z.discriminatedUnion('kind', [
  createOperationSchema,
  z.object({ kind: z.literal('settlement.void'), payload: payloadSchema }),
]);

type SettlementOperation = z.output<typeof settlementOperationSchema>;
type CreateOperation = z.output<typeof createOperationSchema>;

/** A ledger entry, with the `changeSequence` of the ledger in which the user saw it. */
export type SettlementBasis = api.LedgerEntry & { ledgerSequence?: number };

const KINDS = {
  'settlement.create': { action: 'create', label: 'Payment' },
  'settlement.void': { action: 'remove', label: 'Payment voided' },
} as const;

export const isSettlementWrite = createKindGuard(KINDS);

/** The settlement after the server has received `operation`, given that it holds `current`. */
function applyOperation(current: StoredSettlement, operation: SettlementOperation) {
  if (operation.kind === 'settlement.create' || current.voidedAt !== null) return current;
  const { voidedAt, voidedBy } = operation.payload.entity;
  return { ...current, voidedAt, voidedBy };
}

export function getLastSettlementId(entry: api.LedgerEntry, currency: CurrencyCode): string | null {
  return entry.lastSettlements.find((item) => item.currency === currency)?.settlementId ?? null;
}

/** A refused payment can be recorded again on top of the balance that the ledger has now. */
function findConflictResolution(
  { payload }: CreateOperation,
  { code, entries, ledgerSequence, formatAmount }: Refusal,
): Resolution {
  const { entity, counterparty } = payload;
  const { amountCents, currency } = entity;
  const entry = entries?.find(({ user }) => user.id === counterparty.user.id);
  const netCents = entry?.balances.find((item) => item.currency === currency)?.netCents ?? 0;
  const owedCents = Math.max(0, entity.fromUser === counterparty.user.id ? netCents : -netCents);
  const amount = formatAmount(amountCents, currency);
  const owedAmount = formatAmount(owedCents, currency);
  const balance = `${owedCents === 0 ? 'Nothing' : owedAmount} is owed now.`;

  const buildFix = (label: string, fixCents: number): WriteFix => ({
    kind: 'resubmit',
    label,
    operation: {
      kind: 'settlement.create',
      payload: {
        entity: { ...entity, amountCents: fixCents },
        counterparty,
        paidAt: entity.paidAt,
        lastSettlementId: entry ? getLastSettlementId(entry, currency) : payload.lastSettlementId,
        ledgerSequence,
        allowOverpayment: fixCents > owedCents,
      },
    },
  });

  // The server puts a debt on the payment's recipient only if they are a friend, or record it.
  const canOverpay = entry?.isFriend || entry?.isOwnGuest || entity.toUser === entity.createdBy;
  const canRecord = canOverpay || amountCents <= owedCents;

  if (code === 'newer_settlement') {
    const resolution = { reason: describeErrorCode(code), canRetry: false };
    if (!canRecord) return { ...resolution, advice: balance, fixes: [] };
    return {
      ...resolution,
      advice: `${balance} Is this ${amount} a second payment? If it’s the same one, discard it.`,
      fixes: [buildFix('It’s a second payment', amountCents)],
    };
  }

  const fixes = canRecord ? [buildFix('Record anyway', amountCents)] : [];
  if (owedCents > 0 && owedCents < amountCents) {
    fixes.push(buildFix(`Record ${owedAmount}`, owedCents));
  }
  return {
    reason: 'The balance changed before this payment was sent.',
    advice: canRecord ? `${balance} If the ${amount} really was paid, record it anyway.` : balance,
    fixes,
    canRetry: false,
  };
}

export const settlementResource: Resource<SettlementOperation> = {
  kinds: KINDS,
  changedResource: 'ledger',
  icon: 'check-decagram',

  sendWrite(request, { kind, payload }) {
    const { id, fromUser, toUser, amountCents, currency } = payload.entity;
    if (kind === 'settlement.void') return api.voidSettlement({ ...request, path: { id } });
    const { lastSettlementId, ledgerSequence, paidAt, allowOverpayment } = payload;
    const payment = { id, fromUser, toUser, amountCents, currency };
    return api.createSettlement({
      ...request,
      body: { ...payment, lastSettlementId, ledgerSequence, paidAt, allowOverpayment },
    });
  },

  describeWrite({ payload: { entity, counterparty } }, { formatAmount, getUserLabel }) {
    const name = getUserLabel(counterparty.user);
    const subject =
      entity.fromUser === counterparty.user.id ? `${name} paid you` : `You paid ${name}`;
    return { subject, amount: formatAmount(entity.amountCents, entity.currency) };
  },

  findResolution(operation, refusal) {
    const isConflict = refusal.code === 'newer_settlement' || refusal.code === 'overpayment';
    if (operation.kind !== 'settlement.create' || !isConflict) return {};
    return refusal.entries ? findConflictResolution(operation, refusal) : { canRetry: false };
  },

  listAffectedUserIds: ({ payload: { entity } }) => [entity.fromUser, entity.toUser],

  // The amount was chosen against a balance that counts the pair's earlier writes.
  mustFollow: ({ payload: { entity } }, earlierUserIds) =>
    earlierUserIds.includes(entity.fromUser) && earlierUserIds.includes(entity.toUser),

  detachWrite(operation, abandoned) {
    if (operation.kind !== 'settlement.create' || abandoned.kind !== 'settlement.create') {
      return operation;
    }
    const { entity, lastSettlementId } = abandoned.payload;
    if (operation.payload.lastSettlementId !== entity.id) return operation;
    return { ...operation, payload: { ...operation.payload, lastSettlementId } };
  },

  replaceUser(operation, replacedUserId, user) {
    const { entity, counterparty } = operation.payload;
    const replaceId = (id: string) => (id === replacedUserId ? user.id : id);
    const payload = {
      ...operation.payload,
      entity: { ...entity, fromUser: replaceId(entity.fromUser), toUser: replaceId(entity.toUser) },
      counterparty: { ...counterparty, user },
    };
    return settlementOperationSchema.parse({ kind: operation.kind, payload });
  },

  projectLedger(draft, operation, isApplied) {
    const { entity, counterparty } = operation.payload;
    const { id, currency } = entity;
    const entry = draft.getPendingEntry(counterparty);
    const isCreate = operation.kind === 'settlement.create';
    const current = draft.settlementsById.get(id);
    if (isApplied || (current && applyOperation(current, operation) === current)) return;

    draft.settlementsById.set(id, entity);
    const netCents = getNetCents([convertPaymentToDebt(entity)], draft.userId, entry.user.id);
    draft.addToBalance(entry, currency, isCreate ? netCents : -netCents);
    if (isCreate) {
      const otherCurrencies = entry.lastSettlements.filter((item) => item.currency !== currency);
      entry.lastSettlements = [...otherCurrencies, { currency, settlementId: id }];
    }
  },
};

export function projectSettlements(
  settlements: readonly StoredSettlement[],
  writes: readonly TrackedWrite[],
): Projected<StoredSettlement>[] {
  return overlayWrites(settlements, writes.filter(isSettlementWrite), applyOperation);
}

/**
 * Records a payment towards the balance with `entry`, from whichever of the two owes it.
 * `entry` is the projected entry as the user saw it when they chose the amount: if the other user
 * has recorded a payment since, the server refuses this one and the user is asked.
 * Resolves with the settlement's id.
 */
export async function recordSettlement(
  context: WriteContext,
  entry: SettlementBasis,
  { currency, amountCents }: { currency: CurrencyCode; amountCents: number },
): Promise<string> {
  const { user, kind, ledgerSequence } = entry;
  const isOwed = entry.balances.some((item) => item.currency === currency && item.netCents > 0);
  const paidAt = new Date(context.getNowMs()).toISOString();
  const entity: StoredSettlement = {
    id: context.createUuid(),
    fromUser: isOwed ? user.id : context.userId,
    toUser: isOwed ? context.userId : user.id,
    amountCents,
    currency,
    createdBy: context.userId,
    createdAt: paidAt,
    paidAt,
    voidedAt: null,
    voidedBy: null,
    changeSequence: 0,
  };
  const lastSettlementId = getLastSettlementId(entry, currency);
  await context.submitWrite({
    kind: 'settlement.create',
    payload: { entity, counterparty: { user, kind }, lastSettlementId, ledgerSequence, paidAt },
  });
  return entity.id;
}

export function voidSettlement(
  context: WriteContext,
  settlement: StoredSettlement,
  counterparty: Counterparty,
): Promise<void> {
  const voidedAt = new Date(context.getNowMs()).toISOString();
  return context.submitWrite({
    kind: 'settlement.void',
    payload: { entity: { ...settlement, voidedAt, voidedBy: context.userId }, counterparty },
  });
}
