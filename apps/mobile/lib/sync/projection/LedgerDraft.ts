import type { CurrencyCode } from '@pitsplit/shared';
import type { LedgerEntry } from '@/lib/api/generated';
import type { CachedLedger, Counterparty, StoredSettlement, StoredTrip } from '../records';

export interface ProjectedLedgerEntry extends LedgerEntry {
  /** True when a pending write involves this user. */
  isPending: boolean;
  /** The `changeSequence` of the ledger that this entry is projected from. */
  ledgerSequence?: number;
}

/** A copy of the server's ledger, to which each resource adds the effect of its pending writes. */
export class LedgerDraft {
  readonly entriesByUserId: Map<string, ProjectedLedgerEntry>;
  readonly totals: CachedLedger['totals'];
  /** The versions that the draft's balances count, of the records that queued writes change. */
  readonly tripsById: Map<string, StoredTrip>;
  readonly settlementsById: Map<string, StoredSettlement>;

  constructor(
    { entries, totals, records }: CachedLedger,
    readonly userId: string,
  ) {
    this.entriesByUserId = new Map(
      entries.map((entry) => [entry.user.id, { ...entry, isPending: false }]),
    );
    this.totals = { ...totals };
    this.tripsById = new Map(records.trips.map((trip) => [trip.id, trip]));
    this.settlementsById = new Map(records.settlements.map((item) => [item.id, item]));
  }

  /** Marks the user's entry as pending, and adds one if the ledger has none. */
  getPendingEntry({ user, kind }: Counterparty): ProjectedLedgerEntry {
    const entry = this.entriesByUserId.get(user.id) ?? {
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
    this.entriesByUserId.set(user.id, entry);
    return entry;
  }

  addToBalance(entry: LedgerEntry, currency: CurrencyCode, cents: number): void {
    const netCents =
      (entry.balances.find((item) => item.currency === currency)?.netCents ?? 0) + cents;
    entry.balances = [
      ...entry.balances.filter((item) => item.currency !== currency),
      { currency, netCents },
    ]
      .filter((item) => item.netCents !== 0)
      .sort((a, b) => (a.currency < b.currency ? -1 : 1));
  }
}
