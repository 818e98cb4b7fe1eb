import type { Payment } from '@pitsplit/shared';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Section } from '@/components/ui/Section';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { hasEntries } from '@/lib/groups/describeGroup';
import { describeDuePayment, listSuggestedPayments } from '@/lib/groups/payments';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { GroupPaymentSheet } from '../GroupPaymentSheet';
import { ExplanationSheet } from './ExplanationSheet';
import { PaymentAvatars } from './PaymentAvatars';

/** The characters of a description and an amount that fit beside the avatars on a narrow phone. */
const NARROW_ROW_LENGTH = 26;

/** Beyond this many payments, the rest are behind "Show all". The viewer's come first. */
const COLLAPSED_ROW_COUNT = 8;

const NO_COSTS_ROW = {
  icon: 'gas-station',
  title: 'No costs yet',
  subtitle: 'Add each fill-up, toll or ferry as you pay it.',
} as const;
const SETTLED_ROW = {
  icon: 'flag-checkered',
  title: 'Everyone is all square',
  subtitle: 'Done with this group? Archive it from the menu.',
} as const;

function describePaymentCount(count: number): string {
  if (count === 0) return 'Nothing to settle';
  return count === 1 ? '1 payment settles it' : `${count} payments settle it`;
}

interface SuggestedPaymentsProps {
  group: ProjectedGroup;
  format: LedgerFormat;
}

export function SuggestedPayments({ group, format }: SuggestedPaymentsProps) {
  const isNarrow = useIsNarrowWindow();
  const [isExplaining, setIsExplaining] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const [parties, setParties] = useState<Partial<Payment>>();
  const payments = listSuggestedPayments(group, format.viewerId).map((payment) => ({
    ...payment,
    title: describeDuePayment(payment.payer.user, payment.payee.user, format),
    amount: format.formatAmount(payment.amountCents, group.currency),
  }));
  const visiblePayments = isExpanded ? payments : payments.slice(0, COLLAPSED_ROW_COUNT);
  const hasAvatars =
    !isNarrow ||
    payments.every(({ title, amount }) => title.length + amount.length <= NARROW_ROW_LENGTH);
  const explainAction = {
    label: payments.length > 0 ? 'Why these?' : 'See the figures',
    onPress: () => setIsExplaining(true),
  };

  return (
    <>
      {hasEntries(group) && (
        <Section title={describePaymentCount(payments.length)} action={explainAction}>
          <ListGroup>
            {visiblePayments.map(({ fromUser, toUser, payer, payee, title, amount }) => (
              <ListRow
                key={`${fromUser} ${toUser}`}
                testID="suggested-payment"
                chevron={!isNarrow}
                leading={hasAvatars && <PaymentAvatars payer={payer} payee={payee} />}
                title={title}
                titleLineCount={4}
                trailing={<RowAmount value={amount} />}
                onPress={() => setParties({ fromUser, toUser })}
              />
            ))}
            {visiblePayments.length < payments.length && (
              <Button
                variant="text"
                label={`Show all ${payments.length} payments`}
                onPress={() => setIsExpanded(true)}
              />
            )}
            {payments.length === 0 && (
              <ListRow
                iconTone="highlight"
                {...(group.totalCents === 0 ? NO_COSTS_ROW : SETTLED_ROW)}
              />
            )}
          </ListGroup>
        </Section>
      )}
      {group.members.length > 1 && (
        <Button
          variant="text"
          label={payments.length > 0 ? 'Record a different payment' : 'Record a payment'}
          onPress={() => setParties({ fromUser: format.viewerId })}
        />
      )}
      <ExplanationSheet
        visible={isExplaining}
        group={group}
        format={format}
        onClose={() => setIsExplaining(false)}
      />
      {parties && (
        <GroupPaymentSheet
          group={group}
          initialPayment={parties}
          isSuggestion={parties.toUser !== undefined}
          onDismissed={() => setParties(undefined)}
        />
      )}
    </>
  );
}
