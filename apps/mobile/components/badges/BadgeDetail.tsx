import { View } from 'react-native';
import { BadgeSprite } from '@/components/arcade/BadgeSprite';
import { BodyText } from '@/components/ui/BodyText';
import { Tag } from '@/components/ui/Tag';
import type { Badge } from '@/lib/api/generated';
import { formatDate, toLocalTime } from '@/lib/dates';
import { useLeaderboard } from '@/lib/queries/leaderboard';
import { usePreferences } from '@/lib/queries/profile';
import { describeBadgeCondition } from '@/lib/badges/describeBadge';
import { getBadgeProgressView } from '@/lib/badges/getBadgeProgressView';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';

export function BadgeDetail({ badge }: { badge: Badge }) {
  const styles = useStyles();
  const { distanceUnit } = usePreferences();
  const entries = useLeaderboard().data?.entries ?? [];
  const topDriverKm = Math.max(0, ...entries.map(({ driverKm }) => driverKm));
  const { fraction, label } = getBadgeProgressView(badge, distanceUnit, topDriverKm);
  const { badgeKey, earnedAt } = badge;

  return (
    <View style={styles.detail}>
      <BadgeSprite badgeKey={badgeKey} size={96} locked={earnedAt === null} />
      <View>{earnedAt ? <Tag label="UNLOCKED" /> : <Tag label="LOCKED" tone="muted" />}</View>
      <BodyText size={17} align="center">
        {describeBadgeCondition(badgeKey, distanceUnit)}
      </BodyText>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
      </View>
      <BodyText bold>{label}</BodyText>
      {earnedAt !== null && (
        <BodyText size={13} tone="muted">
          Earned on {formatDate(toLocalTime(earnedAt))}
        </BodyText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  detail: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  track: { alignSelf: 'stretch', height: 12, backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.highlight },
}));
