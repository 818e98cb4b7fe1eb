import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgeSection } from '@/components/badges/BadgeSection';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { LoadError } from '@/components/sync/LoadError';
import { RadioChips } from '@/components/ui/RadioChips';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { Metric, Period } from '@/lib/leaderboard/buildRankedEntries';
import { useRankings } from '@/lib/leaderboard/useRankings';
import { useAccount } from '@/lib/session/AccountContext';
import { spacing } from '@/lib/theme/tokens';
import { FunFactCard } from './FunFactCard';
import { ShareCardButton } from './ShareCardButton';
import { RankingsCard } from './RankingsCard';
import { RankingsNotice } from './RankingsNotice';

const METRIC_OPTIONS = [
  { value: 'distance', label: 'Distance' },
  { value: 'trips', label: 'Trips' },
  { value: 'spend', label: 'Spend' },
] as const;

const PERIOD_OPTIONS = [
  { value: 'allTime', label: 'All time' },
  { value: 'month', label: 'This month' },
] as const;

export function LeaderboardScreen() {
  const { engine } = useAccount();
  const [metric, setMetric] = useState<Metric>('distance');
  const [period, setPeriod] = useState<Period>('allTime');
  const { rankings, error } = useRankings(metric, period);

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
        <RadioChips label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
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
