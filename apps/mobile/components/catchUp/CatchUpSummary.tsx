import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowAmount } from '@/components/ui/RowAmount';
import type { Trip } from '@/lib/api/generated';
import {
  DAY_PROBLEMS,
  describeBorrowedVehicles,
  sumTrips,
  type DayPlan,
} from '@/lib/catchUp/planDays';
import { formatWeekdayDate, parseTripAt } from '@/lib/dates';
import { formatCount } from '@/lib/formatCount';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { describeExtraCosts } from '@/lib/repeat/describeRepeat';
import type { TripFormContext } from '@/lib/tripForm/context';

interface CatchUpSummaryProps {
  plans: DayPlan[];
  /** Those of `plans`. */
  trips: Trip[];
  context: TripFormContext;
}

/** What confirming would log, in every week, or the first day that prevents it. */
export function CatchUpSummary({ plans, trips, context }: CatchUpSummaryProps) {
  const formatAmount = useMoneyFormatter();
  const failedPlan = plans.find((plan) => 'problem' in plan);
  if (failedPlan) {
    const day = formatWeekdayDate(parseTripAt(failedPlan.dateKey));
    return <Notice kind="error" message={`${day} ${DAY_PROBLEMS[failedPlan.problem].message}`} />;
  }
  const [firstTrip] = trips;
  if (!firstTrip) return null;

  const { currency } = firstTrip;
  const { totalCents, shareCents, netCents } = sumTrips(trips, context.userId);
  const vehicleSentences = describeBorrowedVehicles(trips, context);
  const lines = [
    `Your share ${formatAmount(shareCents, currency)}`,
    ...describeExtraCosts(firstTrip, formatAmount).map((line) => `${line} a lap`),
  ];
  return (
    <>
      <Card flush>
        <ListRow
          testID="catch-up-summary"
          title={`${formatCount(trips.length, 'lap')} · ${formatAmount(totalCents, currency)}`}
          subtitle={lines.join('\n')}
          trailing={
            netCents !== 0 && (
              <RowAmount
                value={formatAmount(netCents, currency, { showSign: true })}
                tone={netCents > 0 ? 'secondary' : 'primary'}
                caption={netCents > 0 ? 'you get back' : 'you owe'}
              />
            )
          }
        />
      </Card>
      {vehicleSentences.length > 0 && (
        <Notice icon="car-side" message={vehicleSentences.join('\n')} />
      )}
    </>
  );
}
