import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/toast';
import { createRouteValues, isFormStarted } from '@/lib/tripForm/initialValues';
import type { TripForm } from '@/lib/tripForm/useTripForm';

function clearRequest() {
  router.setParams({ routeId: undefined });
}

/** Fills the form from the `routeId` parameter. It asks first if that would replace a draft. */
export function RequestedRouteDialog({ form }: { form: TripForm }) {
  const { routeId } = useLocalSearchParams<{ routeId?: string }>();
  const route = form.context.routes.find(({ id }) => id === routeId);
  const needsConfirmation = route !== undefined && isFormStarted(form.values);

  function applyRoute() {
    clearRequest();
    if (route) form.replaceValues(createRouteValues(route, form.context));
    else showToast({ kind: 'error', message: 'That route is no longer saved.' });
  }

  const applyUnlessStarted = useEffectEvent(() => {
    if (!needsConfirmation) applyRoute();
  });
  useEffect(() => {
    if (routeId) applyUnlessStarted();
  }, [routeId]);

  return (
    <ConfirmDialog
      visible={needsConfirmation}
      title="Replace your lap?"
      message={`You have a lap half filled in. Starting “${route?.name}” replaces it.`}
      confirmLabel="Replace it"
      cancelLabel="Keep my lap"
      onConfirm={applyRoute}
      onCancel={clearRequest}
    />
  );
}
