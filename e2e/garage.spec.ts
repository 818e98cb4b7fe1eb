import { clickButton } from './support/account';
import { fillFields, openTab, selectRadio } from './support/garage';
import { expect, test } from './support/test';
import { addVehicle } from './support/users';

const listVehicles = async (user) => (await user.callApi('GET', '/vehicles')).vehicles;

test('a vehicle is added in the units of the region', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace', { currency: 'GBP' });
  const page = await openPhoneAs(ace, { locale: 'en-GB' });
  await openTab(page, 'Garage');

  await clickButton(page, 'Add a car');
  await selectRadio(page, 'Diesel');
  await fillFields(page, { Nickname: 'Van', Efficiency: '45', 'Price per litre': '1,459' });
  await clickButton(page, 'Save car');
  await expect(page.getByRole('button', { name: /^Van/ })).toContainText('£1.459 per litre');
  await expect
    .poll(() => listVehicles(ace))
    .toMatchObject([{ fuelType: 'diesel', efficiencyUnit: 'MPG_UK', lastPriceCurrency: 'GBP' }]);
});

test('a vehicle is edited', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  await addVehicle(ace);
  const page = await openPhoneAs(ace, { locale: 'en-GB' });
  await openTab(page, 'Garage');

  await clickButton(page, /^Red Baron/);
  await selectRadio(page, 'Electric');
  await fillFields(page, { Nickname: 'Sparky', Efficiency: '4', 'Price per kWh': '' });
  await clickButton(page, 'Save car');
  await expect
    .poll(() => listVehicles(ace))
    .toMatchObject([{ nickname: 'Sparky', efficiencyUnit: 'mi/kWh', lastPrice: null }]);
});

test('a vehicle is deleted', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  await addVehicle(ace);
  const page = await openPhoneAs(ace);
  await openTab(page, 'Garage');

  await clickButton(page, /^Red Baron/);
  await clickButton(page, 'Delete Red Baron');
  await clickButton(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'EMPTY GARAGE — ADD A RIDE' })).toBeVisible();
  await expect.poll(() => listVehicles(ace)).toEqual([]);
});

test('the calculator splits a cost to the cent', async ({ createUser, openPhoneAs }) => {
  const ace = await createUser('Ace');
  await addVehicle(ace, { efficiency: 4.1, lastPrice: 1.7 });
  const page = await openPhoneAs(ace);

  await clickButton(page, 'Quick calculator');
  await clickButton(page, 'Red Baron');
  await fillFields(page, { Distance: '50' });
  await clickButton(page, 'One person more');

  await expect(page.getByLabel('Total: $3.49')).toBeVisible();
  await expect(page.getByLabel('Per person: $1.16')).toBeVisible();
  await expect(page.getByText('1 person pays $1.17')).toBeVisible();
});
