import { StyleSheet, View } from 'react-native';
import { FigureStrip } from '@/components/arcade/FigureStrip';
import { ShareCardFrame, type CaptureProps } from '@/components/sharing/ShareCardFrame';
import { BodyText } from '@/components/ui/BodyText';
import { Divider } from '@/components/ui/Divider';
import { PixelNumber } from '@/components/ui/PixelNumber';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { formatMonth } from '@/lib/months/calendarMonths';
import { listMonthFigures } from '@/lib/months/describeMonth';
import type { MonthSummary } from '@/lib/months/summarizeMonth';
import { spacing } from '@/lib/theme/tokens';
import { MonthBars } from './MonthBars';

/** The image looks the same whatever the sender's text size. */
const TEXT_PROPS = { allowFontScaling: false, align: 'center' } as const;

interface RecapCardProps extends CaptureProps {
  summary: MonthSummary;
  format: LedgerFormat;
}

/** The image of a month. It names no person, group or route, so that it can go to anyone. */
export function RecapCard({ summary, format, ...captureProps }: RecapCardProps) {
  const { figures, isCurrentMonth, currency, shareCents, savedCents } = summary;
  const { formatAmount, distanceUnit } = format;
  const otherShares = figures.amounts
    .filter((amount) => amount.currency !== currency)
    .map((amount) => ` and ${formatAmount(amount.shareCents, amount.currency)}`);

  return (
    <ShareCardFrame {...captureProps} scene="mountains" testID="recap-card">
      <View style={styles.headline}>
        <PixelNumber size={14} {...TEXT_PROPS}>
          {formatMonth(figures.month)}
        </PixelNumber>
        <BodyText size={13} tone="muted" {...TEXT_PROPS}>
          {isCurrentMonth ? 'My share so far' : 'My share'}
        </BodyText>
        <PixelNumber size={32} tone="highlight" glow {...TEXT_PROPS}>
          {formatAmount(shareCents, currency)}
        </PixelNumber>
        {otherShares.length > 0 && (
          <BodyText bold tone="highlight" {...TEXT_PROPS}>
            {otherShares.join('').trim()}
          </BodyText>
        )}
      </View>
      <MonthBars summary={summary} formatAmount={formatAmount} />
      <Divider />
      <FigureStrip figures={listMonthFigures(figures, distanceUnit)} allowFontScaling={false} />
      {savedCents > 0 && (
        <BodyText bold tone="success" {...TEXT_PROPS}>
          Sharing saved me {formatAmount(savedCents, currency)}
        </BodyText>
      )}
    </ShareCardFrame>
  );
}

const styles = StyleSheet.create({ headline: { gap: spacing.xs } });
