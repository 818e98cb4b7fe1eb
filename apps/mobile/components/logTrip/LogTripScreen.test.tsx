import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { toTripAt } from '@/lib/dates';
import { loadDraft } from '@/lib/tripForm/storage';
import {
  ACE,
  BEA,
  buildLedger,
  buildLedgerEntry,
  buildSavedRoute,
  buildStoredTrip,
  CAL,
} from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import {
  advanceTime,
  getButton,
  getLoggedTrip,
  openReview,
  renderLogTrip,
} from '@/test/renderTripForm';
import { buildUsedRoute, PRICE_TYPED_AT, VEHICLE } from '@/test/tripFormFixtures';

it('offers a retry when the garage has never loaded', async () => {
  await renderLogTrip({ replies: { 'GET /vehicles': undefined } });

  expect(getButton('Try again')).toBeOnTheScreen();
});

describe('Vehicle step', () => {
  it('shows the cost as the price is typed', async () => {
    const { user } = await renderLogTrip({ draft: { step: 'vehicle', priceText: '' } });

    await user.type(screen.getByLabelText('Price per litre'), '1,659');

    expect(screen.getByTestId('fuel-cost')).toHaveTextContent(/\$13\.27/);
  });

  it('names the cause of a bad price beside the typed text', async () => {
    const { user } = await renderLogTrip({ draft: { step: 'vehicle', priceText: '149.9' } });

    await user.press(getButton('Check the price'));

    expect(screen.getByRole('alert')).toHaveTextContent(/such as 1\.499/);
    expect(screen.getByDisplayValue('149.9')).toBeOnTheScreen();
  });

  it('points to the receipt total for a price of 0', async () => {
    const { user } = await renderLogTrip({ draft: { step: 'vehicle', priceText: '0' } });

    await user.press(getButton('Check the price'));

    expect(screen.getByRole('alert')).toHaveTextContent(/receipt total of 0 under More options/);
  });

  it('offers the currency of a price that was typed in the new vehicle sheet', async () => {
    const { user } = await renderLogTrip({ draft: { step: 'vehicle' } });
    await user.press(getButton('Add a car'));
    await user.type(screen.getByLabelText('Nickname'), 'Van');
    await user.type(screen.getByLabelText('Efficiency'), '9');
    await user.type(screen.getByLabelText(/^Price per/), '4.9');
    await user.press(getButton(/^Currency: /));
    await user.type(screen.getByLabelText('Search currencies'), 'CAD');
    await user.press(screen.getByRole('radio', { name: /Canadian/ }));
    await advanceTime(500);
    await user.press(getButton('Save car'));
    await advanceTime(500);

    expect(
      screen.getByText(/Van’s price is CAD\s4\.90 per .*this lap is in USD/),
    ).toBeOnTheScreen();
    await user.press(getButton('Log it in CAD'));
    expect(screen.getByLabelText(/^Price per/)).toHaveDisplayValue('4.90');
  });

  it('opens the new vehicle sheet in the currency of the trip', async () => {
    const { user } = await renderLogTrip({ draft: { step: 'vehicle', currency: 'EUR' } });

    await user.press(getButton('Add a car'));

    expect(getButton('Currency: Euro')).toBeOnTheScreen();
  });

  it('opens with the new vehicle sheet when the garage is empty', async () => {
    const { user } = await renderLogTrip({
      draft: { vehicleId: null },
      replies: { 'GET /vehicles': { vehicles: [] } },
    });

    await user.press(getButton('Next: Car'));

    expect(screen.getByRole('heading', { name: 'New car' })).toBeOnTheScreen();
  });

  it('returns a restored draft to this step when its vehicle was deleted', async () => {
    await renderLogTrip({
      draft: { step: 'review' },
      replies: { 'GET /vehicles': { vehicles: [] } },
    });

    expect(screen.getByText(/no longer in your garage/)).toBeOnTheScreen();
    expect(getButton('Add a car')).toBeOnTheScreen();
  });
});

