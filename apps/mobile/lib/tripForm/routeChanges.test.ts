import { ACE, BEA, CAL } from '@/test/fixtures';
import {
  buildContext,
  buildPricedVehicle,
  buildUsedRoute,
  buildValues,
  VEHICLE,
} from '@/test/tripFormFixtures';
import { createEmptyValues } from './initialValues';
import { applySavedRoute, createRouteValues, wouldReplaceEntries } from './savedRouteValues';
import { parseTripForm } from './parseTripForm';
import { addParticipant } from './participantChanges';
import { markDistanceTyped, setRoutePoints, swapEndpoints } from './routeChanges';

const HOME = { label: 'Home', coordinates: null };
const OFFICE = { label: 'Office', coordinates: null };
const AIRPORT = { label: 'Airport', coordinates: null };
const PARKING = { kind: 'parking', amountCents: 1500, payerId: ACE.id };

describe('a typed distance', () => {
  const values = buildValues({ origin: HOME, destination: OFFICE });

  it.each(['origin', 'destination'])('is cleared when the %s is replaced', (name) => {
    expect(setRoutePoints(values, { [name]: AIRPORT })).toMatchObject({
      distanceText: '',
      removals: ['distance'],
    });
  });

  it('stays when an empty endpoint is named', () => {
    expect(setRoutePoints(buildValues(), { destination: AIRPORT }).distanceText).toBe('100');
  });

  it('stays when the endpoints are swapped', () => {
    const origin = { ...HOME, coordinates: { lat: 45, lng: 9 } };
    const destination = { ...OFFICE, coordinates: { lat: 46, lng: 9 } };

    expect(swapEndpoints(buildValues({ origin, destination }))).toMatchObject({
      origin: destination,
      destination: origin,
      isManualDistance: true,
      distanceText: '100',
    });
  });
});

describe('a saved route', () => {
  const route = buildUsedRoute({ extraCosts: [PARKING] });
  const otherRoute = buildUsedRoute({ payerIds: [BEA.id] });
  const van = buildPricedVehicle({ price: 2 });
  const context = buildContext({ routes: [route, otherRoute], vehicles: [VEHICLE, van] });
  const emptyValues = createEmptyValues(context);

  it('is charged by the distance that is typed afterwards', () => {
    const routeValues = applySavedRoute(buildValues({ receiptText: '40.01' }), route, context);
    const values = markDistanceTyped({
      ...routeValues,
      isManualDistance: true,
      distanceText: '10',
    });

    const { trip } = parseTripForm(values, context, '2027-01-10T08:00:00Z');

    expect(trip).toMatchObject({ fuelCostCents: 240, totalCost: 1740 });
  });

  it('keeps the price that was typed for its usual vehicle', () => {
    const values = applySavedRoute(buildValues({ priceText: '1.62' }), route, context);

    expect(values.priceText).toBe('1.62');
  });

  it.each([
    ['an empty form', emptyValues],
    ['the usual trip of another route', createRouteValues(otherRoute, context)],
  ])('replaces %s without a question', (_, values) => {
    expect(wouldReplaceEntries(values, route, context)).toBe(false);
  });

  const vanPrice = {
    vehicleId: van.id,
    snapshotKey: null,
    currency: 'USD',
    priceUnit: 'per_L',
    text: '3',
  };
  it.each([
    ['a participant', addParticipant(emptyValues, CAL.id)],
    [
      'a toll',
      { ...emptyValues, extraCosts: [{ kind: 'toll', amountText: '3', payerId: ACE.id }] },
    ],
    ['a receipt total', { ...emptyValues, receiptText: '40' }],
    [
      'the price of another vehicle',
      { ...emptyValues, vehicleId: van.id, priceText: '3', enteredPrices: [vanPrice] },
    ],
  ])('needs a question before it replaces %s', (_, values) => {
    expect(wouldReplaceEntries(values, route, context)).toBe(true);
  });
});
