import type { BadgeKey } from '@pitsplit/shared';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonCard } from '@/components/ui/Skeleton';
import { useSystemFontScale } from '@/components/ui/textPrimitives';
import { useBadges } from '@/lib/queries/badges';
import type { Badge } from '@/lib/api/generated';
import { BADGE_NAMES } from '@/lib/badges/describeBadge';
import { MAX_FONT_SCALE, spacing } from '@/lib/theme/tokens';
import { BadgeDetail } from './BadgeDetail';
import { BadgeTile } from './BadgeTile';

const MAX_COLUMN_COUNT = 5;
/** Fits the longest word of a badge's name at the default text size. */
const MIN_TILE_WIDTH = 64;

function BadgeGrid({ badges }: { badges: Badge[] }) {
  const { width } = useWindowDimensions();
  const fontScale = useSystemFontScale();
  const [selectedKey, setSelectedKey] = useState<BadgeKey | null>(null);
  const selectedBadge = badges.find(({ badgeKey }) => badgeKey === selectedKey);

  const tileWidth = MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor((width - spacing.xl) / tileWidth));

  return (
    <View style={styles.grid}>
      {badges.map((badge) => (
        <BadgeTile
          key={badge.badgeKey}
          badge={badge}
          columnCount={columnCount}
          onPress={() => setSelectedKey(badge.badgeKey)}
        />
      ))}
      <Sheet
        visible={selectedBadge !== undefined}
        title={selectedKey ? BADGE_NAMES[selectedKey] : ''}
        onClose={() => setSelectedKey(null)}
      >
        {selectedBadge && <BadgeDetail badge={selectedBadge} />}
      </Sheet>
    </View>
  );
}

export function BadgeSection() {
  const { data: badges, error } = useBadges();
  if (!badges) {
    return (
      <Section title="Badges">
        {error ? (
          <Notice kind="warning" message="Your badges didn’t load. Pull down to try again." />
        ) : (
          <SkeletonCard />
        )}
      </Section>
    );
  }

  const earnedCount = badges.filter(({ earnedAt }) => earnedAt !== null).length;
  return (
    <Section title="Badges" detail={`${earnedCount} of ${badges.length}`}>
      <BadgeGrid badges={badges} />
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
});
