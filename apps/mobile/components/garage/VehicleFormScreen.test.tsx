import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import { saveVehicle } from '@/lib/sync/resources/vehicles';
import { electricTheme } from '@/lib/theme/themes';
import { buildErrorResponse } from '@/test/fakeApi';
import { listWrites } from '@/test/openTestAccount';
import { renderScreen } from '@/test/renderScreen';
import { VEHICLE } from '@/test/tripFormFixtures';
import { EditVehicleScreen } from './EditVehicleScreen';
import { GarageScreen } from './GarageScreen';
import { VehicleFormScreen } from './VehicleFormScreen';

/** Opens the form of the vehicle `id` over the garage. The id "new" opens an empty form. */
async function openForm(id, adapters = {}, prepareAccount = undefined) {
  const context = await renderScreen(GarageScreen, {
    adapters,
    prepareAccount,
    replies: { 'GET /vehicles': { vehicles: [VEHICLE] } },
    otherRoutes: { 'vehicles/new': VehicleFormScreen, 'vehicles/[id]': EditVehicleScreen },
  });
  await act(async () => router.push(`/vehicles/${id}`));
  return context;
}

const getButton = (name) => screen.getByRole('button', { name });
const getRadio = (name) => screen.getByRole('radio', { name });

test('saving queues the parsed values', async () => {
  const { user, account } = await openForm('new');
  await user.type(screen.getByLabelText('Nickname'), ' Van ');
  await user.press(getRadio('Diesel'));
  await user.type(screen.getByLabelText('Efficiency'), '7,5');
  await user.type(screen.getByLabelText('Price per litre'), '1,659');
  await user.press(getButton('Save car'));

  expect(listWrites(account)).toMatchObject([
    {
      payload: {
        entity: { nickname: 'Van', fuelType: 'diesel', efficiency: 7.5, lastPrice: 1.659 },
      },
    },
  ]);
});

test('saving returns to the garage', async () => {
  const { user } = await openForm(VEHICLE.id);
  await user.press(getButton('Save car'));
  expect(screen).toHavePathname('/');
});

test('each invalid field gets its own message', async () => {
  const { user } = await openForm('new');
  await user.type(screen.getByLabelText('Price per litre'), '-4');
  await user.press(getButton('Save car'));

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the efficiency.')).toBeOnTheScreen();
  expect(screen.getByText('This can’t be negative.')).toBeOnTheScreen();
});

test('the unit of the region is listed first', async () => {
  await openForm('new', { regionCode: 'GB' });
  expect(screen.getAllByRole('radio', { name: /MPG|km/ })[0]).toBe(getRadio('UK MPG'));
});

test('the unit of the region is selected', async () => {
  await openForm('new', { regionCode: 'GB' });
  expect(getRadio('UK MPG')).toBeChecked();
});

test('electric switches to the kWh units', async () => {
  const { user } = await openForm('new');
  await user.press(getRadio('Electric'));

  expect(getRadio('kWh/100km')).toBeChecked();
  expect(screen.getByLabelText('Price per kWh')).toBeOnTheScreen();
});

test('electric switches to the green preview', async () => {
  // Jest's default font scale of 2 leaves no room for the preview.
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, fontScale: 1 } });
  const { user } = await openForm('new');
  await user.press(getRadio('Electric'));

  expect(screen.getByText('EV mode')).toHaveStyle({ color: electricTheme.colors.primary });
});

test('one tap on the hint switches to the likely unit', async () => {
  const { user } = await openForm('new');
  await user.press(getRadio('Electric'));
  await user.type(screen.getByLabelText('Efficiency'), '4');
  await user.press(await screen.findByRole('button', { name: 'Use mi/kWh' }));

  expect(getRadio('mi/kWh')).toBeChecked();
  expect(screen.getByLabelText('Efficiency')).toHaveDisplayValue('4');
});

test('a saved price under another price unit gets a warning', async () => {
  const { user } = await openForm(VEHICLE.id);
  await user.press(getRadio('MPG'));
  expect(screen.getByText(/This price was per litre/)).toBeOnTheScreen();
});

test('a rename does not send the price as typed', async () => {
  const { user, account } = await openForm(VEHICLE.id);
  await user.type(screen.getByLabelText('Nickname'), ' II');
  await user.press(getButton('Save car'));
  expect(listWrites(account)).toMatchObject([{ payload: { priceTypedAt: null } }]);
});

test('an untouched price is not carried into another currency', async () => {
  const { user } = await openForm(VEHICLE.id);
  await user.press(getButton(/^Currency: /));
  await user.type(screen.getByLabelText('Search currencies'), 'CAD');
  await user.press(getRadio(/Canadian/));
  expect(await screen.findByLabelText('Price per litre')).toHaveDisplayValue('');
});

test('going back with typed changes asks before it discards them', async () => {
  const { user } = await openForm('new');
  await user.type(screen.getByLabelText('Nickname'), 'Van');
  await user.press(getButton('Back'));
  expect(screen).toHavePathname('/vehicles/new');

  await user.press(getButton('Discard'));
  expect(screen).toHavePathname('/');
});

test('going back without changes does not ask', async () => {
  const { user } = await openForm(VEHICLE.id);
  await user.press(getButton('Back'));
  expect(screen).toHavePathname('/');
});

describe('after a storage failure', () => {
  async function failToSave() {
    const context = await openForm(VEHICLE.id);
    jest.spyOn(context.account.queue, 'applyChange').mockRejectedValueOnce(new Error('Disk full'));
    jest.spyOn(console, 'error').mockImplementationOnce(jest.fn());
    await context.user.press(getButton('Save car'));
    return context;
  }

  test('the error is shown', async () => {
    await failToSave();
    expect(screen.getByText(/Your phone couldn’t save this/)).toBeOnTheScreen();
  });

  test('the form can be saved again', async () => {
    const { user, account } = await failToSave();
    await user.press(getButton('Save car'));
    expect(listWrites(account)).toHaveLength(1);
  });
});

describe('a vehicle whose update was refused', () => {
  function queueRefusedUpdate(account, api) {
    api.replies[`PATCH /vehicles/${VEHICLE.id}`] = buildErrorResponse(400, 'validation_failed');
    return saveVehicle(account, { ...VEHICLE, nickname: 'Blue Baron' }, VEHICLE);
  }

  test('opens with the refused values', async () => {
    await openForm(VEHICLE.id, {}, queueRefusedUpdate);
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Blue Baron');
  });

  test('returns to the saved values once the update is discarded', async () => {
    const { user } = await openForm(VEHICLE.id, {}, queueRefusedUpdate);
    await user.press(getButton('Discard'));
    await user.press(getButton('Discard'));
    expect(await screen.findByDisplayValue('Red Baron')).toBeOnTheScreen();
  });
});

test('deleting needs a confirmation', async () => {
  const { user, account } = await openForm(VEHICLE.id);
  await user.press(getButton('Delete Red Baron'));
  expect(listWrites(account)).toEqual([]);

  await user.press(getButton('Delete'));
  expect(await screen.findByText('EMPTY GARAGE — ADD A RIDE')).toBeOnTheScreen();
});

test('an unknown id shows the not-found state', async () => {
  await openForm('unknown');
  expect(screen.getByText('Car not found')).toBeOnTheScreen();
});
