import type { CurrencyCode, Payment } from '@pitsplit/shared';
import { z } from 'zod';
import * as api from '@/lib/api/generated';
import type { ProjectedGroup } from '../projection/GroupDraft';
import type { ProjectedLedgerEntry } from '../projection/LedgerDraft';
import { overlayWrites, type Projected } from '../projection/overlayWrites';
import {
  addSettlementToLedger,
  markSettlementPending,
  resolveSettlementClaims,
} from '../projection/settlementEffect';
import type { TrackedWrite } from '../projection/trackWrites';
import {
  counterpartySchema,
  settlementSchema,
  type Counterparty,
  type StoredSettlement,
} from '../records';
import { listGuestIds } from './entries';
import { createKindGuard, type Resource, type WriteContext } from './resource';
import {
  findConflictResolution,
  findLastPendingId,
  getLastSettlementId,
} from './settlementConflicts';

const payloadSchema = z.object({
  entity: settlementSchema,
  /** Absent for a payment in a group, or between a guest and a third party. `entity` names those. */
  counterparty: counterpartySchema.optional(),
});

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
export type SettlementCreatePayload = z.output<typeof createOperationSchema>['payload'];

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

function listParties({ entity, counterparty }: SettlementOperation['payload']): api.KnownUser[] {
  return counterparty ? [{ ...counterparty.user, kind: counterparty.kind }] : entity.users;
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
    const groupId = payload.entity.groupId ?? undefined;
    return api.createSettlement({
      ...request,
      body: { ...payment, lastSettlementId, ledgerSequence, paidAt, allowOverpayment, groupId },
    });
  },

  describeWrite({ payload }, { userId, formatAmount, getUserLabel }) {
    const { fromUser, toUser, amountCents, currency } = payload.entity;
    const getName = (id: string) => {
      const user = listParties(payload).find((party) => party.id === id);
      return user ? getUserLabel(user) : 'Someone';
    };
    const payer = fromUser === userId ? 'You' : getName(fromUser);
    const payee = toUser === userId ? 'you' : getName(toUser);
    return { subject: `${payer} paid ${payee}`, amount: formatAmount(amountCents, currency) };
  },

  findResolution(operation, refusal) {
    const isConflict = refusal.code === 'newer_settlement' || refusal.code === 'overpayment';
    if (operation.kind !== 'settlement.create' || !isConflict) return {};
    return refusal.entries
      ? findConflictResolution(operation.payload, refusal)
      : { canRetry: false };
  },

  listAffectedUserIds: ({ payload: { entity } }) => [entity.fromUser, entity.toUser],

  listGuestIds: ({ payload }) => listGuestIds(listParties(payload)),

  getGroupId: ({ payload }) => payload.entity.groupId,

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
    const users = entity.users.map((item) =>
      item.id === replacedUserId ? { ...item, ...user } : item,
    );
    const payload = {
      ...operation.payload,
      entity: {
        ...entity,
        fromUser: replaceId(entity.fromUser),
        toUser: replaceId(entity.toUser),
        users,
      },
      counterparty: counterparty && { ...counterparty, user },
    };
    return settlementOperationSchema.parse({ kind: operation.kind, payload });
  },

  projectLedger(draft, operation, isApplied) {
    const { payload } = operation;
    const settlement = resolveSettlementClaims(
      { ...payload.entity, users: listParties(payload) },
      draft.claims,
    );
    const isCreate = operation.kind === 'settlement.create';
    const current = draft.settlementsById.get(settlement.id);
    const isCounted = isApplied || (current && applyOperation(current, operation) === current);
    markSettlementPending(draft, settlement, isCreate && !isCounted);
    if (isCounted) return;

    draft.settlementsById.set(settlement.id, settlement);
    addSettlementToLedger(draft, settlement, isCreate ? 1 : -1);
  },
};

export function projectSettlements(
  settlements: readonly StoredSettlement[],
  writes: readonly TrackedWrite[],
): Projected<StoredSettlement>[] {
  return overlayWrites(settlements, writes.filter(isSettlementWrite), applyOperation);
}

type NewSettlement = Payment & Pick<StoredSettlement, 'groupId' | 'currency' | 'users'>;

