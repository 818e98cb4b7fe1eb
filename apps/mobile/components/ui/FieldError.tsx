import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { BodyText } from './BodyText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** A validation message that screen readers announce. Renders nothing without `message`. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <BodyText size={13} tone="danger" style={styles.message}>
        {message}
      </BodyText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
