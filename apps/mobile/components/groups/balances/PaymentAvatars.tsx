import { StyleSheet, View } from 'react-native';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { Icon } from '@/components/ui/Icon';
import type { GroupMember } from '@/lib/api/generated';

const AVATAR_SIZE = 24;

export function PaymentAvatars({ payer, payee }: { payer: GroupMember; payee: GroupMember }) {
  return (
    <View style={styles.row}>
      <UserAvatar userId={payer.user.id} kind={payer.kind} size={AVATAR_SIZE} />
      <Icon name="chevron-double-right" size={16} tone="muted" />
      <UserAvatar userId={payee.user.id} kind={payee.kind} size={AVATAR_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
