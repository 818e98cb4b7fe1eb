import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { loadDraft } from '@/lib/tripForm/storage';
import { FAKE_LOCATIONS } from '@/test/fakeRoutingService';
import { ACE, BEA, buildProfile, CAL } from '@/test/fixtures';
import { advanceTime, getButton, renderLogTrip } from '@/test/renderTripForm';
import { buildUsedRoute } from '@/test/tripFormFixtures';

const [HARBOR, LAKE] = FAKE_LOCATIONS;
const getCoordinates = ({ lat, lng }) => ({ lat, lng });

async function typeQuery(text, delayMs = 300) {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), text);
  await advanceTime(delayMs);
  await advanceTime(1);
}

async function selectLocation(user, label) {
  await typeQuery(label);
  await user.press(getButton(new RegExp(`^\\W*${label}$`)));
  await advanceTime(500);
}

async function selectBothLocations(user) {
  await user.press(getButton(/^Start:/));
  await selectLocation(user, HARBOR.label);
  await selectLocation(user, LAKE.label);
}

function buildApiError(status, code) {
  const response = { status, data: { code, message: code } };
  return new AxiosError(code, undefined, undefined, undefined, response);
}

it('searches once, from three characters, after typing pauses', async () => {
  const { user, account } = await renderLogTrip();
  await user.press(getButton('Choose a start'));

  await typeQuery('Ma');
  await typeQuery('Map', 100);
  await typeQuery('Mapl');

  expect(account.routing.searchLocations.mock.calls).toEqual([['Mapl', undefined]]);
});

it('drops the reply to an earlier query', async () => {
  const { user, account } = await renderLogTrip();
  let resolveFirstSearch;
  account.routing.searchLocations.mockReturnValueOnce(
    new Promise((resolve) => (resolveFirstSearch = resolve)),
  );
  await user.press(getButton('Choose a start'));
  await typeQuery('Maple');
  await typeQuery('Silver');

  resolveFirstSearch([HARBOR]);
  await advanceTime(10);

  expect(screen.getByText(LAKE.label)).toBeOnTheScreen();
  expect(screen.queryByText(HARBOR.label)).toBeNull();
});

it('shows the road distance in the user’s unit', async () => {
  const { user } = await renderLogTrip({
    replies: { 'GET /me': buildProfile({ distanceUnit: 'mi' }) },
  });

  await selectBothLocations(user);

  expect(screen.getByTestId('total-distance')).toHaveTextContent('65.9mi');
});

it('looks the road up again after a swap', async () => {
  const { user, account } = await renderLogTrip();
  await selectBothLocations(user);
  account.routing.findRoute.mockResolvedValue({ distanceKm: 99, polyline: '' });

  await user.press(getButton('Swap start and destination'));
  await advanceTime(10);

  expect(account.routing.findRoute).toHaveBeenLastCalledWith(
    getCoordinates(LAKE),
    getCoordinates(HARBOR),
    [],
  );
  expect(screen.getByTestId('total-distance')).toHaveTextContent('99.0km');
});

it.each([
  [buildApiError(422, 'no_route'), /No road route found/],
  [buildApiError(503, 'geo_unavailable'), /isn’t available right now/],
  [new AxiosError('Network Error'), /without a signal/],
])('names the cause of a failed lookup (%s)', async (error, expectedMessage) => {
  const { user, account } = await renderLogTrip();
  account.routing.findRoute.mockRejectedValue(error);

  await selectBothLocations(user);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('offers a manual distance after a failed lookup', async () => {
  const { user, account } = await renderLogTrip();
  account.routing.findRoute.mockRejectedValue(buildApiError(422, 'no_route'));
  await selectBothLocations(user);

  await user.press(getButton('Enter the distance'));

  expect(screen.getByLabelText('Distance one way')).toBeOnTheScreen();
});

it('opens the destination search once a start is chosen', async () => {
  const { user } = await renderLogTrip();
  await user.press(getButton('Choose a start'));

  await selectLocation(user, HARBOR.label);

  expect(screen.getByRole('heading', { name: 'Destination' })).toBeOnTheScreen();
});

it('offers recent locations without a search', async () => {
  const { user } = await renderLogTrip();
  await selectBothLocations(user);

  await user.press(getButton(/^Destination:/));
  await advanceTime(10);

  expect(getButton(/^\W*Maple Harbor$/)).toBeOnTheScreen();
});

it('takes a typed label that has no search result, with a manual distance', async () => {
  const { user } = await renderLogTrip();
  await user.press(getButton('Choose a start'));
  await typeQuery('Gran’s');

  await user.press(getButton(/Use “Gran’s”/));
  await advanceTime(500);

  expect(getButton('Start: Gran’s')).toBeOnTheScreen();
  expect(getButton('Enter the distance')).toBeOnTheScreen();
});

it.each([
  ['granted', () => Promise.resolve(getCoordinates(HARBOR)), HARBOR.label],
  ['refused', () => Promise.resolve(null), /Location access is off/],
  ['failing', () => Promise.reject(new Error('timeout')), /couldn’t be found/],
])(
  'handles "Use my location" when location is %s',
  async (_, getCurrentCoordinates, expectedText) => {
    const { user } = await renderLogTrip({ adapters: { location: { getCurrentCoordinates } } });

    await user.press(getButton('Use my location'));
    await advanceTime(10);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getButton(/^Start:/)).toBeEnabled();
  },
);

it('keeps a start that was chosen while "Use my location" was pending', async () => {
  let resolveCoordinates;
  const getCurrentCoordinates = () => new Promise((resolve) => (resolveCoordinates = resolve));
  const { user } = await renderLogTrip({ adapters: { location: { getCurrentCoordinates } } });
  await user.press(getButton('Use my location'));
  await user.press(getButton(/^Start:/));
  await selectLocation(user, LAKE.label);
  await selectLocation(user, HARBOR.label);

  resolveCoordinates(getCoordinates(HARBOR));
  await advanceTime(10);

  expect(getButton(`Start: ${LAKE.label}`)).toBeOnTheScreen();
});

describe('selecting a saved route on a form with other participants', () => {
  const route = buildUsedRoute();
  const participants = [
    { userId: ACE.id, isDriver: true, isOneWay: false },
    { userId: CAL.id, isDriver: false, isOneWay: false },
  ];

  it.each([
    ['Keep mine', { routeId: route.id, participants }],
    [
      'Use the usual',
      { routeId: route.id, participants: [{ userId: ACE.id }, { userId: BEA.id }] },
    ],
    ['Cancel', { routeId: null, participants }],
  ])('asks first: "%s"', async (choice, expectedValues) => {
    const { user, account } = await renderLogTrip({
      draft: { participants },
      replies: { 'GET /routes': { routes: [route] } },
    });

    await user.press(screen.getByRole('radio', { name: /^Office run/ }));
    await user.press(getButton(choice));
    await advanceTime(500);

    expect(await loadDraft(account)).toMatchObject(expectedValues);
  });
});
