import {
  ACE,
  BEA,
  buildGroupMember,
  buildLedgerEntry,
  buildParticipant,
  buildStoredTrip,
  CAL,
} from '@/test/fixtures';
import {
  buildContext,
  buildGroupContext,
  buildGroupTrip,
  buildValues,
  CAL_DRIVE,
  CARPOOL,
  FRIEND_ENTRIES,
  parseValues,
  VEHICLE,
} from '@/test/tripFormFixtures';
import { createContinuationValues, createRepeatValues } from './followUpValues';
import { findSuggestedGroup, selectGroup } from './groupChanges';
import { createEditValues, createGroupValues } from './initialValues';
import {
  addParticipant,
  createParticipant,
  listDriverIds,
  setOnlyDriver,
} from './participantChanges';
import { reconcileValues } from './reconcileValues';
import { findVehicleOffer, selectDefaultVehicle, selectUsedVehicle } from './vehicleChanges';
import { chooseVehicle, listVehicleChoices } from './vehicleChoices';

const GROUP_VALUES = buildValues({ groupId: CARPOOL.id });
const listUserIds = ({ participants }) => participants.map(({ userId }) => userId);
const withMembers = (...members) => ({ ...CARPOOL, members });

describe('choosing a group', () => {
  const ownGuest = { id: 'own-guest', displayName: 'Gran' };
  const groupGuest = buildGroupMember(
    { id: 'group-guest', displayName: 'Gran' },
    { kind: 'guest', sourceGuestId: ownGuest.id },
  );
  const context = buildGroupContext({
    group: withMembers(buildGroupMember(ACE), buildGroupMember(CAL), groupGuest),
    entries: [
      ...FRIEND_ENTRIES,
      buildLedgerEntry(ownGuest, { kind: 'guest', isFriend: false, isOwnGuest: true }),
    ],
  });
  const guestValues = buildValues({
    participants: [createParticipant(ACE.id, true), createParticipant(ownGuest.id)],
    payerIds: [ownGuest.id],
  });

  it('replaces the user’s own guest with the group’s, also as a payer', () => {
    expect(selectGroup(guestValues, CARPOOL.id, context)).toMatchObject({
      participants: [{ userId: ACE.id }, { userId: 'group-guest' }],
      payerIds: ['group-guest'],
    });
  });

  it('restores the user’s own guest outside the group', () => {
    const values = selectGroup(selectGroup(guestValues, CARPOOL.id, context), null, context);

    expect(values).toEqual(guestValues);
  });

  it('takes off a friend who is no member, and says so', () => {
    const values = selectGroup(buildValues(), CARPOOL.id, context);

    expect([listUserIds(values), values.removedUserIds]).toEqual([[ACE.id], [BEA.id]]);
  });

  it('gives a trip without amounts the currency of a group that counts receipts', () => {
    const group = { ...CARPOOL, currency: 'EUR', fuelSource: 'receipts' };
    const receiptsContext = buildGroupContext({ group });

    const values = selectGroup(buildValues(), group.id, receiptsContext);

    expect(parseValues(values, receiptsContext).trip.currency).toBe('EUR');
  });

  it('suggests the group that has every participant', () => {
    expect(findSuggestedGroup(guestValues, context).id).toBe(CARPOOL.id);
  });

  it('suggests no group that lacks a participant', () => {
    expect(findSuggestedGroup(buildValues(), context)).toBeUndefined();
  });

  it('suggests no group of which the participants are a small part', () => {
    const others = ['x', 'y'].map((id) => buildGroupMember({ id, displayName: id }));
    const group = withMembers(...CARPOOL.members, ...others);

    expect(findSuggestedGroup(buildValues(), buildGroupContext({ group }))).toBeUndefined();
  });

  it('moves a draft out of a group that the user has left', () => {
    expect(reconcileValues(GROUP_VALUES, buildContext())).toMatchObject({
      groupId: null,
      removals: ['group'],
    });
  });
});

describe('the usual participants', () => {
  const createValues = (overrides) => createGroupValues(CARPOOL.id, buildGroupContext(overrides));

  it('are every member before the first trip', () => {
    expect(listUserIds(createValues())).toEqual([ACE.id, BEA.id, CAL.id]);
  });

  it('are those of the user’s latest trip, not of the other vehicle’s', () => {
    const otherTrip = buildGroupTrip({ participants: [buildParticipant(BEA, { isDriver: true })] });

    const values = createValues({ recentTrips: [otherTrip, buildGroupTrip()] });

    expect(listUserIds(values)).toEqual([ACE.id, CAL.id]);
  });

  it.each([
    ['the user, who has a vehicle', [VEHICLE], ACE.id],
    ['the last driver, for a user who has none', [], CAL.id],
  ])('are driven by %s', (_, vehicles, driverId) => {
    const values = createValues({ vehicles, recentTrips: [buildGroupTrip()] });

    expect(listDriverIds(values)).toEqual([driverId]);
  });

  it('do not replace those whom the user ticked while the trips were loading', () => {
    const loadingValues = createValues({ groupDefaults: null });

    const values = reconcileValues(addParticipant(loadingValues, BEA.id), buildGroupContext());

    expect(listUserIds(values)).toEqual([ACE.id, BEA.id]);
  });
});

