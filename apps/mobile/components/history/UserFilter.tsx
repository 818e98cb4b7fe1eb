import { FlatList, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useFilterUsers } from '@/lib/ledger/useFilterUsers';
import { spacing } from '@/lib/theme/tokens';

interface UserFilterProps {
  /** Undefined selects everyone. */
  userId: string | undefined;
  onChange: (userId: string | undefined) => void;
}

export function UserFilter({ userId, onChange }: UserFilterProps) {
  const users = useFilterUsers();
  if (users.length === 0 && !userId) return null;

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Player"
      data={[{ id: undefined, displayName: 'Everyone' }, ...users]}
      extraData={userId}
      keyExtractor={({ id }) => id ?? 'everyone'}
      renderItem={({ item }) => (
        <Chip
          role="radio"
          label={item.displayName}
          selected={item.id === userId}
          onPress={() => onChange(item.id)}
        />
      )}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the screen's edges, and the chips' 44-point targets supply the gap.
  list: { marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
