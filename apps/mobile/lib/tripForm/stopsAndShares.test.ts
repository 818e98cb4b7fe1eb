import { ACE, BEA, buildParticipant, buildSavedRoute, CAL } from '@/test/fixtures';
import { buildContext, buildUsedRoute, buildValues, parseValues } from '@/test/tripFormFixtures';
import { createEditValues } from './initialValues';
import { applyRoutePath, createRouteValues } from './savedRouteValues';
import { addParticipant, setDriver, setPartialRide, setShareCount } from './participantChanges';
import { reconcileValues } from './reconcileValues';
import { swapEndpoints } from './routeChanges';
import { addStop, removeStop, swapWithNextStop } from './stopChanges';

const buildPoint = (label, lat) => ({ label, coordinates: { lat, lng: 9 } });
const [HOME, MILL, BRIDGE, LAKE] = ['Home', 'Mill', 'Bridge', 'Lake'].map(buildPoint);

/** 100 km in legs of 20, 30 and 50. BEA rides from Mill to Lake. */
const ROAD_VALUES = setPartialRide(
  buildValues({
    isManualDistance: false,
    distanceText: '',
    origin: HOME,
    stops: [MILL, BRIDGE],
    destination: LAKE,
    road: { distanceKm: 100, polyline: 'abc', legDistancesKm: [20, 30, 50] },
  }),
  BEA.id,
  { kind: 'span', fromIndex: 1, toIndex: 3 },
);

const getSpan = ({ participants }) => participants[1].partialRide;
const listShares = (values) => parseValues(values).trip.participants.map((item) => item.shareCents);
const listMessages = (values) => parseValues(values).problems.map(({ message }) => message);
const typeDistance = (values, userId, text) =>
  setPartialRide(values, userId, { kind: 'distance', text, exactKm: null });

describe('stops', () => {
  it('drops the road when one is added', () => {
    expect(addStop(ROAD_VALUES, buildPoint('Inn', 7)).road).toBeNull();
  });

  it('takes no ninth', () => {
    const points = Array.from({ length: 9 }, (_, index) => buildPoint(`Stop ${index}`, index));

    expect(points.reduce(addStop, buildValues()).stops).toEqual(points.slice(0, 8));
  });

  it('keeps a typed distance when one is added by name only', () => {
    const values = addStop(buildValues(), { label: 'Inn', coordinates: null });

    expect(parseValues(values).trip).toMatchObject({
      oneWayKm: 100,
      stops: [{ label: 'Inn', lat: null }],
      legDistancesKm: null,
    });
  });

  it.each([
    ['a stop is added', (values) => addStop(values, buildPoint('Inn', 7)), [1, 4]],
    ['another stop is removed', (values) => removeStop(values, 1), [1, 2]],
    ['the stops are reordered', (values) => swapWithNextStop(values, 0), [2, 3]],
    ['the route is reversed', swapEndpoints, [0, 2]],
  ])('keeps a rider between the same places when %s', (_, change, [fromIndex, toIndex]) => {
    expect(getSpan(change(ROAD_VALUES))).toMatchObject({ fromIndex, toIndex });
  });

  it.each([
    ['their stop is removed', (values) => removeStop(values, 0)],
    ['a saved route replaces the path', (values) => applyRoutePath(values, buildSavedRoute())],
  ])('puts a rider back on the whole trip, and says so, when %s', (_, change) => {
    const values = change(ROAD_VALUES);

    expect([getSpan(values), values.removals]).toEqual([null, ['span']]);
  });
});

describe('part of the way', () => {
  it.each([
    [false, 80],
    [true, 160],
  ])('sums the legs from a rider’s stop, with isReturn=%s', (isReturn, riddenKm) => {
    expect(parseValues({ ...ROAD_VALUES, isReturn }).trip.participants[1].riddenKm).toBe(riddenKm);
  });

  it('splits 1200 over 100 km as 480 480 240 when C rides 50 km', () => {
    const values = typeDistance(addParticipant(buildValues(), CAL.id), CAL.id, '50');

    expect(listShares(values)).toEqual([480, 480, 240]);
  });

  it('refuses a distance longer than the trip', () => {
    expect(listMessages(typeDistance(buildValues(), BEA.id, '101'))).toEqual([
      expect.stringMatching(/^Bea: The whole lap is only 100/),
    ]);
  });

  it('asks for a typed distance once the legs are unknown', () => {
    const values = { ...ROAD_VALUES, isManualDistance: true, distanceText: '100' };

    expect(listMessages(values)).toEqual([expect.stringMatching(/Type the distance instead/)]);
  });

  it('ends when the rider becomes a driver', () => {
    expect(getSpan(setDriver(ROAD_VALUES, BEA.id, true))).toBeNull();
  });

  it('keeps a typed distance when the unit changes', () => {
    const context = buildContext({ distanceUnit: 'mi' });

    const values = reconcileValues(typeDistance(buildValues(), BEA.id, '50'), context);

    expect(getSpan(values)).toMatchObject({ text: '31.07', exactKm: 50 });
  });

  it('reopens an edit at the rider’s stops', () => {
    const previousTrip = parseValues(ROAD_VALUES).trip;

    const values = createEditValues(previousTrip, buildContext({ previousTrip }));

    expect(getSpan(values)).toEqual(getSpan(ROAD_VALUES));
  });
});

describe('shares', () => {
  it('splits 1200 as 0 400 800 for shares 0 1 2', () => {
    const values = setShareCount(addParticipant(buildValues(), CAL.id), CAL.id, 2);

    expect(listShares(setShareCount(values, ACE.id, 0))).toEqual([0, 400, 800]);
  });

  it('needs one participant with a share', () => {
    const values = setShareCount(setShareCount(buildValues(), ACE.id, 0), BEA.id, 0);

    expect(listMessages(values)).toEqual(['Not everyone can ride free.']);
  });
});

it('a saved route restores its stops, ridden distances and shares', () => {
  const rider = buildParticipant(BEA, { riddenKm: 12.345678, shareCount: 2 });
  const stops = [{ label: 'Mill', lat: null, lng: null }];
  const participants = [buildParticipant(ACE, { isDriver: true }), rider];
  const route = { ...buildUsedRoute({ participants }), stops };
  const context = buildContext({ routes: [route] });

  const { trip } = parseValues(createRouteValues(route, context), context);

  expect(trip).toMatchObject({ stops, participants });
});
