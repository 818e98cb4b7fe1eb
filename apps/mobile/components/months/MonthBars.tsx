import { formatRoundedMoney } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { Touchable } from '@/components/ui/Touchable';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { formatMonth } from '@/lib/months/calendarMonths';
import type { MonthSummary } from '@/lib/months/summarizeMonth';
import { applyAlpha } from '@/lib/theme/color';
import { spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const MAX_SEGMENT_COUNT = 12;
const SEGMENT_HEIGHT = 5;
const SEGMENT_GAP = 2;
const LABEL_HEIGHT = 22;
/** A longer amount does not fit a column at 320 points. The bars then have no amounts. */
const MAX_LABEL_LENGTH = 6;

interface BarProps {
  month: string;
  label: string | undefined;
  segmentCount: number;
  isSelected: boolean;
}

/** Its text keeps its size, because six columns leave no room. The headline repeats it. */
function Bar({ month, label, segmentCount, isSelected }: BarProps) {
  const { colors, scene } = useTheme();
  const tone = isSelected ? 'highlight' : 'muted';
  const backgroundColor = isSelected ? colors.highlight : applyAlpha(scene.ridge, 0.65);
  return (
    <>
      <View style={styles.stack}>
        {label ? (
          <BodyText size={13} tone={tone} align="center" allowFontScaling={false}>
            {label}
          </BodyText>
        ) : null}
        {Array.from({ length: segmentCount }, (_, index) => (
          <View key={index} style={[styles.segment, { backgroundColor }]} />
        ))}
        {segmentCount === 0 && (
          <View style={[styles.segment, styles.baseline, { backgroundColor }]} />
        )}
      </View>
      <PixelNumber size={10} tone={tone} align="center" allowFontScaling={false}>
        {formatMonth(month, 'MMM')}
      </PixelNumber>
    </>
  );
}

interface MonthBarsProps {
  summary: MonthSummary;
  formatAmount: MoneyFormatter;
  /** Without it, the bars are a picture. */
  onSelect?: (month: string) => void;
}

export function MonthBars({ summary, formatAmount, onSelect }: MonthBarsProps) {
  const { bars, currency, figures, range } = summary;
  const maxCents = Math.max(1, ...bars.map(({ shareCents }) => shareCents));
  const labels = bars.map(({ shareCents }) =>
    shareCents === 0 ? '' : formatRoundedMoney(shareCents, currency),
  );
  const hasLabels = labels.every((label) => label.length <= MAX_LABEL_LENGTH);

  return (
    <View style={styles.row}>
      {bars.map(({ month, shareCents }, index) => {
        const isSelected = month === figures.month;
        const bar = (
          <Bar
            month={month}
            label={hasLabels ? labels[index] : undefined}
            segmentCount={Math.max(0, Math.ceil((shareCents / maxCents) * MAX_SEGMENT_COUNT))}
            isSelected={isSelected}
          />
        );
        return onSelect && month >= range.firstMonth ? (
          <Touchable
            key={month}
            aria-label={`${formatMonth(month)}, ${formatAmount(shareCents, currency)}`}
            aria-selected={isSelected}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            {bar}
          </Touchable>
        ) : (
          <View key={month} aria-hidden style={styles.column}>
            {bar}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, gap: spacing.xs },
  stack: {
    height: MAX_SEGMENT_COUNT * (SEGMENT_HEIGHT + SEGMENT_GAP) + LABEL_HEIGHT,
    justifyContent: 'flex-end',
    gap: SEGMENT_GAP,
  },
  segment: { height: SEGMENT_HEIGHT, marginHorizontal: 6 },
  baseline: { height: 1 },
});
