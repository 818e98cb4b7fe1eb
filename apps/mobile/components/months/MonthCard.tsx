import { StyleSheet, View } from 'react-native';
import { FigureStrip } from '@/components/arcade/FigureStrip';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { PixelNumber } from '@/components/ui/PixelNumber';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { describeShare, listMonthFigures } from '@/lib/months/describeMonth';
import type { MonthSummary } from '@/lib/months/summarizeMonth';
import { spacing } from '@/lib/theme/tokens';
import { MonthBars } from './MonthBars';
import { MonthStepper } from './MonthStepper';

interface MonthCardProps {
  summary: MonthSummary;
  format: LedgerFormat;
  onMonthChange: (month: string) => void;
}

export function MonthCard({ summary, format, onMonthChange }: MonthCardProps) {
  const { figures, range, currency, shareCents } = summary;
  const { formatAmount, distanceUnit } = format;
  const isEmpty = figures.amounts.length === 0;

  return (
    <Card glow style={styles.card}>
      <View>
        <MonthStepper month={figures.month} range={range} onChange={onMonthChange} />
        <View accessible testID="month-share" style={styles.headline}>
          <PixelNumber
            size={32}
            tone={isEmpty ? 'muted' : 'highlight'}
            glow={!isEmpty}
            align="center"
          >
            {formatAmount(shareCents, currency)}
          </PixelNumber>
          <BodyText size={13} tone="muted" align="center">
            {describeShare(summary, formatAmount)}
          </BodyText>
        </View>
      </View>
      <MonthBars summary={summary} formatAmount={formatAmount} onSelect={onMonthChange} />
      <Divider />
      <FigureStrip figures={listMonthFigures(figures, distanceUnit)} />
    </Card>
  );
}

// The narrow padding leaves six bars 44 points each at a width of 320.
const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
  headline: { paddingHorizontal: spacing.sm },
});
