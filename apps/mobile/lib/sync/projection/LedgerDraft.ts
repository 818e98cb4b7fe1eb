import { getNetCents, type CurrencyCode, type Debt } from '@pitsplit/shared';
import type { KnownUser, LedgerEntry } from '@/lib/api/generated';
import type { CachedLedger } from '../documents';
import type { StoredExpense, StoredGroup, StoredSettlement, StoredTrip } from '../records';
import { GroupDraft } from './GroupDraft';
import type { Projected } from './overlayWrites';

export interface ProjectedLedgerEntry extends LedgerEntry {
  /** True when a pending write involves this user. */
  isPending: boolean;
  /** An own guest's payments with third parties that are pending on this phone, oldest first. */
  pendingSettlements?: StoredSettlement[];
  /** The `changeSequence` of the ledger that this entry is projected from. */
  ledgerSequence?: number;
}

type Balances = LedgerEntry['balances'];

function addToBalances(balances: Balances, currency: CurrencyCode, cents: number): Balances {
  const netCents = (balances.find((item) => item.currency === currency)?.netCents ?? 0) + cents;
  return [...balances.filter((item) => item.currency !== currency), { currency, netCents }]
    .filter((item) => item.netCents !== 0)
    .sort((a, b) => (a.currency < b.currency ? -1 : 1));
}

function addToGuestBalances(
  guest: LedgerEntry,
  { id, displayName, kind }: KnownUser,
  currency: CurrencyCode,
  cents: number,
): void {
  const current = guest.guestBalances.find(({ user }) => user.id === id);
  const row = current ?? { user: { id, displayName }, kind, balances: [] };
  const rows = current ? guest.guestBalances : [...guest.guestBalances, row];
  guest.guestBalances = rows
    .map((item) =>
      item === row ? { ...row, balances: addToBalances(row.balances, currency, cents) } : item,
    )
    .filter(({ balances }) => balances.length > 0);
}

function indexById<Record extends { id: string }>(records: Record[]): Map<string, Record> {
  return new Map(records.map((record) => [record.id, record]));
}

/** A copy of the server's ledger, to which each resource adds the effect of its pending writes. */
export class LedgerDraft {
  readonly entriesByUserId: Map<string, ProjectedLedgerEntry>;
  readonly groupsById: Map<string, GroupDraft>;
  readonly totals: CachedLedger['totals'];
  readonly claims: CachedLedger['claims'];
  /** The versions that the draft's balances count, of the records that queued writes change. */
  readonly tripsById: Map<string, StoredTrip>;
  readonly expensesById: Map<string, StoredExpense>;
  readonly settlementsById: Map<string, StoredSettlement>;

  constructor(
    { entries, totals, records, claims }: CachedLedger,
    groups: Projected<StoredGroup>[],
    readonly userId: string,
  ) {
    this.entriesByUserId = new Map(
      entries.map((entry) => [entry.user.id, { ...entry, isPending: false }]),
    );
    this.groupsById = new Map(groups.map((group) => [group.id, new GroupDraft(group)]));
    this.totals = { ...totals };
    this.claims = claims;
    this.tripsById = indexById(records.trips);
    this.expensesById = indexById(records.expenses);
    this.settlementsById = indexById(records.settlements);
  }

  /** Marks the user's entry as pending, and adds one if the ledger has none. */
  getPendingEntry({ id, displayName, kind }: KnownUser): ProjectedLedgerEntry {
    const entry = this.entriesByUserId.get(id) ?? {
      user: { id, displayName },
      kind,
      isFriend: false,
      isOwnGuest: false,
      isBlocked: false,
      paymentDetails: null,
      tripCount: 0,
      balances: [],
      guestBalances: [],
      lastSettlements: [],
      isPending: true,
    };
    entry.isPending = true;
    this.entriesByUserId.set(id, entry);
    return entry;
  }

  /** Marks the group as pending. Undefined when the user is no longer a member. */
  getPendingGroup(groupId: string): GroupDraft | undefined {
    const group = this.groupsById.get(groupId);
    if (group) group.isPending = true;
    return group;
  }

  /** Adds `sign` times `debts` to the balances of the user and their guests with each of `users`. */
  addDebts(
    debts: readonly Debt[],
    { currency, users }: { currency: CurrencyCode; users: readonly KnownUser[] },
    sign: 1 | -1,
  ): void {
    const otherUsers = users.filter(({ id }) => id !== this.userId);
    for (const user of otherUsers) {
      const cents = sign * getNetCents(debts, this.userId, user.id);
      const entry = cents === 0 ? this.entriesByUserId.get(user.id) : this.getPendingEntry(user);
      if (!entry) continue;
      entry.balances = addToBalances(entry.balances, currency, cents);
      for (const thirdParty of entry.isOwnGuest ? otherUsers : []) {
        const guestCents = sign * getNetCents(debts, user.id, thirdParty.id);
        addToGuestBalances(entry, thirdParty, currency, guestCents);
      }
    }
  }
}
