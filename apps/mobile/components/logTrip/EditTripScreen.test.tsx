import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTrip, updateTrip } from '@/lib/sync/resources/trips';
import { buildErrorResponse } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildLedger,
  buildLedgerEntry,
  buildParticipant,
  buildStoredTrip,
  CAL,
  GROUP_ID,
} from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import { advanceTime, getButton, openReview, renderWithGarage } from '@/test/renderTripForm';
import { buildPricedVehicle, PRICE_TYPED_AT, VEHICLE } from '@/test/tripFormFixtures';
import { EditTripScreen } from './EditTripScreen';

const TRIP = buildStoredTrip({ oneWayKm: 48.280321, tripAt: '2027-01-05T09:41:07+09:00' });

async function openEditor({ trip = TRIP, replies, prepareAccount } = {}) {
  const result = await renderWithGarage(EditTripScreen, {
    route: 'trips/[id]/edit',
    replies: { [`GET /trips/${trip.id}`]: trip, ...replies },
    prepareAccount,
  });
  const tripId = listWrites(result.account)[0]?.payload.entity.id ?? trip.id;
  act(() => router.push(`/trips/${tripId}/edit`));
  await advanceTime(10);
  return result;
}

async function changePrice(user, priceText) {
  await user.press(getButton(/^Your car: /));
  await user.paste(screen.getByLabelText('Price per litre'), priceText);
  await openReview(user, 'Next: Review');
}

it('changes only what the user changed', async () => {
  const { user, account } = await openEditor();

  await changePrice(user, '2');
  await user.press(getButton('Save changes'));

  const { oneWayKm, tripAt, vehicleSnapshot } = TRIP;
  expect(listWrites(account)).toMatchObject([
    { kind: 'trip.update', payload: { entity: { price: 2, oneWayKm, tripAt, vehicleSnapshot } } },
  ]);
  expect(screen).toHavePathname('/');
});

it('sends the price as untouched when only the participants change', async () => {
  const { user, account } = await openEditor();

  await user.press(getButton('Step 3 of 4: Crew'));
  await user.press(screen.getByRole('checkbox', { name: 'Cal' }));
  await openReview(user);
  await user.press(getButton('Save changes'));

  expect(listWrites(account)).toMatchObject([{ payload: { priceTypedAt: null } }]);
});

it('restores the trip’s price and snapshot after another vehicle was selected', async () => {
  const trip = buildStoredTrip({ vehicleId: VEHICLE.id, price: 1.7 });
  const vehicles = [
    { ...VEHICLE, efficiency: 10 },
    buildPricedVehicle({ price: 2 }, { nickname: 'Van' }),
  ];
  const { user } = await openEditor({ trip, replies: { 'GET /vehicles': { vehicles } } });
  await user.press(getButton(/^Your car: /));

  await user.press(screen.getByRole('radio', { name: /^Van/ }));
  await user.press(screen.getByRole('radio', { name: /as logged/ }));

  expect(screen.getByTestId('fuel-cost')).toHaveTextContent(/\$13\.60/);
});

