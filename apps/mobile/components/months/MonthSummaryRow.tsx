import { router } from 'expo-router';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { formatMonth } from '@/lib/months/calendarMonths';
import { useMonths } from '@/lib/queries/months';
import { joinNames } from '@/lib/trips/describeTrip';

/** Opens the newest month with figures. Renders nothing before the first. */
export function MonthSummaryRow({ formatAmount }: { formatAmount: MoneyFormatter }) {
  const figures = useMonths().data?.[0];
  if (!figures) return null;
  const { month, amounts } = figures;
  const shares = amounts.map(({ shareCents, currency }) => formatAmount(shareCents, currency));

  return (
    <ListGroup>
      <ListRow
        chevron
        icon="chart-bar"
        accessibilityLabel="Your months"
        title="Your months"
        subtitle={`${formatMonth(month, 'MMMM')} cost you ${joinNames(shares)}`}
        onPress={() => router.push({ pathname: '/months', params: { month } })}
      />
    </ListGroup>
  );
}
