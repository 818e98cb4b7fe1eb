import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { BadgeSprite } from '@/components/arcade/BadgeSprite';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { Wordmark } from '@/components/arcade/Wordmark';
import { BodyText } from '@/components/ui/BodyText';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { useBadges } from '@/lib/queries/badges';
import { usePreferences } from '@/lib/queries/profile';
import { describeFunFact } from '@/lib/leaderboard/describeFunFact';
import { selectTopEntries } from '@/lib/leaderboard/selectTopEntries';
import type { Rankings } from '@/lib/leaderboard/useRankings';
import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS, spacing } from '@/lib/theme/tokens';
import { getUserColor } from '@/lib/theme/userColor';
import { RankingList } from './RankingList';

export const MIN_SHARE_CARD_SIZE = { width: 360, height: 600 };
const MIN_SCENE_HEIGHT = 220;
const TOP_ENTRY_COUNT = 3;

function ViewerSummary({ name, totalKm }: { name: string; totalKm: number }) {
  const styles = useStyles();
  const { distanceUnit } = usePreferences();
  const { data: badges = [] } = useBadges();
  const earnedBadges = badges.filter(({ earnedAt }) => earnedAt !== null);
  const { comparison } = describeFunFact(totalKm, distanceUnit);

  return (
    <>
      {earnedBadges.length > 0 && (
        <View style={styles.badges}>
          {earnedBadges.map(({ badgeKey }) => (
            <BadgeSprite
              key={badgeKey}
              badgeKey={badgeKey}
              size={earnedBadges.length > 7 ? 24 : 36}
            />
          ))}
        </View>
      )}
      {comparison !== null && (
        <BodyText size={13} tone="muted" align="center" allowFontScaling={false}>
          {name} has gone {comparison}
        </BodyText>
      )}
    </>
  );
}

interface ShareCardProps extends Pick<ViewProps, 'onLayout'> {
  rankings: Rankings;
  ref: Ref<View>;
}

/** The image that "Share card" sends. The scene takes the spare height, and ties lengthen the card. */
export function ShareCard({ rankings, ref, onLayout }: ShareCardProps) {
  const styles = useStyles();
  const { metric, periodLabel, currency, entries, viewerKm } = rankings;
  const viewer = entries.find(({ isViewer }) => isViewer);

  return (
    <View ref={ref} collapsable={false} onLayout={onLayout} style={styles.image}>
      <View style={styles.frame}>
        <SunsetScene
          hasPalms
          style={styles.scene}
          horizon={0.7}
          sunScale={0.8}
          vehicle={<VehicleSprite size={108} color={viewer && getUserColor(viewer.userId)} />}
        >
          <View style={styles.wordmark}>
            <Wordmark size={24} align="center" allowFontScaling={false} />
          </View>
        </SunsetScene>
        <View style={styles.body}>
          <View>
            <PixelNumber size={16} tone="highlight" glow align="center" allowFontScaling={false}>
              {`Top ${metric === 'trips' ? 'laps' : metric}`}
            </PixelNumber>
            <BodyText size={13} tone="muted" align="center" allowFontScaling={false}>
              {metric === 'spend' ? `${periodLabel} · own shares in ${currency}` : periodLabel}
            </BodyText>
          </View>
          <RankingList {...selectTopEntries(entries, TOP_ENTRY_COUNT)} isOnShareCard />
          {viewer && <ViewerSummary name={viewer.userLabel} totalKm={viewerKm} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Opaque, because chat apps fill transparent corners with a colour of their own.
  image: {
    width: MIN_SHARE_CARD_SIZE.width,
    minHeight: MIN_SHARE_CARD_SIZE.height,
    padding: spacing.xs,
    backgroundColor: colors.background,
  },
  frame: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  scene: { minHeight: MIN_SCENE_HEIGHT },
  wordmark: { paddingTop: spacing.lg },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  badges: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
}));
