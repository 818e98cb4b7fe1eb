import { View } from 'react-native';
import { BadgeSprite } from '@/components/arcade/BadgeSprite';
import { BodyText } from '@/components/ui/BodyText';
import { Touchable } from '@/components/ui/Touchable';
import type { Badge } from '@/lib/api/generated';
import { BADGE_NAMES } from '@/lib/badges/describeBadge';
import { applyAlpha } from '@/lib/theme/color';
import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS, spacing } from '@/lib/theme/tokens';

interface BadgeTileProps {
  badge: Badge;
  columnCount: number;
  onPress: () => void;
}

export function BadgeTile({ badge, columnCount, onPress }: BadgeTileProps) {
  const styles = useStyles();
  const name = BADGE_NAMES[badge.badgeKey];
  const isLocked = badge.earnedAt === null;

  return (
    <Touchable
      aria-label={`${name}, ${isLocked ? 'locked' : 'unlocked'}`}
      onPress={onPress}
      style={[styles.tile, { width: `${100 / columnCount}%` }]}
    >
      <View style={[styles.frame, isLocked ? styles.locked : styles.unlocked]}>
        <BadgeSprite badgeKey={badge.badgeKey} locked={isLocked} />
      </View>
      <BodyText size={13} tone={isLocked ? 'muted' : 'text'} align="center">
        {name}
      </BodyText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  frame: {
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  locked: { borderColor: colors.border, borderStyle: 'dashed' },
  unlocked: { borderColor: applyAlpha(colors.highlight, 0.6), backgroundColor: colors.surface },
}));
