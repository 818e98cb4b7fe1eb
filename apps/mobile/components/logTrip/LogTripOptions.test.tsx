import { screen } from '@testing-library/react-native';
import { ACE, buildLedger } from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import {
  advanceTime,
  getButton,
  getLoggedTrip,
  openReview,
  renderLogTrip,
} from '@/test/renderTripForm';
import { buildPricedVehicle, VEHICLE } from '@/test/tripFormFixtures';

const getRadio = (name) => screen.getByRole('radio', { name });

describe('Review', () => {
  const draft = { step: 'review' };

  it.each([/^Route: /, 'Your car: Red Baron', 'Change the crew'])(
    'comes back from the step of %s with one press',
    async (name) => {
      const { user } = await renderLogTrip({ draft });

      await user.press(getButton(name));
      await user.press(getButton('Next: Review'));

      expect(screen.getByTestId('trip-total')).toBeOnTheScreen();
    },
  );

  it.each([
    ['Receipt', 'Receipt total', '40', { fuelCostOverrideCents: 4000 }],
    ['Note', 'What was this lap for?', ' Airport ', { note: 'Airport' }],
  ])('takes the %s in a sheet', async (name, label, text, expectedTrip) => {
    const { user, account } = await renderLogTrip({ draft });

    await user.press(getButton(name));
    await user.paste(screen.getByLabelText(label), text);
    await user.press(getButton('Done'));
    await advanceTime(500);
    await user.press(getButton('Confirm lap'));

    expect(getLoggedTrip(account)).toMatchObject(expectedTrip);
  });

  it('keeps an unreadable toll in its sheet, beside the cause', async () => {
    const { user } = await renderLogTrip({ draft });
    await user.press(getButton('Tolls'));
    await user.press(getButton('Add toll'));

    await user.paste(screen.getByLabelText('Toll'), '1.2.3');
    await user.press(getButton('Done'));

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Toll')).toHaveDisplayValue('1.2.3');
  });
});

describe('a typed price far from the vehicle’s last', () => {
  const renderWithPrice = (priceText) => renderLogTrip({ draft: { step: 'review', priceText } });

  it.each(['4.51', '0.49'])('is logged only after a question: %s', async (priceText) => {
    const { user, account } = await renderWithPrice(priceText);

    await user.press(getButton('Confirm lap'));
    expect(listWrites(account)).toEqual([]);
    await user.press(getButton('Yes, it’s right'));

    expect(getLoggedTrip(account).price).toBe(Number(priceText));
  });

  it('can be changed from the question', async () => {
    const { user } = await renderWithPrice('15');

    await user.press(getButton('Confirm lap'));
    await user.press(getButton('Change the price'));
    await advanceTime(500);

    expect(screen.getByLabelText('Price per litre')).toHaveDisplayValue('15');
  });
});

describe('stops', () => {
  const renderWithStops = (labels) =>
    renderLogTrip({ draft: { stops: [...labels].map((label) => ({ label, coordinates: null })) } });

  it('can be reordered and removed', async () => {
    const { user } = await renderWithStops('ABC');

    await user.press(getButton('Move C earlier'));
    await user.press(getButton('Remove A'));

    const stops = screen.getAllByRole('button', { name: /^Stop \d/ });
    expect(stops.map(({ props }) => props.accessibilityLabel)).toEqual(['Stop 1: C', 'Stop 2: B']);
  });

  it('state their limit in place of the add button', async () => {
    await renderWithStops('ABCDEFGH');

    expect(getButton('8 stops at most')).toBeDisabled();
  });
});

it('takes a price per kWh in cents with one press', async () => {
  const electric = { ...VEHICLE, fuelType: 'electric', efficiencyUnit: 'kWh/100km' };
  const { user } = await renderLogTrip({
    draft: { step: 'vehicle' },
    replies: { 'GET /vehicles': { vehicles: [electric] } },
  });

  await user.paste(screen.getByLabelText('Price per kWh'), '28');
  await user.press(getButton(/0\.28/));

  expect(screen.getByLabelText('Price per kWh')).toHaveDisplayValue('0.28');
});

it('lists few of many vehicles, among them the selected one', async () => {
  const vehicles = [...'ABCDE'].map((nickname) => buildPricedVehicle({}, { nickname }));
  await renderLogTrip({
    draft: { step: 'vehicle' },
    replies: { 'GET /vehicles': { vehicles: [...vehicles, VEHICLE] } },
  });

  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(getRadio(/^Red Baron/)).toBeChecked();
  expect(getButton('All 6 cars')).toBeOnTheScreen();
});

it('updates the running total with a rider’s typed distance', async () => {
  const { user } = await renderLogTrip({ draft: { step: 'participants' } });
  await user.press(getButton('More options'));
  await user.press(getButton('Bea: distance and shares'));

  await user.press(getRadio('A distance'));
  await user.paste(screen.getByLabelText('Distance ridden'), '50');
  await user.press(getButton('Done'));
  await advanceTime(500);

  expect(screen.getByTestId('running-total')).toHaveTextContent(/\$4\.00-\$8\.00 each/);
});

describe('a user with no one to tick', () => {
  const renderAlone = () =>
    renderLogTrip({
      draft: {
        step: 'participants',
        participants: [{ userId: ACE.id, isDriver: true, isOneWay: false }],
      },
      replies: { 'GET /ledger': buildLedger() },
    });

  it('names a guest on the way to Review', async () => {
    const { user, api } = await renderAlone();
    api.isOffline = true;

    await user.paste(screen.getByLabelText('Who rode with you?'), 'Gran');
    await openReview(user, 'Next: Review');

    expect(screen.getByTestId('trip-total')).toHaveTextContent(/\$6\.00 EACH/);
  });

  it('sees why a name is refused', async () => {
    const { user } = await renderAlone();

    await user.paste(screen.getByLabelText('Who rode with you?'), 'A name that is far too long');
    await user.press(getButton('Next: Review'));

    expect(screen.getByRole('alert')).toHaveTextContent(/16/);
  });
});

describe('an estimated efficiency', () => {
  async function pickFamilyCar() {
    const view = await renderLogTrip({ draft: { step: 'vehicle' } });
    await view.user.press(getButton('Add a car'));
    await view.user.press(getRadio('Family'));
    return view;
  }

  it('follows the fuel type', async () => {
    const { user } = await pickFamilyCar();

    await user.press(getRadio('Electric'));

    expect(screen.getByText(/^(18\skWh|3\.5\smi).* is an estimate/)).toBeOnTheScreen();
  });

  it('is no longer marked once the user types a figure', async () => {
    const { user } = await pickFamilyCar();

    await user.paste(screen.getByLabelText('Efficiency'), '9');

    expect(screen.queryByText(/is an estimate/)).toBeNull();
  });
});
