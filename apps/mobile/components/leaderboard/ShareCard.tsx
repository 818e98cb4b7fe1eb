import type { Ref } from 'react';
import { View } from 'react-native';
import { BadgeSprite } from '@/components/arcade/BadgeSprite';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { Wordmark } from '@/components/arcade/Wordmark';
import { BodyText } from '@/components/ui/BodyText';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { useBadges } from '@/lib/queries/badges';
import { usePreferences } from '@/lib/queries/profile';
import { selectTopLanes } from '@/lib/leaderboard/buildLanes';
import { describeFunFact } from '@/lib/leaderboard/describeFunFact';
import type { Standings } from '@/lib/leaderboard/useStandings';
import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS, spacing } from '@/lib/theme/tokens';
import { getUserColor } from '@/lib/theme/userColor';
import { RaceLane } from './RaceLane';

export const SHARE_CARD_SIZE = { width: 360, height: 600 };
const TOP_LANE_COUNT = 3;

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

/** The image that "Share card" sends. It has a fixed size, and the scene takes the spare height. */
export function ShareCard({ standings, ref }: { standings: Standings; ref: Ref<View> }) {
  const styles = useStyles();
  const { metric, periodLabel, currency, lanes, viewerKm } = standings;
  const viewer = lanes.find((lane) => lane.isViewer)?.user;

  return (
    <View ref={ref} collapsable={false} style={styles.image}>
      <View style={styles.frame}>
        <SunsetScene
          hasPalms
          horizon={0.7}
          sunScale={0.8}
          vehicle={<VehicleSprite size={108} color={viewer && getUserColor(viewer.id)} />}
        >
          <View style={styles.wordmark}>
            <Wordmark size={24} align="center" allowFontScaling={false} />
          </View>
        </SunsetScene>
        <View style={styles.body}>
          <View>
            <PixelNumber size={16} tone="highlight" glow align="center" allowFontScaling={false}>
              {`Top ${metric}`}
            </PixelNumber>
            <BodyText size={13} tone="muted" align="center" allowFontScaling={false}>
              {metric === 'spend' ? `${periodLabel} · own shares in ${currency}` : periodLabel}
            </BodyText>
          </View>
          {selectTopLanes(lanes, TOP_LANE_COUNT).map((lane) => (
            <RaceLane key={lane.user.id} lane={lane} isOnShareCard />
          ))}
          {viewer && <ViewerSummary name={viewer.displayName} totalKm={viewerKm} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Opaque, because chat apps fill transparent corners with a colour of their own.
  image: { ...SHARE_CARD_SIZE, padding: spacing.xs, backgroundColor: colors.background },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  wordmark: { paddingTop: spacing.lg },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  badges: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
}));
