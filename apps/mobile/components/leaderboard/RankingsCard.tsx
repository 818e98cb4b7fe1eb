import { useState } from 'react';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { selectTopEntries } from '@/lib/leaderboard/selectTopEntries';
import type { Rankings } from '@/lib/leaderboard/useRankings';
import { RankingList } from './RankingList';

/** The other entries open in a sheet, which limits the scroll distance to the badges. */
const TOP_ENTRY_COUNT = 5;

export function RankingsCard({ rankings }: { rankings: Rankings }) {
  const { entries, metric, currency } = rankings;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const excerpt = selectTopEntries(entries, TOP_ENTRY_COUNT);
  const rowCount = excerpt.topEntries.length + (excerpt.viewerEntry ? 1 : 0);
  const sheetTitle = `All ${entries.length} players`;

  return (
    <Card glow>
      <RankingList {...excerpt} />
      {metric === 'spend' && (
        <BodyText size={13} tone="muted">
          Each player’s own shares, on laps in {currency}.
        </BodyText>
      )}
      {rowCount < entries.length && (
        <Button variant="text" label={sheetTitle} onPress={() => setIsSheetVisible(true)} />
      )}
      <Sheet visible={isSheetVisible} title={sheetTitle} onClose={() => setIsSheetVisible(false)}>
        <RankingList topEntries={entries} />
      </Sheet>
    </Card>
  );
}
