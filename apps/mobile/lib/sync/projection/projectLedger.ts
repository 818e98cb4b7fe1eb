import {
  calculateDebts,
  convertPaymentToDebt,
  getNetCents,
  getParticipantTotals,
  type CurrencyCode,
} from '@pitsplit/shared';
import type { Ledger, LedgerEntry, Settlement, Trip } from '@/lib/api/generated';
import type { Counterparty, PendingWrite } from '../pendingWrite';
import type { TrackedWrite } from './trackWrites';

export interface ProjectedLedgerEntry extends LedgerEntry {
  /** True when a pending write involves this user. */
  isPending: boolean;
}

export interface ProjectedLedger {
  entries: ProjectedLedgerEntry[];
  totals: Ledger['totals'];
}

interface LedgerDraft {
  userId: string;
  entriesByUserId: Map<string, ProjectedLedgerEntry>;
  /** Each trip's version after the writes that have been projected so far. */
  pendingTripsById: Map<string, Trip>;
  totals: Ledger['totals'];
}

/** 1 adds a record's effect, -1 takes it back, and 0 only marks its users as pending. */
type Multiplier = 1 | 0 | -1;

function getPendingEntry(draft: LedgerDraft, { user, kind }: Counterparty): ProjectedLedgerEntry {
  const entry = draft.entriesByUserId.get(user.id) ?? {
    user,
    kind,
    isFriend: false,
    isOwnGuest: false,
    tripCount: 0,
    balances: [],
    lastSettlements: [],
    isPending: true,
  };
  entry.isPending = true;
  draft.entriesByUserId.set(user.id, entry);
  return entry;
}

function addToBalance(entry: LedgerEntry, currency: CurrencyCode, cents: number) {
  const netCents =
    (entry.balances.find((item) => item.currency === currency)?.netCents ?? 0) + cents;
  entry.balances = [
    ...entry.balances.filter((item) => item.currency !== currency),
    { currency, netCents },
  ]
    .filter((item) => item.netCents !== 0)
    .sort((a, b) => (a.currency < b.currency ? -1 : 1));
}

function applyTrip(draft: LedgerDraft, trip: Trip, multiplier: Multiplier) {
  if (trip.status !== 'active') return;
  const debts = calculateDebts(trip.participants);
  for (const participant of trip.participants) {
    const { userId: id, displayName, kind } = participant;
    if (id === draft.userId) {
      draft.totals.tripCount += multiplier;
      draft.totals.totalKm += multiplier * getParticipantTotals(trip, participant).totalKm;
    } else {
      const entry = getPendingEntry(draft, { user: { id, displayName }, kind });
      entry.tripCount += multiplier;
      addToBalance(entry, trip.currency, multiplier * getNetCents(debts, draft.userId, id));
    }
  }
}

function applySettlement(
  draft: LedgerDraft,
  { entity, counterparty }: { entity: Settlement; counterparty: Counterparty },
  multiplier: Multiplier,
) {
  const { currency } = entity;
  const entry = getPendingEntry(draft, counterparty);
  const netCents = getNetCents([convertPaymentToDebt(entity)], draft.userId, entry.user.id);
  addToBalance(entry, currency, multiplier * netCents);
  if (multiplier === 1) {
    const otherCurrencies = entry.lastSettlements.filter((item) => item.currency !== currency);
    entry.lastSettlements = [...otherCurrencies, { currency, settlementId: entity.id }];
  }
}

function applyWrite(draft: LedgerDraft, write: PendingWrite, isInLedger: boolean) {
  const add = isInLedger ? 0 : 1;
  const subtract = isInLedger ? 0 : -1;
  switch (write.kind) {
    case 'trip.create':
    case 'trip.update':
    case 'trip.delete': {
      const { entity } = write.payload;
      if (write.kind !== 'trip.create') {
        // An earlier write can resume after this one was made, and is then what this one replaces.
        applyTrip(draft, draft.pendingTripsById.get(entity.id) ?? write.payload.previous, subtract);
      }
      draft.pendingTripsById.set(entity.id, entity);
      return applyTrip(draft, entity, add);
    }
    case 'settlement.create':
      return applySettlement(draft, write.payload, add);
    case 'settlement.void':
      return applySettlement(draft, write.payload, subtract);
    case 'guest.create':
    case 'guest.rename': {
      const entry = getPendingEntry(draft, { user: write.payload.entity, kind: 'guest' });
      entry.user = write.payload.entity;
      entry.isOwnGuest = true;
    }
  }
}

/** The server's ledger plus each pending write that it does not include yet. */
export function projectLedger(
  ledger: Ledger,
  writes: readonly TrackedWrite[],
  userId: string,
): ProjectedLedger {
  const draft: LedgerDraft = {
    userId,
    entriesByUserId: new Map(
      ledger.entries.map((entry) => [entry.user.id, { ...entry, isPending: false }]),
    ),
    pendingTripsById: new Map(),
    totals: { ...ledger.totals },
  };
  const appliedWriteIds = new Set(ledger.appliedWriteIds);
  for (const write of writes) {
    if (write.state === 'pending') applyWrite(draft, write, appliedWriteIds.has(write.id));
  }
  return { entries: [...draft.entriesByUserId.values()], totals: draft.totals };
}
