import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { selectTopLanes, type Lane } from '@/lib/leaderboard/buildLanes';
import type { Standings } from '@/lib/leaderboard/useStandings';
import { spacing } from '@/lib/theme/tokens';
import { RaceLane } from './RaceLane';

/** The other lanes open in a sheet, which keeps the badges near in a large group. */
const TOP_LANE_COUNT = 5;

function LaneList({ lanes }: { lanes: Lane[] }) {
  return (
    <View role="list" style={styles.lanes}>
      {lanes.map((lane) => (
        <RaceLane key={lane.user.id} lane={lane} />
      ))}
    </View>
  );
}

export function StandingsCard({ standings }: { standings: Standings }) {
  const { lanes, metric, currency } = standings;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const topLanes = selectTopLanes(lanes, TOP_LANE_COUNT);
  const sheetTitle = `All ${lanes.length} players`;

  return (
    <Card glow>
      <LaneList lanes={topLanes} />
      {metric === 'spend' && (
        <BodyText size={13} tone="muted">
          Each player’s own shares, on laps in {currency}.
        </BodyText>
      )}
      {topLanes.length < lanes.length && (
        <Button variant="text" label={sheetTitle} onPress={() => setIsSheetVisible(true)} />
      )}
      <Sheet visible={isSheetVisible} title={sheetTitle} onClose={() => setIsSheetVisible(false)}>
        <LaneList lanes={lanes} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({ lanes: { gap: spacing.lg } });
