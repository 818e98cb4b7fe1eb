import { formatMoney } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Divider } from '@/components/ui/Divider';
import type { Trip } from '@/lib/api/generated';
import { spacing } from '@/lib/theme/tokens';
import { describeSplit, listCostLines, type CostLine } from '@/lib/trips/costLines';
import { useTripFormat } from '@/lib/trips/useTripFormat';
import { useTripLabeler } from '@/lib/users/useTripLabeler';

/** The itemised arithmetic of a trip's cost, for use inside a card. */
export function CostBreakdown({ trip }: { trip: Trip }) {
  const format = useTripFormat(trip.currency);
  const labelTrip = useTripLabeler();

  function renderLine({ label, details, amountCents }: CostLine, index = -1) {
    return (
      <View key={index} accessible>
        <View style={styles.heading}>
          <BodyText bold>{label}</BodyText>
          <BodyText bold>{formatMoney(amountCents, trip.currency, format)}</BodyText>
        </View>
        {details.map((detail) => (
          <BodyText key={detail} size={13} tone="muted">
            {detail}
          </BodyText>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.lines}>
      {listCostLines(labelTrip(trip), format).map(renderLine)}
      <Divider />
      {renderLine({ label: 'Total', details: [describeSplit(trip)], amountCents: trip.totalCost })}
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
