import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { formatRank, type RankedEntry } from '@/lib/leaderboard/buildRankedEntries';
import { spacing } from '@/lib/theme/tokens';
import { getUserColor } from '@/lib/theme/userColor';
import { ScoreBar } from './ScoreBar';

interface RankingRowProps {
  entry: RankedEntry;
  /** For the shared image: the viewer's name instead of "You", no motion and no text scaling. */
  isOnShareCard: boolean;
}

export function RankingRow({ entry, isOnShareCard }: RankingRowProps) {
  const { userId, userLabel, isViewer, rank, fraction, scoreLabel, driverLabel } = entry;
  const isOnScreen = !isOnShareCard;
  const name = isViewer && isOnScreen ? 'You' : userLabel;
  const rankLabel = rank === null ? null : formatRank(rank);
  const description = [rankLabel, name, scoreLabel, driverLabel].filter(Boolean).join(', ');

  return (
    <View accessible role="listitem" aria-label={description}>
      <View style={styles.header}>
        <View style={styles.user}>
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
            allowFontScaling={isOnScreen}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.name}
          >
            {name}
          </BodyText>
        </View>
        <PixelNumber
          size={12}
          tone={rank === 1 ? 'highlight' : 'text'}
          align="right"
          allowFontScaling={isOnScreen}
          style={styles.score}
        >
          {scoreLabel}
        </PixelNumber>
      </View>
      {driverLabel !== null && isOnScreen && (
        <BodyText size={13} tone="muted" align="right" style={styles.driverLabel}>
          {driverLabel}
        </BodyText>
      )}
      <ScoreBar fraction={fraction} color={getUserColor(userId)} isAnimated={isOnScreen} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The score wraps to its own line when it does not fit beside the whole name.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: 2,
  },
  user: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  rank: { flexShrink: 0 },
  name: { flexShrink: 1, minWidth: 0 },
  score: { flexGrow: 1 },
  driverLabel: { marginBottom: spacing.xs },
});
