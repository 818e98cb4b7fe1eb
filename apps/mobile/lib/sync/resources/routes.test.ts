import { toUsualTrip } from '@pitsplit/shared';
import { installFakeApi } from '@/test/fakeApi';
import { BEA, buildSavedRoute, buildStoredTrip } from '@/test/fixtures';
import { listWrites, openTestAccount } from '@/test/openTestAccount';
import { buildUsedRoute } from '@/test/tripFormFixtures';
import { trackWrites } from '../projection/trackWrites';
import { deleteRoute, projectRoutes, renameRoute, routeSchema, setUsualTrip } from './routes';
import { createTrip, updateTrip } from './trips';

const ROUTE = buildUsedRoute();
const OTHER_USUAL_TRIP = { ...ROUTE.usualTrip, payerIds: [BEA.id] };

let account;

beforeEach(async () => {
  installFakeApi().isOffline = true;
  account = await openTestAccount();
});

const listRoutes = (...routes) => projectRoutes(routes, trackWrites(listWrites(account)));

it('keeps the usual trip when a trip on the route is edited', async () => {
  const trip = await createTrip(account, buildStoredTrip({ routeId: ROUTE.id }));

  await updateTrip(account, trip, { ...trip, payerIds: [BEA.id] });

  expect(listRoutes(ROUTE)[0].usualTrip).toEqual(ROUTE.usualTrip);
});

it('shows a pending change of the usual trip', async () => {
  await setUsualTrip(account, ROUTE, OTHER_USUAL_TRIP);

  expect(listRoutes(ROUTE)).toMatchObject([{ usualTrip: OTHER_USUAL_TRIP, syncState: 'pending' }]);
});

it('shows a newer usual trip from the server while a rename is pending', async () => {
  await renameRoute(account, ROUTE, 'Gym');

  expect(listRoutes({ ...ROUTE, usualTrip: OTHER_USUAL_TRIP })).toMatchObject([
    { name: 'Gym', usualTrip: OTHER_USUAL_TRIP },
  ]);
});

it('gives a route without a usual trip that of its first pending trip', async () => {
  const route = buildSavedRoute();
  const firstTrip = await createTrip(account, buildStoredTrip({ routeId: route.id }));

  await createTrip(account, buildStoredTrip({ routeId: route.id, payerIds: [BEA.id] }));

  expect(listRoutes(route)[0].usualTrip).toEqual(toUsualTrip(firstTrip));
});

it('lists the route of a newer pending trip first', async () => {
  const route = buildSavedRoute();

  await createTrip(account, buildStoredTrip({ routeId: route.id, tripAt: '2027-01-09T08:00:00Z' }));

  expect(listRoutes(ROUTE, route).map(({ id }) => id)).toEqual([route.id, ROUTE.id]);
});

it('leaves out a route whose deletion is pending', async () => {
  await deleteRoute(account, ROUTE);

  expect(listRoutes(ROUTE)).toEqual([]);
});

it('reads the lastTrip of version 1.0 as the usual trip, without its receipt total', () => {
  const { usualTrip, ...fields } = ROUTE;
  const stored = { ...fields, lastTrip: { ...usualTrip, fuelCostOverrideCents: 4001 } };

  expect(routeSchema.parse(stored).usualTrip).toEqual(usualTrip);
});
