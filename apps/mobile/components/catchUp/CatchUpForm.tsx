import { useState } from 'react';
import { View } from 'react-native';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { Button } from '@/components/ui/Button';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { Screen } from '@/components/ui/Screen';
import { planDays, type DaySelection } from '@/lib/catchUp/planDays';
import type { DayRoles } from '@/lib/catchUp/dayRoles';
import type { CatchUpSource } from '@/lib/catchUp/sources';
import { getInitialWeekStart } from '@/lib/catchUp/weeks';
import { toLocalTime } from '@/lib/dates';
import { formatCount } from '@/lib/formatCount';
import type { TripFormContext } from '@/lib/tripForm/context';
import { CatchUpSummary } from './CatchUpSummary';
import { SourcePicker } from './SourcePicker';
import { useLogTrips } from './useLogTrips';
import { WeekGrid } from './WeekGrid';
import { WeekSwitcher } from './WeekSwitcher';

export const TITLE = 'Catch up';

interface CatchUpFormProps {
  sources: CatchUpSource[];
  initialSource: CatchUpSource;
  context: TripFormContext;
}

export function CatchUpForm({ sources, initialSource, context }: CatchUpFormProps) {
  const [sourceKey, setSourceKey] = useState(initialSource.key);
  const [weekStart, setWeekStart] = useState(() => getInitialWeekStart(toLocalTime()));
  const [selection, setSelection] = useState<DaySelection>({});

  const source = sources.find(({ key }) => key === sourceKey) ?? initialSource;
  const plans = planDays(selection, source, context);
  const trips = plans.flatMap((plan) => ('trip' in plan ? [plan.trip] : []));
  const { leaveScreen, dialogProps } = useLeaveGuard(plans.length > 0);
  const { logTrips, isLogging } = useLogTrips(() => {
    setSelection({});
    leaveScreen();
  });

  /** The days stay ticked, and take the new source's usual roles. */
  function selectSource({ key, usualRoles }: CatchUpSource) {
    if (key === source.key) return;
    setSourceKey(key);
    setSelection(Object.fromEntries(plans.map(({ dateKey }) => [dateKey, usualRoles])));
  }

  function changeDay(dateKey: string, roles: DayRoles | null) {
    setSelection(({ [dateKey]: _previousRoles, ...otherDays }) =>
      roles ? { ...otherDays, [dateKey]: roles } : otherDays,
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={plans.length === 0 ? 'Tick a day' : `Log ${formatCount(plans.length, 'lap')}`}
          disabled={plans.length === 0 || trips.length < plans.length}
          loading={isLogging}
          onPress={() => logTrips(trips)}
        />
      }
    >
      <ConnectionNotice />
      <View>
        <SourcePicker sources={sources} value={source} context={context} onSelect={selectSource} />
        <WeekSwitcher weekStart={weekStart} onChange={setWeekStart} />
        <WeekGrid
          source={source}
          context={context}
          weekStart={weekStart}
          selection={selection}
          plans={plans}
          onChangeDay={changeDay}
        />
      </View>
      <CatchUpSummary plans={plans} trips={trips} context={context} />
      <DiscardChangesDialog {...dialogProps} />
    </Screen>
  );
}
