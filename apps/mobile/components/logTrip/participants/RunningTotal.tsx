import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { useFontScale } from '@/components/ui/useFontScale';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { measureLongestWordEm } from '@/lib/theme/bodyFont';
import { spacing } from '@/lib/theme/tokens';
import { getCurrency, isFuelByReceipts } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { describeShareRange } from '../review/describeShareRange';

const CAPTION_SIZE = 13;
/** A taller footer would leave no room for the list above it. */
const MAX_CAPTION_SCALE = 1.3;

/** The participants and the total so far. It belongs in the footer, where no list can hide it. */
export function RunningTotal({ form }: { form: TripForm }) {
  const formatAmount = useMoneyFormatter();
  const fontScale = Math.min(useFontScale(), MAX_CAPTION_SCALE);
  const { values, context } = form;
  const { totalCents = 0, trip } = form.parsed;
  const hasCost = totalCents > 0 || !isFuelByReceipts(values, context);
  const shareText = trip && hasCost ? ` · ${describeShareRange(trip, formatAmount)} each` : '';
  const caption = `${values.participants.length} aboard${hasCost ? shareText : ' · fuel by receipt'}`;
  // The total wraps below the caption before a range of shares would break.
  const rangeWidth = measureLongestWordEm(caption) * CAPTION_SIZE * fontScale;

  return (
    <View accessible testID="running-total" style={styles.row}>
      <BodyText
        size={CAPTION_SIZE}
        tone="muted"
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        style={[styles.caption, { flexBasis: rangeWidth }]}
      >
        {caption}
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  caption: { flexGrow: 1, flexShrink: 1 },
  total: { maxWidth: '50%' },
});
