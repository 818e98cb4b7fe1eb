import { useState } from 'react';
import type { Trip } from '@/lib/api/generated';
import { getVehicleKey } from '@/lib/trips/tripVehicle';
import { toggleId } from './formValues';
import { findTripsSinceFillUp, listActiveTrips } from './tripSelection';
import type { ExpenseForm } from './useExpenseForm';
import { useTimelineLoading } from './useTimelineLoading';

/** The trips since the last fill-up, of all vehicles or of one, or else the ticked ones. */
type TripChoice = { type: 'sinceFillUp'; vehicleKey?: string } | { type: 'ticked'; ids: string[] };

/** The newest trip of each vehicle. */
function listVehicleTrips(trips: readonly Trip[]): Trip[] {
  const keys = trips.map(getVehicleKey);
  return trips.filter((trip, index) => keys.indexOf(getVehicleKey(trip)) === index);
}

/** A change of the form's trips. It loads as much of the timeline as the choice needs. */
export function useTripPicker({ timeline, searchScope, values }: ExpenseForm) {
  const [choice, setChoice] = useState<TripChoice>(
    values.tripSelection
      ? { type: 'ticked', ids: values.tripSelection.tripIds }
      : { type: 'sinceFillUp' },
  );
  const trips = listActiveTrips(timeline.knownItems);

  function resolveChoice() {
    if (choice.type === 'sinceFillUp') {
      const scope = { ...searchScope, vehicleKey: choice.vehicleKey };
      const result = findTripsSinceFillUp(timeline.knownItems, scope);
      return { selectedTrips: result.trips, isComplete: result.boundary !== 'timelineEnd' };
    }
    // A deleted trip is found too, and is then no longer selected.
    const loadedIds = timeline.knownItems.flatMap((item) =>
      item.type === 'trip' ? item.trip.id : [],
    );
    return {
      selectedTrips: trips.filter(({ id }) => choice.ids.includes(id)),
      isComplete: choice.ids.every((id) => loadedIds.includes(id)),
    };
  }

  const { selectedTrips, isComplete } = resolveChoice();
  const selectedIds = selectedTrips.map(({ id }) => id);

  return {
    choice,
    trips,
    vehicleTrips: listVehicleTrips(trips),
    selectedTrips,
    status: useTimelineLoading(timeline, !isComplete),
    selectSinceFillUp: (vehicleKey?: string) => setChoice({ type: 'sinceFillUp', vehicleKey }),
    clearSelection: () => setChoice({ type: 'ticked', ids: [] }),
    toggleTrip: (tripId: string, isSelected: boolean) =>
      setChoice({
        type: 'ticked',
        ids: toggleId(choice.type === 'ticked' ? choice.ids : selectedIds, tripId, isSelected),
      }),
  };
}
