import { clickButton, enterName } from './support/account';
import { countTaps } from './support/countTaps';
import { fillFields, selectRadio } from './support/garage';
import { addGroup, addGroupTrip, getPastTime, openGroup, selectGroupTab } from './support/groups';
import {
  addStop,
  confirmTrip,
  expectBalance,
  openLogTab,
  searchLocation,
  searchRoute,
  selectRiders,
} from './support/logTrip';
import { expect, test } from './support/test';
import { addFriends, addVehicle } from './support/users';

test('a first trip with a guest takes at most 14 taps from Name Entry', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getByRole('textbox', { name: 'Player name' })).toBeVisible();

  const tapCount = await countTaps(phone, async () => {
    await enterName(phone, 'Ace');
    await clickButton(phone, 'Log your first lap');
    await searchLocation(phone, 'Start', 'Maple Harbor');
    await searchLocation(phone, 'Destination', 'Silver Lake');
    await clickButton(phone, 'Next: Car');
    await selectRadio(phone, 'Family');
    await fillFields(phone, { 'Price per US gallon': '3.10' });
    await clickButton(phone, 'Save car');
    await fillFields(phone, { 'Who rode with you?': 'Gran' });
    await clickButton(phone, 'Next: Review');
    await confirmTrip(phone);
  });

  expect(tapCount).toBe(14);
  // Half of 5.07, for 50.7 mi at the estimated 31 MPG. The random user ids decide the odd cent.
  await expectBalance(phone, 'Gran', /\$2\.5[34]/, 'owes you');
});

test('another member continues a group’s last leg in at most 7 taps', async ({
  createUser,
  openPhoneAs,
}) => {
  const [ana, ben] = [await createUser('Ana'), await createUser('Ben')];
  const group = await addGroup(ana, [ben]);
  const [{ lat: destLat, lng: destLng }] = await ana.callApi<[{ lat: number; lng: number }]>(
    'GET',
    '/geo/search?q=Maple%20Harbor',
  );
  const destination = { destLabel: 'Maple Harbor', destLat, destLng };
  await addGroupTrip(ana, group, [ben], { ...destination, tripAt: getPastTime(1) });
  const phone = await openPhoneAs(ben);
  await openGroup(phone, group.name);

  const tapCount = await countTaps(phone, async () => {
    await selectGroupTab(phone, 'Timeline');
    await clickButton(phone, /^Continue from Maple Harbor/);
    await clickButton(phone, 'Choose destination');
    await searchLocation(phone, 'Destination', 'Silver Lake');
    await clickButton(phone, 'Next: Review');
    await expect(phone.getByRole('button', { name: 'Ana’s car: Red Baron' })).toBeVisible();
    await confirmTrip(phone, `/groups/${group.id}`);
  });

  expect(tapCount).toBe(7);
  await expect
    .poll(async () => (await ana.callApi<{ trips: object[] }>('GET', '/trips')).trips[0])
    .toMatchObject({
      groupId: group.id,
      creatorId: ben.id,
      vehicleOwnerId: ana.id,
      originLabel: 'Maple Harbor',
      oneWayKm: 81.659,
      price: null,
    });
});

test('a pick-up at a stop and a double share repeat from a saved route', async ({
  createUser,
  openPhoneAs,
}) => {
  const [ace, bea] = [await createUser('Ace'), await createUser('Bea')];
  await addFriends(ace, bea);
  await addVehicle(ace);
  const phone = await openPhoneAs(ace);

  await openLogTab(phone);
  await searchRoute(phone, 'Maple Harbor', 'Silver Lake');
  await addStop(phone, 'Maple Grove');
  await clickButton(phone, 'Next: Car');
  await selectRiders(phone, ['Bea']);
  await clickButton(phone, 'Bea: distance and shares');
  await selectRadio(phone, 'Between stops');
  await selectRadio(phone, '× 2');
  await clickButton(phone, 'Done');
  await clickButton(phone, 'Next: Review');
  await phone.getByRole('checkbox', { name: 'Save route' }).click();
  await confirmTrip(phone);
  await clickButton(phone, /^Repeat Silver Lake/);
  await clickButton(phone, 'Log anyway');

  const getTrips = async () =>
    (await bea.callApi<{ trips: { legDistancesKm: number[] }[] }>('GET', '/trips')).trips;
  await expect.poll(getTrips).toHaveLength(2);
  const trips = await getTrips();
  const rider = { userId: bea.id, riddenKm: trips[0]?.legDistancesKm[1], shareCount: 2 };
  const expectedTrip = {
    stops: [{ label: 'Maple Grove' }],
    participants: expect.arrayContaining([expect.objectContaining(rider)]),
  };
  expect(trips).toMatchObject([expectedTrip, expectedTrip]);
});