/** Resolves with the settlement's id. */
async function submitSettlement(
  context: WriteContext,
  settlement: NewSettlement,
  basis: Pick<SettlementCreatePayload, 'counterparty' | 'lastSettlementId' | 'ledgerSequence'>,
): Promise<string> {
  const paidAt = new Date(context.getNowMs()).toISOString();
  const entity: StoredSettlement = {
    ...settlement,
    id: context.createUuid(),
    overpaidCents: 0,
    createdBy: context.userId,
    createdAt: paidAt,
    paidAt,
    voidedAt: null,
    voidedBy: null,
    changeSequence: 0,
  };
  await context.submitWrite({ kind: 'settlement.create', payload: { ...basis, entity, paidAt } });
  return entity.id;
}

/** Whoever owes pays. A positive `netCents` in `balances` is owed to `userId`. */
function getDirection(
  userId: string,
  { user, balances }: Pick<api.LedgerEntry, 'user' | 'balances'>,
  currency: CurrencyCode,
) {
  const isOwed = balances.some((item) => item.currency === currency && item.netCents > 0);
  return isOwed ? { fromUser: user.id, toUser: userId } : { fromUser: userId, toUser: user.id };
}

const toKnownUser = ({ user, kind }: Counterparty): api.KnownUser => ({ ...user, kind });

// Each of these takes the projected entry or group as the user saw it when they chose the amount. If
// someone else has recorded a payment since, the server refuses this one and the user is asked.

/** Records a payment towards the balance with `entry`, from whichever of the two owes it. */
export function recordSettlement(
  context: WriteContext,
  entry: SettlementBasis,
  { currency, amountCents }: { currency: CurrencyCode; amountCents: number },
): Promise<string> {
  const { user, kind, ledgerSequence } = entry;
  const direction = getDirection(context.userId, entry, currency);
  return submitSettlement(
    context,
    { ...direction, amountCents, currency, groupId: null, users: [toKnownUser(entry)] },
    {
      counterparty: { user, kind },
      lastSettlementId: getLastSettlementId(entry, currency),
      ledgerSequence,
    },
  );
}

/** Records a payment towards the balance of the user's own guest with `otherUserId`. */
export function recordGuestPayment(
  context: WriteContext,
  guest: ProjectedLedgerEntry,
  otherUserId: string,
  { currency, amountCents }: { currency: CurrencyCode; amountCents: number },
): Promise<string> {
  const other = guest.guestBalances.find(({ user }) => user.id === otherUserId);
  if (!other) throw new Error(`Guest ${guest.user.id} has no balance with user ${otherUserId}`);
  const direction = getDirection(guest.user.id, other, currency);
  const users = [guest, other].map(toKnownUser);
  const settlement = { ...direction, amountCents, currency, groupId: null, users };
  return submitSettlement(context, settlement, {
    lastSettlementId: findLastPendingId(guest.pendingSettlements, settlement),
    ledgerSequence: guest.ledgerSequence,
  });
}

export function recordGroupPayment(
  context: WriteContext,
  group: ProjectedGroup,
  { fromUser, toUser, amountCents }: Payment,
): Promise<string> {
  const users = group.members
    .filter(({ user }) => [fromUser, toUser, context.userId].includes(user.id))
    .map(toKnownUser);
  const { id: groupId, currency, ledgerSequence } = group;
  const settlement = { fromUser, toUser, amountCents, currency, groupId, users };
  const lastSettlementId = findLastPendingId(group.pendingSettlements, settlement);
  return submitSettlement(context, settlement, { lastSettlementId, ledgerSequence });
}

/** `counterparty` is the other party of a payment that the user made or received outside a group. */
export function voidSettlement(
  context: WriteContext,
  settlement: StoredSettlement,
  counterparty?: Counterparty,
): Promise<void> {
  const voidedAt = new Date(context.getNowMs()).toISOString();
  const entity = { ...settlement, voidedAt, voidedBy: context.userId };
  const isOwnPayment = [entity.fromUser, entity.toUser].includes(context.userId);
  return context.submitWrite({
    kind: 'settlement.void',
    payload: { entity, counterparty: isOwnPayment ? counterparty : undefined },
  });
}
