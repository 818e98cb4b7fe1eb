import { formatMoney, type CurrencyCode, type ParseResult } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { describeUnevenShares, type Estimate } from '@/lib/forms/calculatorForm';
import type { Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';

interface AmountProps {
  label: string;
  /** Null while an input is missing. */
  amount: string | null;
  tone: Tone;
  align: 'left' | 'right';
}

function Amount({ label, amount, tone, align }: AmountProps) {
  return (
    <View accessible aria-label={`${label}: ${amount ?? 'none yet'}`} style={styles.column}>
      <PixelNumber size={10} tone="muted" align={align}>
        {label}
      </PixelNumber>
      <PixelNumber size={24} tone={amount ? tone : 'muted'} glow={amount !== null} align={align}>
        {amount ?? '--'}
      </PixelNumber>
    </View>
  );
}

interface EstimateCardProps {
  estimate: ParseResult<Estimate>;
  currency: CurrencyCode;
}

export function EstimateCard({ estimate, currency }: EstimateCardProps) {
  const total = estimate.ok ? formatMoney(estimate.value.totalCents, currency) : null;
  const share = estimate.ok ? formatMoney(Math.min(...estimate.value.sharesCents), currency) : null;
  const caption = estimate.ok
    ? (describeUnevenShares(estimate.value.sharesCents, currency) ?? 'Splits evenly.')
    : estimate.message;

  return (
    <Card glow style={styles.card}>
      <View style={styles.columns}>
        <Amount label="Total" amount={total} tone="highlight" align="left" />
        <Amount label="Per person" amount={share} tone="secondary" align="right" />
      </View>
      <BodyText size={13} tone="muted">
        {caption}
      </BodyText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1, gap: spacing.xs },
});
