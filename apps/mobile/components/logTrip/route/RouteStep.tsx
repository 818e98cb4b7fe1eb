import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { RoutePreview } from '@/components/tripDetail/RoutePreview';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { getErrorCode } from '@/lib/api/apiError';
import { spacing } from '@/lib/theme/tokens';
import { describeLookupError } from '@/lib/tripForm/geoQueries';
import { getRoutePath } from '@/lib/tripForm/parseRoute';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { GroupChip } from '../group/GroupChip';
import { chipStyles } from '../participants/ParticipantChips';
import { RemovalNotice } from '../RemovalNotice';
import { AddStopButton } from './AddStopButton';
import { CurrentLocationButton } from './CurrentLocationButton';
import { DistanceCard } from './DistanceCard';
import { EndpointCard } from './EndpointCard';
import type { EndpointName } from './endpointText';
import { SavedRouteList } from './SavedRouteList';

interface RouteStepProps {
  form: TripForm;
  lookup: UseQueryResult;
  onSearch: (name: EndpointName) => void;
  onRouteSelected: () => void;
}

export function RouteStep({ form, lookup, onSearch, onRouteSelected }: RouteStepProps) {
  const roadProblem = form.values.road && form.stepProblems.find(({ field }) => field === 'road');
  const path = getRoutePath(form.values);
  const retryAction = { label: 'Try again', onPress: () => void lookup.refetch() };
  return (
    <>
      {form.context.groups.length > 0 && (
        <View style={[chipStyles.row, styles.group]}>
          <GroupChip form={form} />
        </View>
      )}
      <RemovalNotice form={form} removal="participant" />
      <EndpointCard form={form} onSearch={onSearch} />
      <FieldError message={form.getError('origin') ?? form.getError('destination')} />
      <CurrentLocationButton form={form}>
        <AddStopButton form={form} />
      </CurrentLocationButton>
      {roadProblem && <Notice kind="warning" message={roadProblem.message} />}
      {lookup.error && !lookup.isFetching && (
        <Notice
          kind="warning"
          message={`${describeLookupError(lookup.error)} You can type the distance instead.`}
          actions={getErrorCode(lookup.error) === 'no_route' ? undefined : [retryAction]}
        />
      )}
      <RemovalNotice form={form} removal="distance" />
      <RemovalNotice form={form} removal="span" />
      <DistanceCard form={form} isLookingUp={lookup.isFetching} />
      {path.stops.length > 0 && path.polyline && (
        <Card flush>
          <RoutePreview polyline={path.polyline} stops={path.stops} />
        </Card>
      )}
      <SavedRouteList form={form} onSelected={onRouteSelected} />
    </>
  );
}

const styles = StyleSheet.create({ group: { marginVertical: -spacing.sm } });
