import { formatNumber } from '@pitsplit/shared';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureStrip } from '@/components/arcade/FigureStrip';
import { ShareCardFrame, type CaptureProps } from '@/components/sharing/ShareCardFrame';
import { AmountText } from '@/components/ui/AmountText';
import { BodyText } from '@/components/ui/BodyText';
import { Divider } from '@/components/ui/Divider';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { PixelText } from '@/components/ui/PixelText';
import { GROUP_KINDS } from '@/lib/groups/groupKinds';
import { summarizeForSharing } from '@/lib/groups/groupSummary';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { spacing } from '@/lib/theme/tokens';
import { PaymentAvatars } from '../balances/PaymentAvatars';

/** The image looks the same whatever the sender's text size. */
const UNSCALED = { allowFontScaling: false } as const;

function Caption(props: ComponentProps<typeof BodyText>) {
  return <BodyText size={13} tone="muted" align="center" {...UNSCALED} {...props} />;
}

interface SummaryCardProps extends CaptureProps {
  group: ProjectedGroup;
  format: LedgerFormat;
}

/** The image that "Share image" sends. */
export function SummaryCard({ group, format, ...captureProps }: SummaryCardProps) {
  const { subtitle, total, distance, costPerUnit, payments } = summarizeForSharing(group, format);
  const figures = [
    { value: formatNumber(distance), label: format.distanceUnit },
    { value: formatNumber(group.tripCount), label: group.tripCount === 1 ? 'lap' : 'laps' },
    ...(costPerUnit ? [{ value: costPerUnit, label: `per ${format.distanceUnit}` }] : []),
  ];

  return (
    <ShareCardFrame
      {...captureProps}
      scene={GROUP_KINDS[group.fuelSource].scene}
      testID="summary-card"
    >
      <View style={styles.headline}>
        <PixelText size={16} align="center" {...UNSCALED}>
          {group.name}
        </PixelText>
        <Caption>{subtitle}</Caption>
        <PixelNumber size={32} tone="highlight" glow align="center" {...UNSCALED}>
          {total}
        </PixelNumber>
      </View>
      {group.tripCount > 0 && (
        <>
          <Divider />
          <FigureStrip figures={figures} {...UNSCALED} />
        </>
      )}
      <Divider />
      <PixelText
        size={10}
        tone="muted"
        align={payments.length > 0 ? 'left' : 'center'}
        {...UNSCALED}
      >
        {payments.length > 0 ? 'Who pays whom' : 'Everyone is all square'}
      </PixelText>
      {payments.map(({ payer, payee, description, amount }) => (
        <View key={description} style={styles.row}>
          <PaymentAvatars payer={payer} payee={payee} />
          <BodyText bold style={styles.fill} {...UNSCALED}>
            {description}
          </BodyText>
          <AmountText {...UNSCALED}>{amount}</AmountText>
        </View>
      ))}
    </ShareCardFrame>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
