import { router, useLocalSearchParams } from 'expo-router';
import { TripFormPlaceholder } from '@/components/logTrip/TripFormPlaceholder';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { listSources } from '@/lib/catchUp/sources';
import { useGroupContext } from '@/lib/tripForm/useGroupContext';
import { useTripFormContext } from '@/lib/tripForm/useTripFormContext';
import { CatchUpForm, TITLE } from './CatchUpForm';

/** Logs the missed days of a saved route (`routeId`) or of a carpool (`groupId`) at once. */
export function CatchUpScreen() {
  const params = useLocalSearchParams<{ routeId?: string; groupId?: string }>();
  const { context: accountContext, error } = useTripFormContext();
  const route = accountContext?.routes.find(({ id }) => id === params.routeId);
  const groupId = params.groupId ?? route?.usualTrip?.groupId ?? null;
  const context = useGroupContext(accountContext, groupId);

  const isGroupLoading = groupId !== null && !route && !context?.groupDefaults?.recentTrips;
  if (!context || isGroupLoading) return <TripFormPlaceholder title={TITLE} error={error} />;

  const isMember = context.groups.some(({ id }) => id === groupId);
  const sources = groupId === null || isMember ? listSources(groupId, context) : [];
  const initialSource = sources.find(({ key }) => key === params.routeId) ?? sources[0];
  if (initialSource) {
    return <CatchUpForm sources={sources} initialSource={initialSource} context={context} />;
  }

  const logParams = isMember ? { groupId } : { routeId: route?.id };
  return (
    <Screen title={TITLE}>
      <EmptyState
        scene="city"
        title="No usual lap yet"
        message="Log the lap once, with its car and crew. Then you can tick the days you missed."
        action={{
          label: 'Log lap',
          onPress: () => router.navigate({ pathname: '/log', params: logParams }),
        }}
      />
    </Screen>
  );
}
