import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { formatRank, type Lane } from '@/lib/leaderboard/buildLanes';
import { spacing } from '@/lib/theme/tokens';
import { getUserColor } from '@/lib/theme/userColor';
import { LaneTrack } from './LaneTrack';

interface RaceLaneProps {
  lane: Lane;
  /** For the shared image: the viewer's name in place of "You", no motion and no text scaling. */
  isOnShareCard?: boolean;
}

export function RaceLane({ lane, isOnShareCard = false }: RaceLaneProps) {
  const { user, isViewer, rank, scoreLabel, driverLabel } = lane;
  const isOnScreen = !isOnShareCard;
  const isScoreWrapped = useIsLargeText() && isOnScreen;
  const name = isViewer && isOnScreen ? 'You' : user.displayName;
  const rankLabel = rank === null ? null : formatRank(rank);
  const description = [rankLabel, name, scoreLabel, driverLabel].filter(Boolean).join(', ');

  return (
    <View accessible role="listitem" aria-label={description}>
      <View style={[styles.header, isScoreWrapped && styles.wrappedHeader]}>
        <PixelNumber
          size={12}
          tone={rank === 1 ? 'highlight' : 'muted'}
          allowFontScaling={isOnScreen}
          style={styles.rank}
        >
          {rankLabel ?? '---'}
        </PixelNumber>
        <BodyText
          bold
          tone={isViewer && isOnScreen ? 'secondary' : 'text'}
          numberOfLines={isOnScreen ? 2 : 1}
          allowFontScaling={isOnScreen}
          style={styles.name}
        >
          {name}
        </BodyText>
        <PixelNumber
          size={12}
          tone={rank === 1 ? 'highlight' : 'text'}
          align="right"
          allowFontScaling={isOnScreen}
          style={isScoreWrapped ? styles.wrappedScore : styles.score}
        >
          {scoreLabel}
        </PixelNumber>
      </View>
      {driverLabel !== null && isOnScreen && (
        <BodyText size={13} tone="muted" align="right" style={styles.driverLabel}>
          {driverLabel}
        </BodyText>
      )}
      <LaneTrack fraction={lane.fraction} color={getUserColor(user.id)} isAnimated={isOnScreen} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappedHeader: { flexWrap: 'wrap' },
  rank: { flexShrink: 0 },
  name: { flex: 1 },
  driverLabel: { marginBottom: spacing.xs },
  score: { maxWidth: '42%' },
  wrappedScore: { flexBasis: '100%' },
});
