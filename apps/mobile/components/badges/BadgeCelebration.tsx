import type { BadgeKey } from '@pitsplit/shared';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BadgeSprite } from '@/components/arcade/BadgeSprite';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { usePreferences } from '@/lib/queries/profile';
import { BADGE_NAMES, describeBadgeCondition } from '@/lib/badges/describeBadge';
import { playSuccessHaptic } from '@/lib/haptics';
import { spacing } from '@/lib/theme/tokens';

const DROP_DISTANCE = 520;
const DROP_TIMING = { duration: 900, easing: Easing.bounce };

function DroppingBadge({ badgeKey }: { badgeKey: BadgeKey }) {
  const { distanceUnit } = usePreferences();
  const condition = describeBadgeCondition(badgeKey, distanceUnit);
  const offsetY = useSharedValue(-DROP_DISTANCE);
  const dropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useAnnouncement(`Badge unlocked: ${BADGE_NAMES[badgeKey]}. ${condition}`);

  useEffect(() => {
    offsetY.set(withTiming(0, DROP_TIMING));
    playSuccessHaptic();
  }, [offsetY]);

  return (
    <Animated.View style={dropStyle} testID="dropping-badge">
      <Card glow tone="highlight" style={styles.card}>
        <PixelNumber size={14} tone="highlight" glow align="center">
          Badge unlocked
        </PixelNumber>
        <BadgeSprite badgeKey={badgeKey} size={120} />
        <PixelNumber role="heading" size={20} align="center">
          {BADGE_NAMES[badgeKey]}
        </PixelNumber>
        <BodyText tone="muted" align="center">
          {condition}
        </BodyText>
      </Card>
    </Animated.View>
  );
}

interface BadgeCelebrationProps {
  badgeKey: BadgeKey;
  hasNext: boolean;
  onAdvance: () => void;
  onSkipAll: () => void;
}

export function BadgeCelebration({
  badgeKey,
  hasNext,
  onAdvance,
  onSkipAll,
}: BadgeCelebrationProps) {
  const insets = useSafeAreaInsets();
  return (
    <SunsetScene hasPalms isRolling horizon={0.72}>
      <View style={[styles.content, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <ScrollView contentContainerStyle={styles.stage}>
          <DroppingBadge key={badgeKey} badgeKey={badgeKey} />
        </ScrollView>
        <View style={styles.actions}>
          {hasNext && <Button variant="text" label="Skip all" onPress={onSkipAll} />}
          <Button label={hasNext ? 'Next badge' : 'Continue'} onPress={onAdvance} />
        </View>
      </View>
    </SunsetScene>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  actions: { gap: spacing.xs, padding: spacing.lg, paddingTop: 0 },
  stage: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl, paddingBottom: '30%' },
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
});
