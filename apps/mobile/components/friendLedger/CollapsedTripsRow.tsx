import { StyleSheet } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/lib/formatCount';
import { spacing } from '@/lib/theme/tokens';

interface CollapsedTripsRowProps {
  tripCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function CollapsedTripsRow({ tripCount, isExpanded, onPress }: CollapsedTripsRowProps) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <Icon name={isExpanded ? 'chevron-up' : 'unfold-more-horizontal'} size={20} tone="muted" />
      <BodyText size={13} tone="muted" style={styles.label}>
        {`${formatCount(tripCount, 'lap')} with nothing between you two`}
      </BodyText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
