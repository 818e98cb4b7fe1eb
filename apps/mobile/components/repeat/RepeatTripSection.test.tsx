import { screen } from '@testing-library/react-native';
import { toTripAt } from '@/lib/dates';
import { buildSavedRoute, buildStoredTrip } from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import { advanceTime, getButton, renderWithGarage } from '@/test/renderTripForm';
import { buildUsedRoute } from '@/test/tripFormFixtures';
import { RepeatTripSection } from './RepeatTripSection';

const ROUTE = buildUsedRoute();

function renderSection(replies = {}) {
  return renderWithGarage(RepeatTripSection, {
    replies: { 'GET /routes': { routes: [ROUTE] }, ...replies },
  });
}

async function repeatTrip(user) {
  await user.press(getButton(/^Repeat Office run/));
  await user.press(getButton('Continue'));
  await advanceTime(500);
}

it('shows the distance, cost, price and participants', async () => {
  await renderSection();

  expect(getButton(/100\skm · \$12\.00, At \$1\.50\sper\slitre, With Bea/)).toBeOnTheScreen();
});

it('renders nothing for a route without a usual trip', async () => {
  await renderSection({ 'GET /routes': { routes: [buildSavedRoute()] } });

  expect(screen.queryByText('One-tap laps')).toBeNull();
});

it('queues the trip on one tap', async () => {
  const { user, account } = await renderSection();

  await repeatTrip(user);

  expect(listWrites(account)).toMatchObject([
    { kind: 'trip.create', payload: { entity: { routeId: ROUTE.id, totalCost: 1200 } } },
  ]);
});

it('queues the deletion on Undo', async () => {
  const { user, account } = await renderSection();

  await repeatTrip(user);
  await user.press(getButton('Undo'));

  expect(listWrites(account)).toMatchObject([{ kind: 'trip.create' }, { kind: 'trip.delete' }]);
});

it('does not send the price as typed', async () => {
  const { user, account } = await renderSection();

  await repeatTrip(user);

  expect(listWrites(account)).toMatchObject([{ payload: { priceTypedAt: null } }]);
});

it('opens the logged trip from Edit', async () => {
  const { user, account } = await renderSection();

  await repeatTrip(user);
  await user.press(getButton('Edit'));

  expect(screen).toHavePathname(`/trips/${listWrites(account)[0].payload.entity.id}/edit`);
});

it('logs a likely duplicate only after confirmation', async () => {
  const trips = [buildStoredTrip({ tripAt: toTripAt(new Date()) })];
  const { user, account } = await renderSection({ 'GET /trips': { trips, nextCursor: null } });

  await user.press(getButton(/^Repeat Office run/));
  expect(listWrites(account)).toHaveLength(0);
  await user.press(getButton('Log anyway'));

  expect(listWrites(account)).toHaveLength(1);
});

it('opens the form when the vehicle was deleted', async () => {
  const { user } = await renderSection({ 'GET /vehicles': { vehicles: [] } });

  await user.press(getButton(/Pick a car first/));

  expect(screen).toHavePathnameWithParams(`/log?routeId=${ROUTE.id}`);
});
