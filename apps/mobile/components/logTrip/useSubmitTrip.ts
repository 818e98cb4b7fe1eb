import { toUsualTrip } from '@pitsplit/shared';
import { useState } from 'react';
import { showToast } from '@/components/ui/toast';
import type { Trip } from '@/lib/api/generated';
import { toTripAt } from '@/lib/dates';
import { useAccount } from '@/lib/session/AccountContext';
import { createRoute, setUsualTrip } from '@/lib/sync/resources/routes';
import { findRouteWithOtherUsual } from '@/lib/tripForm/context';
import { findEnteredPrice, findPriceJump } from '@/lib/tripForm/priceChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import type { TripDraft } from '@/lib/trips/buildTrip';
import { useQueuedWrite } from './useQueuedWrite';

/**
 * Asks about an implausible price, saves the route or its usual trip if the user chose that, then
 * passes the trip to `saveTrip`.
 */
export function useSubmitTrip(form: TripForm, saveTrip: (draft: TripDraft) => Promise<void>) {
  const account = useAccount();
  const { runWrite, isWriting } = useQueuedWrite();
  const [isAskingPrice, setIsAskingPrice] = useState(false);
  const priceJump = form.parsed.trip && findPriceJump(form.values, form.parsed.trip, form.context);

  async function saveRoute(trip: Trip, name: string): Promise<string> {
    const draft = { ...trip, name, distanceKm: trip.oneWayKm, usualTrip: toUsualTrip(trip) };
    const { id } = await createRoute(account, draft);
    // If the trip's write fails next, a second attempt must not save the route again.
    form.setValues({ routeId: id, shouldSaveRoute: false });
    return id;
  }

  async function saveUsualTrip(trip: Trip) {
    const route = findRouteWithOtherUsual(trip, form.context);
    if (!route) return;
    await setUsualTrip(account, route, toUsualTrip(trip));
    showToast({ message: `This is now the usual for ${route.name}.` });
  }

  async function writeTrip() {
    const { trip, routeName } = form.parsed;
    if (!trip) return;
    const routeId = routeName ? await saveRoute(trip, routeName) : trip.routeId;
    if (form.values.shouldSetUsualTrip) await saveUsualTrip(trip);
    await saveTrip({
      ...trip,
      routeId,
      tripAt: form.values.tripAt ?? toTripAt(new Date()),
      priceTypedAt: findEnteredPrice(form.values, form.context)?.typedAt ?? null,
    });
  }

  function confirmPrice() {
    setIsAskingPrice(false);
    void runWrite(writeTrip);
  }

  function revisePrice() {
    setIsAskingPrice(false);
    form.reviseStep('vehicle');
  }

  return {
    submitTrip: () => (priceJump ? setIsAskingPrice(true) : void runWrite(writeTrip)),
    isSubmitting: isWriting,
    priceQuestion: priceJump && {
      ...priceJump,
      visible: isAskingPrice,
      onConfirm: confirmPrice,
      onCancel: revisePrice,
    },
  };
}
