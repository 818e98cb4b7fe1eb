import { LIMITS } from '@pitsplit/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgeSection } from '@/components/badges/BadgeSection';
import { MonthStepper } from '@/components/months/MonthStepper';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { LoadError } from '@/components/sync/LoadError';
import { RadioChips } from '@/components/ui/RadioChips';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { Metric } from '@/lib/leaderboard/buildRankedEntries';
import { useRankings } from '@/lib/leaderboard/useRankings';
import { getCurrentMonth } from '@/lib/months/calendarMonths';
import { useAccount } from '@/lib/session/AccountContext';
import { spacing } from '@/lib/theme/tokens';
import { FunFactCard } from './FunFactCard';
import { ShareCardButton } from './ShareCardButton';
import { RankingsCard } from './RankingsCard';
import { RankingsNotice } from './RankingsNotice';

const METRIC_OPTIONS = [
  { value: 'distance', label: 'Distance' },
  { value: 'trips', label: 'Laps' },
  { value: 'spend', label: 'Spend' },
] as const;

const PERIOD_OPTIONS = [
  { value: 'allTime', label: 'All time' },
  { value: 'month', label: 'By month' },
] as const;

/** Friends can have trips in months before the viewer's first. */
const FIRST_MONTH = `${LIMITS.earliestTripYear}-01`;

export function LeaderboardScreen() {
  const { engine } = useAccount();
  const [metric, setMetric] = useState<Metric>('distance');
  const [month, setMonth] = useState<string>();
  const { rankings, error } = useRankings(metric, month);

  return (
    <Screen
      title="High scores"
      footer={rankings && <ShareCardButton rankings={rankings} />}
      onRefresh={engine.requestSync}
    >
      {rankings && <ConnectionNotice />}
      <View style={styles.rankings}>
        <SegmentedControl
          role="tab"
          label="Ranking"
          options={METRIC_OPTIONS}
          value={metric}
          onChange={setMetric}
        />
        <RadioChips
          label="Period"
          options={PERIOD_OPTIONS}
          value={month ? 'month' : 'allTime'}
          onChange={(period) => setMonth(period === 'month' ? getCurrentMonth() : undefined)}
        />
        {month && (
          <MonthStepper
            month={month}
            range={{ firstMonth: FIRST_MONTH, lastMonth: getCurrentMonth() }}
            onChange={setMonth}
          />
        )}
        {rankings && (
          <View style={styles.results}>
            <RankingsNotice rankings={rankings} />
            <RankingsCard rankings={rankings} />
          </View>
        )}
        {!rankings && (error ? <LoadError error={error} /> : <SkeletonRows rowCount={4} />)}
      </View>
      {rankings && <FunFactCard totalKm={rankings.viewerKm} />}
      <BadgeSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ rankings: { gap: spacing.xs }, results: { gap: spacing.md } });