describe('the vehicle', () => {
  const context = buildGroupContext();
  const drivenByCal = setOnlyDriver(GROUP_VALUES, CAL.id);

  it('that another driver last drove is offered', () => {
    expect(findVehicleOffer(drivenByCal, context).used).toBe(CAL_DRIVE);
  });

  it('of another member prices the trip at their last price', () => {
    const { trip } = parseValues(selectUsedVehicle(drivenByCal, CAL_DRIVE, context), context);

    expect(trip).toMatchObject({ vehicleId: null, vehicleOwnerId: CAL.id, totalCost: 2000 });
  });

  it('of the driver is the default of a user with an empty garage', () => {
    const values = { ...drivenByCal, vehicleId: null };

    expect(selectDefaultVehicle(values, buildGroupContext({ vehicles: [] }))).toMatchObject({
      vehicleOwnerId: CAL.id,
      priceText: '2.00',
    });
  });

  it('of another member makes them the driver when the user picks it', () => {
    const { select } = listVehicleChoices(GROUP_VALUES, context)[1];

    expect(listDriverIds(chooseVehicle(GROUP_VALUES, select, context))).toEqual([CAL.id]);
  });
});

describe('a trip in a group', () => {
  it('needs no price where receipts count the fuel', () => {
    const context = buildGroupContext({ group: { ...CARPOOL, fuelSource: 'receipts' } });

    const { trip } = parseValues({ ...GROUP_VALUES, priceText: 'x', receiptText: '9' }, context);

    expect(trip).toMatchObject({ price: null, fuelCostOverrideCents: null, totalCost: 0 });
  });

  it('needs no fuel payer where receipts count the fuel', () => {
    const context = buildGroupContext({ group: { ...CARPOOL, fuelSource: 'receipts' } });

    expect(parseValues({ ...GROUP_VALUES, payerIds: [] }, context).trip.payerIds).toBeNull();
  });

  it('may have one participant who is not the user', () => {
    const values = { ...GROUP_VALUES, participants: [createParticipant(CAL.id, true)] };

    expect(parseValues(values, buildGroupContext()).trip.creatorName).toBe('Ace');
  });

  it('in another currency needs a conversion', () => {
    const { problems } = parseValues({ ...GROUP_VALUES, currency: 'CHF' }, buildGroupContext());

    expect(problems).toMatchObject([{ prompt: 'Convert to USD' }]);
  });

  it('reopens with its converted total', () => {
    const conversion = { currency: 'CHF', convertedTotalCents: 2127 };
    const previousTrip = buildGroupTrip({ creatorId: ACE.id, ...conversion });
    const context = buildGroupContext({ previousTrip });

    const { trip } = parseValues(createEditValues(previousTrip, context), context);

    expect(trip).toMatchObject(conversion);
  });

  it('cannot be edited so that a former member’s net moves', () => {
    const previousTrip = buildStoredTrip({ groupId: CARPOOL.id });
    const context = buildGroupContext({ previousTrip, group: withMembers(buildGroupMember(ACE)) });
    const values = { ...createEditValues(previousTrip, context), priceText: '1' };

    expect(parseValues(values, context).problems).toMatchObject([
      { message: expect.stringMatching(/^Bea has left the group/) },
    ]);
  });
});

describe('a form that starts from another member’s trip', () => {
  const context = buildGroupContext();
  const extraCosts = [{ kind: 'toll', amountCents: 300, payerId: CAL.id }];

  it('repeats it without its receipt total and its note', () => {
    const source = buildGroupTrip({ extraCosts, fuelCostOverrideCents: 999, note: 'Snow' });

    const { trip } = parseValues(createRepeatValues(source, context), context);

    expect(trip).toMatchObject({ vehicleOwnerId: CAL.id, totalCost: 2300, note: null });
  });

  it('leaves out a participant who declined it', () => {
    const values = createRepeatValues(buildGroupTrip({ declinedUserIds: [ACE.id] }), context);

    expect(listUserIds(values)).toEqual([CAL.id]);
  });

  it.each([
    [false, 'Lake'],
    [true, 'Home'],
  ])('continues where it ended, with isReturn=%s', (isReturn, label) => {
    const values = createContinuationValues(buildGroupTrip({ isReturn, extraCosts }), context);

    expect(values).toMatchObject({ origin: { label }, isReturn: false, extraCosts: [] });
  });
});
