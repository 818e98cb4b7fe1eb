import type { UseQueryResult } from '@tanstack/react-query';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { getErrorCode } from '@/lib/api/apiError';
import { describeLookupError } from '@/lib/tripForm/geoQueries';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { RemovalNotice } from '../RemovalNotice';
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
  const retryAction = { label: 'Try again', onPress: () => void lookup.refetch() };
  return (
    <>
      <EndpointCard form={form} onSearch={onSearch} />
      <FieldError message={form.getError('origin') ?? form.getError('destination')} />
      <CurrentLocationButton form={form} />
      {roadProblem && <Notice kind="warning" message={roadProblem.message} />}
      {lookup.error && !lookup.isFetching && (
        <Notice
          kind="warning"
          message={`${describeLookupError(lookup.error)} You can type the distance instead.`}
          actions={getErrorCode(lookup.error) === 'no_route' ? undefined : [retryAction]}
        />
      )}
      <RemovalNotice form={form} removal="distance" />
      <DistanceCard form={form} isLookingUp={lookup.isFetching} />
      <SavedRouteList form={form} onSelected={onRouteSelected} />
    </>
  );
}
