import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ACE, buildGroupReplies, buildParticipant, buildStoredTrip, CAL } from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import {
  advanceTime,
  getButton,
  getLoggedTrip,
  openReview,
  renderLogTrip,
  renderWithGarage,
} from '@/test/renderTripForm';
import { buildGroupTrip, CAL_DRIVE, CARPOOL, FRIEND_ENTRIES } from '@/test/tripFormFixtures';
import { EditTripScreen } from './EditTripScreen';

const TRIP = buildGroupTrip();
const REPLIES = {
  ...buildGroupReplies(CARPOOL, {
    items: [{ type: 'trip', trip: TRIP }],
    drivers: [CAL_DRIVE],
    entries: FRIEND_ENTRIES,
  }),
  [`GET /trips/${TRIP.id}`]: TRIP,
};

async function renderInGroup(options) {
  const view = await renderLogTrip({ replies: REPLIES, ...options });
  await advanceTime(10);
  view.api.isOffline = true;
  return view;
}

const getCheckbox = (name) => screen.getByRole('checkbox', { name });

it('offers no group to a user without one', async () => {
  await renderLogTrip();

  expect(screen.queryByRole('button', { name: /group/i })).toBeNull();
});

it('ticks the usual participants of groupId', async () => {
  const { user } = await renderInGroup({ url: `/log?groupId=${CARPOOL.id}` });
  await user.press(getButton('Type it in'));
  await user.paste(screen.getByLabelText('Distance one way'), '50');
  await user.press(getButton('Next: Car'));
  await user.press(getButton('Next: Crew'));

  expect(getCheckbox('Cal')).toBeChecked();
  expect(getCheckbox('Bea')).not.toBeChecked();
});

it('repeats another member’s trip from Review, and returns to the group', async () => {
  const url = `/log?groupId=${CARPOOL.id}&repeatTripId=${TRIP.id}`;
  const { user, account } = await renderInGroup({ url });
  await advanceTime(1000);

  await user.press(getButton('Confirm lap'));
  await advanceTime(3000);

  expect(getLoggedTrip(account)).toMatchObject({ creatorId: ACE.id, totalCost: TRIP.totalCost });
  expect(screen).toHavePathname(`/groups/${CARPOOL.id}`);
});

it('logs a trip in the group that it suggests', async () => {
  const { user, account } = await renderInGroup({ draft: { step: 'review' } });

  await user.press(getButton('Log it there'));
  await user.press(getButton('Confirm lap'));

  expect(getLoggedTrip(account).groupId).toBe(CARPOOL.id);
});

it('offers another driver’s vehicle, and names its owner on Review', async () => {
  const { user } = await renderInGroup({ draft: { step: 'participants', groupId: CARPOOL.id } });
  await user.press(getCheckbox('You'));
  await user.press(getCheckbox('Cal'));
  await user.press(getCheckbox('Cal drove'));

  await user.press(getButton('Use Bus'));
  await openReview(user);

  expect(getButton('Cal’s car: Bus')).toBeOnTheScreen();
  expect(screen.getByTestId('trip-total')).toHaveTextContent(/\$20\.00/);
});

it('keeps another member’s new vehicle out of the garage', async () => {
  const draft = { step: 'vehicle', groupId: CARPOOL.id };
  const { user, account } = await renderInGroup({ draft });
  await user.press(getButton('Add a car'));

  await user.press(screen.getByRole('radio', { name: 'Bea as the owner' }));
  await user.press(screen.getByRole('radio', { name: 'Small' }));
  await user.press(getButton('Save car'));
  await advanceTime(500);

  expect(screen.getByRole('radio', { name: /Bea’s car/ })).toBeChecked();
  expect(listWrites(account)).toEqual([]);
});

it('adds a new guest to the group and the trip', async () => {
  const draft = { step: 'participants', groupId: CARPOOL.id };
  const { user } = await renderInGroup({ draft });

  await user.press(getButton('Add a guest'));
  await user.paste(screen.getByLabelText('Guest’s name'), 'Dev');
  await user.press(getButton('Add guest'));
  await advanceTime(500);

  expect(getCheckbox('Dev')).toBeChecked();
});

it('notices a trip of the group that the user was not on', async () => {
  const trip = buildGroupTrip({ participants: [buildParticipant(CAL, { isDriver: true })] });
  const participants = [{ userId: CAL.id, isDriver: true, isOneWay: false }];

  await renderInGroup({
    draft: { step: 'review', groupId: CARPOOL.id, tripAt: trip.tripAt, participants },
    replies: buildGroupReplies(CARPOOL, { items: [{ type: 'trip', trip }] }),
  });

  expect(screen.getByText(/logged by Cal/)).toBeOnTheScreen();
});

it('converts a trip in another currency by a typed rate', async () => {
  const draft = { step: 'review', groupId: CARPOOL.id, currency: 'CHF', receiptText: '20' };
  const { user, account } = await renderInGroup({ draft });

  await user.paste(screen.getByLabelText('Exchange rate'), '1.0635');
  await user.press(getButton('Confirm lap'));

  expect(getLoggedTrip(account)).toMatchObject({ totalCost: 2000, convertedTotalCents: 2127 });
});

describe('an edit', () => {
  async function openGroupSheet(trip, replies = REPLIES) {
    const view = await renderWithGarage(EditTripScreen, {
      route: 'trips/[id]/edit',
      replies: { ...replies, [`GET /trips/${trip.id}`]: trip },
    });
    act(() => router.push(`/trips/${trip.id}/edit`));
    await advanceTime(10);
    await view.user.press(getButton(/^(Choose a group|Group: )/));
    return view;
  }

  it.each([
    ['into', null, /^\W*Office pool/, CARPOOL.id],
    ['out of', CARPOOL.id, /^\W*No group/, null],
  ])('moves a trip %s a group', async (_, groupId, name, expectedGroupId) => {
    const { user, account } = await openGroupSheet(buildStoredTrip({ groupId }));

    await user.press(screen.getByRole('radio', { name }));
    await advanceTime(500);
    await user.press(getButton('Save changes'));

    expect(getLoggedTrip(account).groupId).toBe(expectedGroupId);
  });

  it('cannot move a member who is no friend out of the group', async () => {
    const entries = FRIEND_ENTRIES.filter(({ user }) => user.id === CAL.id);

    await openGroupSheet(
      buildStoredTrip({ groupId: CARPOOL.id }),
      buildGroupReplies(CARPOOL, { entries }),
    );

    expect(screen.getByRole('radio', { name: /Take Bea off the lap first/ })).toBeDisabled();
  });
});
