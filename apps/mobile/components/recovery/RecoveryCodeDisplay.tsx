import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { PixelText } from '@/components/ui/PixelText';
import { spacing } from '@/lib/theme/tokens';

/** Shows the dash-separated groups of `code` in a grid. Screen readers spell it out. */
export function RecoveryCodeDisplay({ code }: { code: string }) {
  const groups = code.split('-');
  return (
    <Card glow tone="secondary">
      <View
        accessible
        role="img"
        aria-label={`Recovery code ${groups.map((group) => [...group].join(' ')).join(', ')}`}
        style={styles.grid}
        testID="recovery-code"
      >
        {groups.map((group, index) => (
          <View key={index} style={styles.cell}>
            <PixelText size={16} tone="secondary" glow>
              {group}
            </PixelText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { flexGrow: 1, minWidth: '33%', alignItems: 'center' },
});