describe('Participants step', () => {
  it('puts a new guest on the trip, who can be made a driver', async () => {
    const { user } = await renderLogTrip({ draft: { step: 'participants' } });

    await user.press(getButton('Add a guest'));
    await user.type(screen.getByLabelText('Guest’s name'), 'Dev');
    await user.press(getButton('Add guest'));
    await advanceTime(500);

    expect(screen.getByRole('checkbox', { name: 'Dev' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Dev drove' })).not.toBeChecked();
  });

  it('puts the user of participantId on the trip', async () => {
    await renderLogTrip({ draft: { step: 'participants' }, url: `/log?participantId=${CAL.id}` });
    await advanceTime(10);

    expect(screen.getByRole('checkbox', { name: 'Cal' })).toBeChecked();
  });

  it('names a participant of the draft who is no longer a friend', async () => {
    const entries = [buildLedgerEntry(BEA, { isFriend: false }), buildLedgerEntry(CAL)];
    await renderLogTrip({
      draft: { step: 'participants' },
      replies: { 'GET /ledger': buildLedger(entries) },
    });

    expect(screen.getByText(/^Bea is no longer your friend or guest/)).toBeOnTheScreen();
  });

  it('asks for a driver when none is tagged', async () => {
    const { user } = await renderLogTrip({ draft: { step: 'participants' } });

    await user.press(screen.getByRole('checkbox', { name: 'You drove' }));

    expect(getButton('Tag a driver')).toBeOnTheScreen();
  });

  it('keeps the other amount when an extra cost is removed', async () => {
    const { user, account } = await renderLogTrip({ draft: { step: 'participants' } });
    await user.press(getButton('More options'));
    await user.press(getButton('Add toll'));
    await user.type(screen.getByLabelText('Toll'), '3');
    await user.press(getButton('Add parking'));
    await user.type(screen.getByLabelText('Parking'), '8');

    await user.press(getButton('Remove toll'));

    expect(screen.getByLabelText('Parking')).toHaveDisplayValue('8');
    await openReview(user, 'Next: Review');
    await user.press(getButton('Confirm lap'));
    expect(getLoggedTrip(account).extraCosts).toEqual([
      { kind: 'parking', amountCents: 800, payerId: ACE.id },
    ]);
  });
});

describe('Review step', () => {
  const draft = { step: 'review' };

  it('logs the trip at the time of confirming', async () => {
    const { user, account } = await renderLogTrip({ draft });
    const confirmedAtMs = Date.now() + 3_600_000;
    jest.setSystemTime(confirmedAtMs);

    await user.press(getButton('Confirm lap'));

    expect(Math.abs(Date.parse(getLoggedTrip(account).tripAt) - confirmedAtMs)).toBeLessThan(2000);
  });

  it('logs no trip for a double tap on "Next: Review"', async () => {
    const { user, account } = await renderLogTrip({ draft: { step: 'participants' } });

    await user.press(getButton('Next: Review'));
    await user.press(getButton('Confirm lap'));

    expect(listWrites(account)).toEqual([]);
  });

  it.each([
    ['a pre-filled price as untouched', undefined, null],
    ['the time at which the draft’s price was typed', '1.62', PRICE_TYPED_AT],
  ])('queues %s', async (_, priceText, priceTypedAt) => {
    const { user, account } = await renderLogTrip({ draft: { ...draft, priceText } });

    await user.press(getButton('Confirm lap'));

    expect(listWrites(account)).toMatchObject([{ payload: { priceTypedAt } }]);
  });

  it('logs one trip for a double tap', async () => {
    const { account } = await renderLogTrip({ draft });
    const button = getButton('Confirm lap');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(listWrites(account)).toHaveLength(1);
  });

  it('returns Home by itself after the celebration', async () => {
    const { user } = await renderLogTrip({ draft });

    await user.press(getButton('Confirm lap'));
    expect(screen.getByRole('heading', { name: 'LAP COMPLETE' })).toBeOnTheScreen();
    await advanceTime(3000);

    expect(screen).toHavePathname('/');
  });

  it('keeps the form when storage refuses the trip', async () => {
    const { user } = await renderLogTrip({ draft });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await user.press(getButton('Confirm lap'));

    expect(screen.getByText(/couldn’t save this/)).toBeOnTheScreen();
    expect(getButton('Confirm lap')).toBeOnTheScreen();
  });

  it('saves a manual distance as a route that the trip refers to', async () => {
    const { user, account } = await renderLogTrip({ draft });

    await user.press(screen.getByRole('checkbox', { name: 'Save route' }));
    await user.type(screen.getByLabelText('Route name'), 'Gym');
    await user.press(getButton('Confirm lap'));

    const [route, trip] = listWrites(account).map(({ payload }) => payload.entity);
    expect(route).toMatchObject({
      id: trip.routeId,
      name: 'Gym',
      distanceKm: 100,
      originLat: null,
    });
  });

  it('saves a route with the trip as its usual, without the receipt total', async () => {
    const { user, account } = await renderLogTrip({
      draft: { ...draft, receiptText: '40.01', shouldSaveRoute: true, routeName: 'Gym' },
    });

    await user.press(getButton('Confirm lap'));

    expect(listWrites(account)[0].payload.entity.usualTrip).toEqual(
      buildUsedRoute({ vehicleId: VEHICLE.id, isReturn: false }).usualTrip,
    );
  });

  it('notices a recent trip that a friend logged', async () => {
    const trip = buildStoredTrip({ creatorId: BEA.id, tripAt: toTripAt(new Date()) });
    await renderLogTrip({ draft, replies: { 'GET /trips': { trips: [trip], nextCursor: null } } });

    expect(screen.getByText(/logged by Bea/)).toBeOnTheScreen();
    expect(getButton('Log anyway')).toBeOnTheScreen();
  });

  it('asks the server for duplicates of a backdated trip', async () => {
    const date = new Date(2025, 5, 1, 9, 0);
    const trip = buildStoredTrip({ tripAt: toTripAt(date) });
    const { user } = await renderLogTrip({
      draft,
      replies: {
        'GET /trips': ({ query }) => ({ trips: query.from ? [trip] : [], nextCursor: null }),
      },
    });

    await user.press(getButton(/When/));
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date);
    await advanceTime(10);
    await user.press(getButton('Open it'));

    expect(screen).toHavePathname(`/trips/${trip.id}`);
  });
});

describe('"Make this the usual"', () => {
  const route = buildUsedRoute();
  const renderOnRoute = (overrides) =>
    renderLogTrip({
      draft: { step: 'review', routeId: route.id, isReturn: true, ...overrides },
      replies: { 'GET /routes': { routes: [route] } },
    });
  const name = /^Make this the usual/;

  it('is not offered for the usual trip', async () => {
    await renderOnRoute({ priceText: '2', receiptText: '9' });

    expect(screen.queryByRole('checkbox', { name })).toBeNull();
  });

  it('changes no route unless it is checked', async () => {
    const { user, account } = await renderOnRoute({ payerIds: [BEA.id] });

    await user.press(getButton('Confirm lap'));

    expect(listWrites(account)).toMatchObject([{ kind: 'trip.create' }]);
  });

  it('queues the new usual trip when it is checked', async () => {
    const { user, account } = await renderOnRoute({ payerIds: [BEA.id] });

    await user.press(screen.getByRole('checkbox', { name }));
    await user.press(getButton('Confirm lap'));

    expect(listWrites(account)).toMatchObject([
      { kind: 'route.setUsualTrip', payload: { entity: { usualTrip: { payerIds: [BEA.id] } } } },
      { kind: 'trip.create' },
    ]);
  });
});

describe('draft', () => {
  const route = buildSavedRoute({ distanceKm: 23 });
  const replies = { 'GET /routes': { routes: [route] } };
  const url = `/log?routeId=${route.id}`;

  it('is stored as it is typed', async () => {
    const { user, account } = await renderLogTrip();

    await user.press(getButton('Type it in'));
    await user.type(screen.getByLabelText('Distance one way'), '48,2');

    expect(await loadDraft(account)).toMatchObject({ distanceText: '48,2' });
  });

  it('is cleared once the trip is logged', async () => {
    const { user, account } = await renderLogTrip({ draft: { step: 'review' } });

    await user.press(getButton('Confirm lap'));

    expect(await loadDraft(account)).toMatchObject({
      step: 'route',
      distanceText: '',
      vehicleId: null,
    });
  });

  it('is cleared by starting over', async () => {
    const { user } = await renderLogTrip({ draft: { step: 'review' } });

    await user.press(getButton('Start over'));
    await user.press(getButton('Start over'));
    await advanceTime(500);

    expect(getButton('Choose a start')).toBeOnTheScreen();
  });

  it('is filled from routeId when it is empty', async () => {
    await renderLogTrip({ replies, url });

    expect(screen.getByLabelText('Distance one way')).toHaveDisplayValue('23');
    expect(screen.queryByText('Replace your lap?')).toBeNull();
  });

  it.each([
    ['Keep my lap', '100'],
    ['Replace it', '23'],
  ])('asks before routeId replaces it: "%s" leaves distance %s', async (choice, expectedText) => {
    const { user } = await renderLogTrip({ replies, draft: {} });
    act(() => router.setParams({ routeId: route.id }));

    await user.press(getButton(choice));
    await advanceTime(500);

    expect(screen.getByLabelText('Distance one way')).toHaveDisplayValue(expectedText);
  });
});
