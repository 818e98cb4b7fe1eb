import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { usePreferences } from '@/lib/queries/profile';
import { describeFunFact } from '@/lib/leaderboard/describeFunFact';
import { spacing } from '@/lib/theme/tokens';

export function FunFactCard({ totalKm }: { totalKm: number }) {
  const { distanceUnit } = usePreferences();
  const { title, detail, nextGoal } = describeFunFact(totalKm, distanceUnit);

  return (
    <Card style={styles.card}>
      <Icon name="earth" size={30} tone="highlight" />
      <View accessible style={styles.text}>
        <BodyText bold>{title}</BodyText>
        <BodyText size={13} tone="muted">
          {detail}
        </BodyText>
        {nextGoal !== null && (
          <BodyText size={13} tone="secondary">
            {nextGoal}
          </BodyText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
