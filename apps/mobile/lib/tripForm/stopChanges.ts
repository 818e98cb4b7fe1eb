import { LIMITS } from '@pitsplit/shared';
import { mapSpans } from './partialRides';
import { setRoutePoints } from './routeChanges';
import type { Endpoint, TripFormValues } from './values';

// The stop at `stopIndex` is the route's point at `stopIndex + 1`. Riders stay with their stops.

/** Adds `stop` as the last one before the destination. */
export function addStop(values: TripFormValues, stop: Endpoint): TripFormValues {
  const stopCount = values.stops.length;
  if (stopCount >= LIMITS.stops) return values;
  const next = mapSpans(values, (index) => (index > stopCount ? index + 1 : index));
  return setRoutePoints(next, { stops: [...values.stops, stop] });
}

export function replaceStop(values: TripFormValues, stopIndex: number, stop: Endpoint) {
  const stops = values.stops.map((other, index) => (index === stopIndex ? stop : other));
  return setRoutePoints(values, { stops });
}

export function removeStop(values: TripFormValues, stopIndex: number): TripFormValues {
  const pointIndex = stopIndex + 1;
  const next = mapSpans(values, (index) => {
    if (index === pointIndex) return null;
    return index > pointIndex ? index - 1 : index;
  });
  return setRoutePoints(next, { stops: values.stops.filter((_, index) => index !== stopIndex) });
}

/** Exchanges the stop at `stopIndex` with the one after it. */
export function swapWithNextStop(values: TripFormValues, stopIndex: number): TripFormValues {
  const [stop, nextStop] = values.stops.slice(stopIndex);
  if (!stop || !nextStop) return values;
  const pointIndex = stopIndex + 1;
  const next = mapSpans(values, (index) => {
    if (index === pointIndex) return index + 1;
    return index === pointIndex + 1 ? pointIndex : index;
  });
  const stops = [...values.stops];
  stops.splice(stopIndex, 2, nextStop, stop);
  return setRoutePoints(next, { stops });
}
