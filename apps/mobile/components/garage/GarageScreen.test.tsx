import { LIMITS } from '@pitsplit/shared';
import { screen } from '@testing-library/react-native';
import { saveVehicle } from '@/lib/sync/resources/vehicles';
import { buildErrorResponse } from '@/test/fakeApi';
import { buildVehicle } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { buildPricedVehicle, buildPriceRecord } from '@/test/tripFormFixtures';
import { GarageScreen } from './GarageScreen';

function renderGarage(vehicles) {
  return renderScreen(GarageScreen, { replies: { 'GET /vehicles': { vehicles } } });
}

const queueVehicle = (account) => saveVehicle(account, buildVehicle());

test('an empty garage offers to add a vehicle', async () => {
  const { user } = await renderGarage([]);
  expect(await screen.findByText('EMPTY GARAGE — ADD A RIDE')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Add a car' }));
  expect(screen).toHavePathname('/vehicles/new');
});

test('a row lists the price of each currency', async () => {
  await renderGarage([
    buildVehicle({
      prices: [buildPriceRecord(), buildPriceRecord({ price: 4.9, currency: 'CAD' })],
    }),
  ]);
  expect(await screen.findByText(/\$1\.50 per litre CAD\s4\.90 per litre/)).toBeOnTheScreen();
});

test('a row spells out the unit of the price', async () => {
  const overrides = { efficiency: 30, efficiencyUnit: 'MPG', priceUnit: 'per_gal' };
  await renderGarage([buildPricedVehicle({ price: 3, priceUnit: 'per_gal' }, overrides)]);
  expect(await screen.findByText('Gasoline · 30 MPG $3.00 per US gallon')).toBeOnTheScreen();
});

test('a queued vehicle is labelled PENDING', async () => {
  await renderScreen(GarageScreen, { prepareAccount: queueVehicle });
  expect(await screen.findByText('PENDING')).toBeOnTheScreen();
});

test('a refused vehicle shows the reason', async () => {
  const replies = { 'POST /vehicles': buildErrorResponse(409, 'limit_reached') };
  await renderScreen(GarageScreen, { replies, prepareAccount: queueVehicle });
  expect(await screen.findByText(/That list is full/)).toBeOnTheScreen();
});

test('a full garage states the limit in place of the add button', async () => {
  await renderGarage(Array.from({ length: LIMITS.vehicles }, () => buildVehicle()));
  expect(await screen.findByText(/full at 50 cars/)).toBeOnTheScreen();
  expect(screen.queryByText('Add a car')).toBeNull();
});

test('a failed load offers a retry', async () => {
  await renderScreen(GarageScreen, { replies: { 'GET /vehicles': undefined } });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
