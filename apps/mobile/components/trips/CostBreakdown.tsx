import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Divider } from '@/components/ui/Divider';
import type { Trip } from '@/lib/api/generated';
import { describeRate } from '@/lib/conversion/conversion';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useGroup } from '@/lib/queries/groups';
import { spacing } from '@/lib/theme/tokens';
import { listCostLines, type CostLine } from '@/lib/trips/costLines';
import { listSplitLines } from '@/lib/trips/splitLines';
import { useTripFormat } from '@/lib/trips/useTripFormat';
import { useTripLabeler } from '@/lib/users/useTripLabeler';

function CostItem({ label, details, amount }: Omit<CostLine, 'amountCents'> & { amount: string }) {
  return (
    <View accessible>
      <View style={styles.heading}>
        <BodyText bold>{label}</BodyText>
        <BodyText bold>{amount}</BodyText>
      </View>
      {details.map((detail, index) => (
        <BodyText key={index} size={13} tone="muted">
          {detail}
        </BodyText>
      ))}
    </View>
  );
}

/** The itemised arithmetic of a trip's cost, for use inside a card. */
export function CostBreakdown({ trip }: { trip: Trip }) {
  const format = useTripFormat(trip.currency);
  const formatAmount = useMoneyFormatter();
  const labeledTrip = useTripLabeler()(trip);
  const { group } = useGroup(trip.groupId);
  const { currency, totalCost, convertedTotalCents } = trip;

  return (
    <View style={styles.lines}>
      {listCostLines(labeledTrip, format).map(({ amountCents, ...line }, index) => (
        <CostItem key={index} {...line} amount={formatAmount(amountCents, currency)} />
      ))}
      <Divider />
      <CostItem
        label="Total"
        details={listSplitLines(labeledTrip, format)}
        amount={formatAmount(totalCost, currency)}
      />
      {group && convertedTotalCents !== null && totalCost > 0 && (
        <CostItem
          label={`In ${group.currency}`}
          details={[
            describeRate(
              { totalCents: totalCost, convertedTotalCents },
              { currency, groupCurrency: group.currency },
            ),
          ]}
          amount={formatAmount(convertedTotalCents, group.currency)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { alignSelf: 'stretch', gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
