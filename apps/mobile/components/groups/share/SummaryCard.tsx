import { formatNumber } from '@pitsplit/shared';
import type { ComponentProps, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { PixelScene } from '@/components/arcade/PixelScene';
import { Wordmark } from '@/components/arcade/Wordmark';
import { AmountText } from '@/components/ui/AmountText';
import { BodyText } from '@/components/ui/BodyText';
import { Divider } from '@/components/ui/Divider';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { PixelText } from '@/components/ui/PixelText';
import { GROUP_KINDS } from '@/lib/groups/groupKinds';
import { summarizeForSharing } from '@/lib/groups/groupSummary';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS, spacing } from '@/lib/theme/tokens';
import { PaymentAvatars } from '../balances/PaymentAvatars';

/** The image looks the same whatever the sender's text size. */
const UNSCALED = { allowFontScaling: false } as const;

function Caption(props: ComponentProps<typeof BodyText>) {
  return <BodyText size={13} tone="muted" align="center" {...UNSCALED} {...props} />;
}

interface SummaryCardProps extends Pick<ViewProps, 'onLayout'> {
  group: ProjectedGroup;
  format: LedgerFormat;
  ref: Ref<View>;
}

/** The image that "Share image" sends. */
export function SummaryCard({ group, format, ref, onLayout }: SummaryCardProps) {
  const styles = useStyles();
  const { subtitle, total, distance, costPerUnit, payments } = summarizeForSharing(group, format);
  const figures = [
    { value: formatNumber(distance), label: format.distanceUnit },
    { value: formatNumber(group.tripCount), label: group.tripCount === 1 ? 'lap' : 'laps' },
    ...(costPerUnit ? [{ value: costPerUnit, label: `per ${format.distanceUnit}` }] : []),
  ];

  return (
    <View
      ref={ref}
      collapsable={false}
      onLayout={onLayout}
      style={styles.image}
      testID="summary-card"
    >
      <View style={styles.frame}>
        <PixelScene name={GROUP_KINDS[group.fuelSource].scene} />
        <View style={styles.body}>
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
              <View style={styles.row}>
                {figures.map(({ value, label }) => (
                  <View key={label} style={styles.fill}>
                    <PixelNumber size={14} tone="secondary" align="center" {...UNSCALED}>
                      {value}
                    </PixelNumber>
                    <Caption>{label}</Caption>
                  </View>
                ))}
              </View>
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
          <Divider />
          <Wordmark size={14} align="center" {...UNSCALED} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Opaque, because chat apps fill transparent corners with a colour of their own.
  image: { padding: spacing.xs, backgroundColor: colors.background },
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  body: { gap: spacing.md, padding: spacing.md },
  headline: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
