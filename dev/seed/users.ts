import { randomUUID } from 'node:crypto';
import * as api from '@/lib/api/generated';
import { addFriendship, createUser } from '../resilience/users';
import { addRoute, addVehicle } from './drivingSetups';
import { ROUTES, VEHICLES } from './demoData';

/** Five accounts, a guest, vehicles and routes. Cal and Zoë share trips but are not friends. */
export async function createDemoUsers(apiUrl: string) {
  const ace = await createUser(apiUrl, 'Ace');
  const bea = await createUser(apiUrl, 'Bea');
  const cal = await createUser(apiUrl, 'Cal');
  const max = await createUser(apiUrl, 'Maximiliana Wolf');
  const zoe = await createUser(apiUrl, 'Zoë');
  for (const friend of [bea, cal, max, zoe]) await addFriendship(ace, friend);
  for (const friend of [cal, max, zoe]) await addFriendship(bea, friend);
  await addFriendship(cal, max);
  await api.updateProfile({ client: cal.client, body: { distanceUnit: 'mi' } });

  const guestInput = { id: randomUUID(), displayName: 'Nana Jo' };
  const { data: guest } = await api.createGuest({ client: ace.client, body: guestInput });

  const gasolineCar = await addVehicle(ace, VEHICLES.gasoline);
  const electricCar = await addVehicle(ace, VEHICLES.electric);
  const dieselVan = await addVehicle(cal, VEHICLES.diesel);
  const hybridCar = await addVehicle(bea, VEHICLES.hybrid);
  const setups = {
    commute: { driver: ace, vehicle: gasolineCar, route: await addRoute(ace, ROUTES.commute) },
    airport: { driver: ace, vehicle: electricCar, route: await addRoute(ace, ROUTES.airport) },
    lake: { driver: ace, vehicle: electricCar, route: await addRoute(ace, ROUTES.lake) },
    practice: { driver: bea, vehicle: hybridCar, route: await addRoute(bea, ROUTES.practice) },
    coast: { driver: bea, vehicle: hybridCar, route: await addRoute(bea, ROUTES.coast) },
    hike: { driver: cal, vehicle: dieselVan, route: await addRoute(cal, ROUTES.hike) },
  };
  return { users: { ace, bea, cal, max, zoe }, guest, setups };
}

export type DemoUsers = Awaited<ReturnType<typeof createDemoUsers>>;
