import { StyleSheet, View } from 'react-native';
import { useTextSharing } from '@/components/sharing/useTextSharing';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/lib/theme/tokens';

/** A longer text takes the full width, below the label and the button. */
const MAX_INLINE_LENGTH = 40;

interface PaymentDetailsRowProps {
  userLabel: string;
  paymentDetails: string | null | undefined;
}

/** How to pay a user, with Copy. Renders nothing when they have given no details. */
export function PaymentDetailsRow({ userLabel, paymentDetails }: PaymentDetailsRowProps) {
  const { copyText } = useTextSharing();
  const isLargeText = useIsLargeText();
  if (!paymentDetails) return null;
  const isLong = paymentDetails.length > MAX_INLINE_LENGTH;
  return (
    <View>
      <View style={isLargeText ? styles.stack : styles.row}>
        {!isLargeText && <Icon name="bank-outline" size={24} />}
        <View accessible style={!isLargeText && styles.text}>
          <BodyText size={13} tone="muted">
            How to pay {userLabel}
          </BodyText>
          {!isLong && <BodyText bold>{paymentDetails}</BodyText>}
        </View>
        <Button
          variant="text"
          label="Copy"
          accessibilityLabel={`Copy how to pay ${userLabel}`}
          onPress={() => copyText(paymentDetails, `Copied how to pay ${userLabel}.`)}
        />
      </View>
      {isLong && <BodyText size={13}>{paymentDetails}</BodyText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
