import type { CurrencyCode } from '@pitsplit/shared';
import { useState } from 'react';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Section } from '@/components/ui/Section';
import type { GuestBalance, UserSummary } from '@/lib/api/generated';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedLedgerEntry } from '@/lib/sync/projection/projectLedger';
import { describeGuestBalance } from './describeGuestBalance';
import { GuestPaymentSheet } from './GuestPaymentSheet';

interface GuestBalancesProps {
  /** One of the user's own guests. */
  entry: ProjectedLedgerEntry;
  format: LedgerFormat;
}

/** The guest's open balances with everyone but the user, who can mark each paid. */
export function GuestBalances({ entry, format }: GuestBalancesProps) {
  const [selection, setSelection] = useState<{ otherUser: UserSummary; currency: CurrencyCode }>();

  function renderRows({ user, kind, balances }: GuestBalance) {
    return balances.map((balance) => (
      <ListRow
        key={user.id + balance.currency}
        testID="guest-balance"
        leading={<UserAvatar userId={user.id} kind={kind} />}
        title={describeGuestBalance(entry.user, user, balance.netCents, format)}
        trailing={
          <RowAmount
            value={format.formatAmount(Math.abs(balance.netCents), balance.currency)}
            caption="Mark paid"
            tone="highlight"
          />
        }
        onPress={() => setSelection({ otherUser: user, currency: balance.currency })}
      />
    ));
  }

  return (
    <>
      {entry.guestBalances.length > 0 && (
        <Section title="With others">
          <ListGroup>{entry.guestBalances.flatMap(renderRows)}</ListGroup>
        </Section>
      )}
      {selection && (
        <GuestPaymentSheet
          guest={entry}
          {...selection}
          format={format}
          onDismissed={() => setSelection(undefined)}
        />
      )}
    </>
  );
}
