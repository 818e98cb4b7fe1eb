import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/lib/theme/tokens';
import { useTextSharing } from './useTextSharing';

interface CopyShareButtonsProps {
  /** What the buttons act on, in lower case: "invite code". */
  subject: string;
  textToCopy: string;
  textToShare: string;
}

export function CopyShareButtons({ subject, textToCopy, textToShare }: CopyShareButtonsProps) {
  const { copyText, shareText } = useTextSharing();
  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        icon="content-copy"
        label="Copy"
        accessibilityLabel={`Copy ${subject}`}
        style={styles.button}
        onPress={() => copyText(textToCopy, `Copied your ${subject}.`)}
      />
      <Button
        variant="outline"
        icon="share-variant"
        label="Share"
        accessibilityLabel={`Share ${subject}`}
        style={styles.button}
        onPress={() => shareText(textToShare)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
