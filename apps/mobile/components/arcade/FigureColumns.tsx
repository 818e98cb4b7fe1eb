import type { CurrencyCode } from '@pitsplit/shared';
import { View } from 'react-native';

import { PixelNumber } from '@/components/ui/PixelNumber';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { createStyles } from '@/lib/theme/createStyles';
import type { Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';

import { CountUp } from './CountUp';

/** The most characters of an amount that half of the narrowest card shows in the pixel font. */
const MAX_COLUMN_LENGTH = 11;

interface FigureColumn {
  label: string;
  /** Applies to an amount other than zero. */
  tone: Tone;
  amounts: readonly { currency: CurrencyCode; cents: number }[];
  testID: string;
}

interface FigureColumnsProps {
  columns: readonly FigureColumn[];
  formatAmount: MoneyFormatter;
  /** Gives each column the full width, one below the other. */
  isStacked?: boolean;
}

/** Labelled amounts side by side, below the scene of a flush card. */
export function FigureColumns(props: FigureColumnsProps) {
  const { columns, formatAmount } = props;
  const hasLongAmount = columns.some(({ amounts }) =>
    amounts.some(({ cents, currency }) => formatAmount(cents, currency).length > MAX_COLUMN_LENGTH),
  );
  const isStacked = useIsLargeText() || hasLongAmount || props.isStacked;
  const styles = useStyles();
  return (
    <View style={!isStacked && styles.columns}>
      {columns.map(({ label, tone, amounts, testID }, index) => (
        <View
          key={testID}
          accessible
          testID={testID}
          style={[
            styles.column,
            !isStacked && styles.fill,
            index > 0 && (isStacked ? styles.dividedRow : styles.dividedColumn),
          ]}
        >
          <PixelNumber size={10} tone="muted">
            {label}
          </PixelNumber>
          {amounts.map(({ currency, cents }) => (
            <CountUp
              key={currency}
              value={cents}
              format={(value) => formatAmount(value, currency)}
              size={20}
              tone={cents === 0 ? 'muted' : tone}
              glow={cents !== 0}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  columns: { flexDirection: 'row' },
  fill: { flex: 1 },
  column: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: 10 },
  dividedColumn: { borderLeftWidth: 1, borderColor: colors.border },
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
}));
