import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { spacing } from '@/lib/theme/tokens';
import { getCurrency, isFuelByReceipts } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { describeShareRange } from '../review/describeShareRange';

/** The participants and the total so far. It belongs in the footer, where no list can hide it. */
export function RunningTotal({ form }: { form: TripForm }) {
  const formatAmount = useMoneyFormatter();
  const isLargeText = useIsLargeText();
  const { values, context } = form;
  const { totalCents = 0, trip } = form.parsed;
  const hasCost = totalCents > 0 || !isFuelByReceipts(values, context);
  // At large text the shares would leave the footer no room for the list; Review shows them.
  const shareText =
    trip && hasCost && !isLargeText ? ` · ${describeShareRange(trip, formatAmount)} each` : '';

  return (
    <View accessible testID="running-total" style={styles.row}>
      <BodyText size={13} tone="muted" style={styles.caption}>
        {`${values.participants.length} aboard${hasCost ? shareText : ' · fuel by receipt'}`}
      </BodyText>
      {hasCost && (
        <PixelNumber size={16} tone="highlight" preserveCase style={styles.total}>
          {formatAmount(totalCents, getCurrency(values, context))}
        </PixelNumber>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flex: 1 },
  total: { maxWidth: '50%' },
});