it('lists the trip’s vehicle once while it is unchanged', async () => {
  const { user } = await openEditor({ trip: buildStoredTrip({ vehicleId: VEHICLE.id }) });

  await user.press(getButton(/^Your car: /));

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('writes nothing when nothing changed', async () => {
  const { user, account } = await openEditor();

  await user.press(getButton('Save changes'));

  expect(listWrites(account)).toEqual([]);
});

it('asks before dropping changes', async () => {
  const { user } = await openEditor();
  await changePrice(user, '2');

  await user.press(getButton('Back'));
  expect(screen).toHavePathname(`/trips/${TRIP.id}/edit`);
  await user.press(getButton('Discard'));

  expect(screen).toHavePathname('/');
});

it('refuses to raise what a former friend owes', async () => {
  const { user } = await openEditor({ replies: { 'GET /ledger': buildLedger() } });

  await changePrice(user, '2');

  expect(screen.getByText(/Bea is no longer your friend/)).toBeOnTheScreen();
  expect(getButton('Check the crew')).toBeOnTheScreen();
});

it('starts from the content of a failed edit', async () => {
  await openEditor({
    replies: { [`PATCH /trips/${TRIP.id}`]: buildErrorResponse(409, 'stale_edit') },
    prepareAccount: (account) => updateTrip(account, TRIP, { ...TRIP, oneWayKm: 77 }),
  });

  expect(getButton(/^Route: 77\skm/)).toBeOnTheScreen();
});

it('shows why an edit was refused', async () => {
  await openEditor({
    replies: { [`PATCH /trips/${TRIP.id}`]: buildErrorResponse(409, 'stale_edit') },
    prepareAccount: (account) => updateTrip(account, TRIP, { ...TRIP, oneWayKm: 77 }),
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved./);
});

it('replaces a failed create with the fixed trip', async () => {
  const { user, account, api } = await openEditor({
    replies: {
      'POST /trips': buildErrorResponse(409, 'participant_not_friend'),
      'GET /ledger': buildLedger([buildLedgerEntry(CAL)]),
    },
    prepareAccount: (account) => createTrip(account, TRIP),
  });
  api.isOffline = true;

  await user.press(getButton('Step 3 of 4: Crew'));
  await user.press(screen.getByRole('checkbox', { name: 'Cal' }));
  await openReview(user, 'Next: Review');
  await user.press(getButton('Save changes'));

  const participants = [{ displayName: 'Ace' }, { displayName: 'Cal' }];
  expect(listWrites(account)).toMatchObject([
    { kind: 'trip.create', failureCode: null, payload: { entity: { participants } } },
  ]);
});

describe('a create that was refused because of one of three participants', () => {
  const participants = [ACE, BEA, CAL].map(({ id, displayName }) => ({
    userId: id,
    displayName,
    kind: 'account',
    isDriver: id === ACE.id,
    isOneWay: false,
  }));
  const openRefusedTrip = () =>
    openEditor({
      replies: {
        'POST /trips': buildErrorResponse(409, 'participant_not_friend'),
        'GET /ledger': buildLedger([buildLedgerEntry(CAL)]),
      },
      prepareAccount: (account) =>
        createTrip(account, { ...TRIP, oneWayKm: 50, participants, priceTypedAt: PRICE_TYPED_AT }),
    });

  it('names the participant who is dropped', async () => {
    await openRefusedTrip();

    expect(screen.getByText(/^Bea is no longer your friend or guest/)).toBeOnTheScreen();
  });

  it('does not show the refusal without a name', async () => {
    await openRefusedTrip();

    expect(screen.queryByText(/Someone/)).toBeNull();
  });

  it('shows the change of each share', async () => {
    await openRefusedTrip();

    expect(screen.getByTestId('share-changes')).toHaveTextContent(
      /YouWas \$4\.00\$6\.00.*BeaWas \$4\.00Taken off.*CalWas \$4\.00\$6\.00/,
    );
  });

  it('keeps the time at which its price was typed', async () => {
    const { user, account, api } = await openRefusedTrip();
    api.isOffline = true;

    await user.press(getButton('Save changes'));

    expect(listWrites(account)).toMatchObject([{ payload: { priceTypedAt: PRICE_TYPED_AT } }]);
  });
});

it('does not open someone else’s trip', async () => {
  await openEditor({ trip: buildStoredTrip({ creatorId: BEA.id }) });

  expect(screen.getByText(/Only the player who logged/)).toBeOnTheScreen();
});

describe('when another phone changes the trip while the form is open', () => {
  async function receiveNewerVersion() {
    const view = await openEditor();
    const newerTrip = buildStoredTrip({ ...TRIP, price: 2, changeSequence: 1 });
    view.api.replies['GET /ledger'] = {
      ...view.api.replies['GET /ledger'],
      changeSequence: 1,
      changes: { trips: [newerTrip], settlements: [] },
    };
    await act(() => view.account.engine.requestPartialSync('ledger'));
    await advanceTime(10);
    return view;
  }

  it('names what changed', async () => {
    await receiveNewerVersion();

    expect(screen.getByText(/has a newer version \(price, total cost/)).toBeOnTheScreen();
  });

  it('restarts from the newer version on request', async () => {
    const { user } = await receiveNewerVersion();

    await user.press(getButton('Edit the newer one'));
    await user.press(getButton(/^Your car: /));

    expect(screen.getByLabelText('Price per litre')).toHaveDisplayValue('2.00');
  });
});

describe('a trip of 12.00 that the third participant declines', () => {
  const participants = [
    buildParticipant(ACE, { isDriver: true }),
    buildParticipant(BEA),
    buildParticipant(CAL),
  ];
  const trip = buildStoredTrip({ oneWayKm: 50, participants });
  const declinedTrip = { ...trip, declinedUserIds: [CAL.id] };

  it('shows the range of the shares that count', async () => {
    await openEditor({ trip: declinedTrip });

    expect(screen.getByTestId('trip-total')).toHaveTextContent(/\$4\.00-\$8\.00 EACH/);
  });

  it('marks the participant who declined', async () => {
    const { user } = await openEditor({ trip: declinedTrip });

    await user.press(getButton('Step 3 of 4: Crew'));

    expect(screen.getByText('Declined')).toBeOnTheScreen();
  });

  it('does not report the decline as a newer version', async () => {
    const { api, account } = await openEditor({ trip });

    const changes = { trips: [{ ...declinedTrip, changeSequence: 1 }], settlements: [] };
    api.replies['GET /ledger'] = { ...api.replies['GET /ledger'], changeSequence: 1, changes };
    await act(() => account.engine.requestPartialSync('ledger'));
    await advanceTime(10);

    expect(screen.getByText(/^Says they weren’t on this lap/)).toBeOnTheScreen();
    expect(screen.queryByText('Changed on another phone')).toBeNull();
  });
});

it('moves a refused create out of a group that the user is no longer in', async () => {
  const { user, account, api } = await openEditor({
    replies: { 'POST /trips': buildErrorResponse(404, 'not_found') },
    prepareAccount: (account) => createTrip(account, { ...TRIP, groupId: GROUP_ID }),
  });
  api.isOffline = true;

  await advanceTime(1000);
  await user.press(getButton('Save changes'));

  expect(listWrites(account)).toMatchObject([
    { kind: 'trip.create', failureCode: null, payload: { entity: { groupId: null } } },
  ]);
});
