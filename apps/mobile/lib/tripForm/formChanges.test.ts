import { ACE, BEA, buildLedgerEntry, buildStoredTrip, CAL } from '@/test/fixtures';
import {
  buildContext,
  buildPricedVehicle,
  buildValues,
  parseValues,
  VEHICLE,
} from '@/test/tripFormFixtures';
import { createEditValues } from './initialValues';
import {
  addParticipant,
  removeParticipant,
  setDriver,
  setOneWay,
  toggleFuelPayer,
} from './participantChanges';
import { reconcileValues } from './reconcileValues';
import { changeCurrency, selectVehicle } from './vehicleChanges';

const PARKING = { kind: 'parking', amountText: '8', payerId: BEA.id };

const listPrompts = (values) => parseValues(values).problems.map(({ prompt }) => prompt);

describe('participants', () => {
  it('asks for a new payer when the payer of an extra cost is removed', () => {
    const values = addParticipant(buildValues({ extraCosts: [PARKING] }), CAL.id);

    expect(listPrompts(removeParticipant(values, BEA.id))).toEqual(['Pick who paid']);
  });

  it('falls back to the drivers when the only fuel payer is removed', () => {
    expect(removeParticipant(buildValues({ payerIds: [BEA.id] }), BEA.id).payerIds).toBeNull();
  });

  it('asks for a fuel payer when all are deselected', () => {
    expect(listPrompts(toggleFuelPayer(buildValues(), ACE.id))).toEqual(['Pick who paid']);
  });

  it('never leaves a driver one-way', () => {
    const values = setDriver(setOneWay(buildValues(), BEA.id, true), BEA.id, true);

    expect(values.participants[1]).toMatchObject({ isDriver: true, isOneWay: false });
  });

  it('adds no one to a full trip', () => {
    const participants = Array.from({ length: 20 }, (_, index) => ({ userId: `user-${index}` }));

    expect(addParticipant(buildValues({ participants }), CAL.id).participants).toHaveLength(20);
  });
});

describe('amounts', () => {
  it('clears every amount when the currency changes', () => {
    const values = buildValues({ receiptText: '40', extraCosts: [PARKING] });

    expect(changeCurrency(values, 'JPY', buildContext())).toMatchObject({
      priceText: '',
      receiptText: '',
      extraCosts: [{ amountText: '' }],
      removals: ['amounts'],
    });
  });

  it('pre-fills no price from another currency', () => {
    const vehicle = buildPricedVehicle({ currency: 'CAD' });
    const context = buildContext({ vehicles: [vehicle] });

    expect(selectVehicle(buildValues(), vehicle, context).priceText).toBe('');
  });

  it('accepts a receipt total of 0', () => {
    expect(parseValues(buildValues({ receiptText: '0' })).trip.totalCost).toBe(0);
  });

  it('needs no price beside a receipt total', () => {
    const { trip } = parseValues(buildValues({ priceText: '', receiptText: '40' }));

    expect(trip).toMatchObject({ price: null, totalCost: 4000 });
  });

  it('makes no trip from an unreadable receipt total', () => {
    expect(parseValues(buildValues({ receiptText: '1.2.3' })).trip).toBeUndefined();
  });
});

describe('reconcileValues', () => {
  it('keeps a typed distance when the unit changes', () => {
    const context = buildContext({ distanceUnit: 'mi' });

    const values = reconcileValues(buildValues(), context);

    expect([values.distanceText, parseValues(values, context).oneWayKm]).toEqual(['62.14', 100]);
  });

  it('removes a participant who is no longer a friend', () => {
    const values = reconcileValues(
      buildValues(),
      buildContext({ entries: [buildLedgerEntry(CAL)] }),
    );

    expect(values).toMatchObject({ participants: [{ userId: ACE.id }], removals: ['participant'] });
  });

  it('drops a price whose unit the vehicle no longer has', () => {
    const vehicles = [{ ...VEHICLE, efficiencyUnit: 'MPG', priceUnit: 'per_gal' }];

    expect(
      reconcileValues(buildValues({ priceText: '1.6' }), buildContext({ vehicles })).priceText,
    ).toBe('');
  });

  it('keeps the distance of a route that was deleted', () => {
    expect(reconcileValues(buildValues({ routeId: 'deleted' }), buildContext())).toEqual(
      buildValues(),
    );
  });
});

describe('editing', () => {
  it('reproduces a trip in miles, with every option, from its own form', () => {
    const previousTrip = buildStoredTrip({
      oneWayKm: 1.931213,
      originLat: 45,
      originLng: -30,
      destLat: 45.1,
      destLng: -30.1,
      polyline: 'abc',
      currency: 'JPY',
      price: 175.125,
      tripAt: '2027-01-05T03:41:07+05:45',
      payerIds: [BEA.id],
      extraCosts: [{ kind: 'ferry', amountCents: 1200, payerId: BEA.id }],
      fuelCostOverrideCents: 0,
    });
    const context = buildContext({ previousTrip, distanceUnit: 'mi', vehicles: [] });

    const { trip } = parseValues(createEditValues(previousTrip, context), context);

    expect({ ...trip, id: previousTrip.id, updatedAt: previousTrip.updatedAt }).toEqual(
      previousTrip,
    );
  });

  it('gives no price to a trip that has only a receipt total', () => {
    const receipt = { vehicleId: VEHICLE.id, price: null, fuelCostOverrideCents: 4000 };
    const previousTrip = buildStoredTrip(receipt);
    const context = buildContext({ previousTrip });

    const values = reconcileValues(createEditValues(previousTrip, context), context);

    expect(parseValues(values, context).trip).toMatchObject(receipt);
  });

  it('takes the current efficiency only when the vehicle is picked again', () => {
    const previousTrip = buildStoredTrip({ vehicleId: VEHICLE.id });
    const vehicle = { ...VEHICLE, efficiency: 10 };
    const context = buildContext({ previousTrip, vehicles: [vehicle] });
    const values = createEditValues(previousTrip, context);

    const costs = [values, selectVehicle(values, vehicle, context)].map(
      (item) => parseValues(item, context).trip.totalCost,
    );

    expect(costs).toEqual([1200, 1500]);
  });

  it('may lower what a former friend owes', () => {
    const previousTrip = buildStoredTrip();
    const context = buildContext({ previousTrip, entries: [] });
    const values = { ...createEditValues(previousTrip, context), priceText: '1' };

    expect(parseValues(values, context).problems).toEqual([]);
  });
});

describe('an edit of a trip with a former friend', () => {
  const listMessages = (tripOverrides, changeValues) => {
    const previousTrip = buildStoredTrip(tripOverrides);
    const context = buildContext({ previousTrip, entries: [buildLedgerEntry(CAL)] });
    const values = changeValues(createEditValues(previousTrip, context));
    return parseValues(values, context).problems.map(({ message }) => message);
  };

  it('may not drop them from a trip that they paid for', () => {
    const replaceBea = (values) => addParticipant(removeParticipant(values, BEA.id), CAL.id);

    expect(listMessages({ payerIds: [BEA.id] }, replaceBea)).toEqual([
      expect.stringMatching(/^Bea .* can’t leave them worse off/),
    ]);
  });

  it('may not add to their distance', () => {
    const setDistance = (values) => ({ ...values, exactDistanceKm: 5000 });

    expect(listMessages({ fuelCostOverrideCents: 1200 }, setDistance)).toEqual([
      expect.stringMatching(/^Bea .* can’t add to their distance/),
    ]);
  });
});
