import { View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { formatRank, type RankedEntry } from '@/lib/leaderboard/buildRankedEntries';
import type { RankingExcerpt } from '@/lib/leaderboard/selectTopEntries';
import { spacing } from '@/lib/theme/tokens';
import { RankingRow } from './RankingRow';

export function RankingList({
  topEntries,
  omittedTie,
  viewerEntry,
  isOnShareCard = false,
}: RankingExcerpt & { isOnShareCard?: boolean }) {
  const renderRow = (entry: RankedEntry) => (
    <RankingRow key={entry.userId} entry={entry} isOnShareCard={isOnShareCard} />
  );

  return (
    <View role="list" style={{ gap: isOnShareCard ? spacing.md : spacing.lg }}>
      {topEntries.map(renderRow)}
      {omittedTie && (
        <BodyText bold size={13} tone="muted" align="center" allowFontScaling={!isOnShareCard}>
          {`+${omittedTie.userCount} more tied for ${formatRank(omittedTie.rank)}`}
        </BodyText>
      )}
      {viewerEntry && renderRow(viewerEntry)}
    </View>
  );
}
