import { formatMoney, getExpenseTotalCents, type CurrencyCode } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { PixelScene } from '@/components/arcade/PixelScene';
import { TripTags } from '@/components/trips/TripTags';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { useHasRoomForScene } from '@/components/ui/useHasRoomForScene';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { Expense } from '@/lib/api/generated';
import { describeRate } from '@/lib/conversion/conversion';
import { formatDayAndTime, parseTripAt } from '@/lib/dates';
import {
  describePayer,
  getExpenseTitle,
  getExpenseUser,
  isExpenseCounted,
} from '@/lib/expenses/describeExpense';
import { getObjectName } from '@/lib/groups/members';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import { spacing } from '@/lib/theme/tokens';
import { getExpenseIcon } from '../kindIcons';

interface ExpenseSummaryCardProps {
  expense: Projected<Expense>;
  groupCurrency: CurrencyCode;
  format: LedgerFormat;
}

export function ExpenseSummaryCard({ expense, groupCurrency, format }: ExpenseSummaryCardProps) {
  const { amountCents, convertedTotalCents, currency } = expense;
  const isCounted = isExpenseCounted(expense);
  const tone = isCounted ? 'highlight' : 'muted';
  const creatorName = getObjectName(getExpenseUser(expense, expense.creatorId), format);
  const payerText = describePayer(expense, format);
  const caption =
    convertedTotalCents === null
      ? payerText
      : `${payerText} ${formatMoney(Math.abs(amountCents), currency, { showCode: true })}\n${describeRate({ totalCents: amountCents, convertedTotalCents }, { currency, groupCurrency })}`;
  const isLargeText = useIsLargeText();
  const hasScene = useHasRoomForScene();

  return (
    <Card flush glow={isCounted}>
      {hasScene && <PixelScene name="fuelStation" />}
      <View style={styles.body}>
        <View style={styles.heading}>
          {!isLargeText && <IconTile icon={getExpenseIcon(expense)} tone={tone} />}
          <View style={styles.text}>
            <View style={styles.titleLine}>
              <BodyText bold size={17} style={styles.title}>
                {getExpenseTitle(expense)}
              </BodyText>
              <TripTags trip={expense} />
            </View>
            <BodyText size={13} tone="muted">
              {`${formatDayAndTime(parseTripAt(expense.spentAt))} · added by ${creatorName}`}
            </BodyText>
          </View>
        </View>
        <Divider />
        <View accessible>
          <PixelNumber size={32} tone={tone} glow={isCounted} preserveCase>
            {format.formatAmount(getExpenseTotalCents(expense), groupCurrency)}
          </PixelNumber>
          <BodyText size={13} tone="muted">
            {caption}
          </BodyText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
});
