import { screen } from '@testing-library/react-native';
import { electricTheme } from '@/lib/theme/themes';
import { listWrites } from '@/test/openTestAccount';
import { renderScreen } from '@/test/renderScreen';
import { buildPricedVehicle } from '@/test/tripFormFixtures';
import { CalculatorScreen } from './CalculatorScreen';

/** 100 km with a vehicle that uses 8 L/100km at `price`. */
async function renderFilledCalculator(price = 1.5) {
  const replies = { 'GET /vehicles': { vehicles: [buildPricedVehicle({ price })] } };
  const context = await renderScreen(CalculatorScreen, { replies });
  await context.user.type(screen.getByLabelText('Distance'), '100');
  await context.user.press(await screen.findByRole('button', { name: 'Red Baron' }));
  return context;
}

test('a vehicle fills in the efficiency and the price', async () => {
  await renderFilledCalculator();
  expect(screen.getByLabelText('Total: $12.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Per person: $6.00')).toBeOnTheScreen();
});

test('an uneven split says who pays the leftover cent', async () => {
  const { user } = await renderFilledCalculator(1.25);
  await user.press(screen.getByRole('button', { name: 'One person more' }));
  expect(screen.getByLabelText('Per person: $3.33')).toBeOnTheScreen();
  expect(screen.getByText('1 person pays $3.34, so it adds up.')).toBeOnTheScreen();
});

test('invalid input removes the previous result', async () => {
  const { user } = await renderFilledCalculator();
  await user.type(screen.getByLabelText('Distance'), 'e3');
  expect(screen.getByLabelText('Total: none yet')).toBeOnTheScreen();
});

test('the number of people stops at 1', async () => {
  const { user } = await renderFilledCalculator();
  await user.press(screen.getByRole('button', { name: 'One person fewer' }));
  expect(screen.getByRole('button', { name: 'One person fewer' })).toBeDisabled();
});

test('a kWh unit applies the electric theme', async () => {
  const { user } = await renderFilledCalculator();
  await user.press(screen.getByRole('radio', { name: 'kWh/100km' }));
  expect(screen.getByText('$6.00')).toHaveStyle({ color: electricTheme.colors.secondary });
});

test('nothing is saved', async () => {
  const { account } = await renderFilledCalculator();
  expect(listWrites(account)).toEqual([]);
});

describe('an electric car over 100 km', () => {
  async function renderElectricCalculator(efficiency, price) {
    const { user } = await renderScreen(CalculatorScreen);
    await user.type(screen.getByLabelText('Distance'), '100');
    await user.press(screen.getByRole('radio', { name: 'kWh/100km' }));
    await user.type(screen.getByLabelText('Efficiency'), efficiency);
    await user.type(screen.getByLabelText('Price per kWh'), price);
    return user;
  }

  test('a price in cents gives no total until the question is answered', async () => {
    await renderElectricCalculator('20', '28');
    expect(screen.getByLabelText('Total: none yet')).toBeOnTheScreen();
  });

  test.each([
    ['$0.28', '$5.60'],
    ['$28.00', '$560.00'],
  ])('one tap reads a price of 28 as %s', async (name, total) => {
    const user = await renderElectricCalculator('20', '28');
    await user.press(screen.getByRole('button', { name }));
    expect(screen.getByLabelText(`Total: ${total}`)).toBeOnTheScreen();
  });

  test.each([
    ['165', /165\sWh\/km is 16.5\s/, '$16.50'],
    ['5', /5\skm\/kWh is 20\s/, '$20.00'],
  ])("one tap converts the efficiency %s from a dashboard's unit", async (text, name, total) => {
    const user = await renderElectricCalculator(text, '1');
    await user.press(await screen.findByRole('button', { name }));
    expect(screen.getByLabelText(`Total: ${total}`)).toBeOnTheScreen();
  });
});
