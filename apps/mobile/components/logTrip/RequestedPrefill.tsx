import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/toast';
import { useTrip } from '@/lib/queries/tripDetail';
import { findGroup, type TripFormContext } from '@/lib/tripForm/context';
import { createContinuationValues, createRepeatValues } from '@/lib/tripForm/followUpValues';
import { createGroupValues, isFormStarted } from '@/lib/tripForm/initialValues';
import { createRouteValues } from '@/lib/tripForm/savedRouteValues';
import { useGroupContext } from '@/lib/tripForm/useGroupContext';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import type { TripFormValues } from '@/lib/tripForm/values';

type PrefillParams = Partial<
  Record<'routeId' | 'groupId' | 'continueTripId' | 'repeatTripId', string>
>;

/** What was requested, or why it is not available. */
type Prefill = { subject: string; values: TripFormValues } | { errorMessage: string };

function clearRequest() {
  router.setParams({
    routeId: undefined,
    groupId: undefined,
    continueTripId: undefined,
    repeatTripId: undefined,
  });
}

/** Applies `prefill` when it mounts. It asks first if that would replace a draft. */
function PrefillDialog({ form, prefill }: { form: TripForm; prefill: Prefill }) {
  const needsConfirmation = 'values' in prefill && isFormStarted(form.values);

  function applyPrefill() {
    clearRequest();
    if ('values' in prefill) form.replaceValues(prefill.values);
    else showToast({ kind: 'error', message: prefill.errorMessage });
  }

  const applyUnlessStarted = useEffectEvent(() => {
    if (!needsConfirmation) applyPrefill();
  });
  useEffect(() => applyUnlessStarted(), []);

  return (
    'values' in prefill && (
      <ConfirmDialog
        visible={needsConfirmation}
        title="Replace your lap?"
        message={`You have a lap half filled in. Starting ${prefill.subject} replaces it.`}
        confirmLabel="Replace it"
        cancelLabel="Keep my lap"
        onConfirm={applyPrefill}
        onCancel={clearRequest}
      />
    )
  );
}

function RoutePrefill({ form, routeId }: { form: TripForm; routeId: string }) {
  const route = form.context.routes.find(({ id }) => id === routeId);
  const context = useGroupContext(form.context, route?.usualTrip?.groupId ?? null);
  const prefill = route
    ? { subject: `“${route.name}”`, values: createRouteValues(route, context) }
    : { errorMessage: 'That route is no longer saved.' };
  return <PrefillDialog form={form} prefill={prefill} />;
}

interface TripPrefillProps {
  form: TripForm;
  tripId: string;
  createValues: typeof createRepeatValues;
}

function TripPrefill({ form, tripId, createValues }: TripPrefillProps) {
  const { trip, error } = useTrip(tripId);
  const context = useGroupContext(form.context, trip?.groupId ?? null);
  if (!trip && !error) return null;
  const prefill = trip
    ? { subject: 'another', values: createValues(trip, context) }
    : { errorMessage: 'That lap couldn’t be loaded.' };
  return <PrefillDialog form={form} prefill={prefill} />;
}

function getGroupPrefill(groupId: string, context: TripFormContext): Prefill {
  const group = findGroup({ groupId }, context);
  return group
    ? { subject: `one in ${group.name}`, values: createGroupValues(groupId, context) }
    : { errorMessage: 'You’re no longer in that group.' };
}

/** Fills the form from the saved route, the group or the earlier trip that the URL names. */
export function RequestedPrefill({ form }: { form: TripForm }) {
  const { routeId, groupId, continueTripId, repeatTripId } = useLocalSearchParams<PrefillParams>();
  const tripId = continueTripId ?? repeatTripId;
  if (routeId) return <RoutePrefill key={routeId} form={form} routeId={routeId} />;
  if (tripId) {
    const createValues = continueTripId ? createContinuationValues : createRepeatValues;
    return <TripPrefill key={tripId} form={form} tripId={tripId} createValues={createValues} />;
  }
  if (!groupId) return null;
  return (
    <PrefillDialog key={groupId} form={form} prefill={getGroupPrefill(groupId, form.context)} />
  );
}
