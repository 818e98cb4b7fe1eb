import { buildStoredTrip } from '@/test/fixtures';
import {
  buildContext,
  buildPricedVehicle,
  buildPriceRecord,
  buildValues,
  PRICE_TYPED_AT,
  VEHICLE,
} from '@/test/tripFormFixtures';
import { createEditValues, hasChanges } from './initialValues';
import { findEnteredPrice, markPriceTyped } from './priceChanges';
import { reconcileValues } from './reconcileValues';
import { changeCurrency, selectLoggedVehicle, selectVehicle } from './vehicleChanges';

const VAN = buildPricedVehicle({ price: 2 }, { nickname: 'Van' });
const CONTEXT = buildContext({ vehicles: [VEHICLE, VAN] });
const NEWER_PRICE_CONTEXT = buildContext({
  vehicles: [{ ...VEHICLE, prices: [buildPriceRecord({ price: 1.95 })] }],
});

it('records when the price was typed', () => {
  const values = markPriceTyped({ ...buildValues(), priceText: '1.6' }, CONTEXT, PRICE_TYPED_AT);

  expect(findEnteredPrice(values, CONTEXT)).toMatchObject({ text: '1.6', typedAt: PRICE_TYPED_AT });
});

it('updates a pre-filled price when the vehicle remembers another', () => {
  expect(reconcileValues(buildValues(), NEWER_PRICE_CONTEXT).priceText).toBe('1.95');
});

it('keeps a typed price when the vehicle remembers another', () => {
  const values = buildValues({ priceText: '1.6' });

  expect(reconcileValues(values, NEWER_PRICE_CONTEXT).priceText).toBe('1.6');
});

it('does not apply a typed price to another vehicle', () => {
  expect(selectVehicle(buildValues({ priceText: '1.6' }), VAN, CONTEXT).priceText).toBe('2.00');
});

it('restores a typed price when its vehicle is selected again', () => {
  const values = selectVehicle(buildValues({ priceText: '1.6' }), VAN, CONTEXT);

  expect(selectVehicle(values, VEHICLE, CONTEXT).priceText).toBe('1.6');
});

it('pre-fills the price of the selected currency', () => {
  const prices = [buildPriceRecord(), buildPriceRecord({ price: 4.9, currency: 'CAD' })];
  const context = buildContext({ vehicles: [{ ...VEHICLE, prices }] });

  expect(changeCurrency(buildValues(), 'CAD', context).priceText).toBe('4.90');
});

describe('in an edit', () => {
  const previousTrip = buildStoredTrip({ vehicleId: VEHICLE.id, price: 1.7 });
  const context = buildContext({ previousTrip, vehicles: [VEHICLE, VAN] });
  const initialValues = createEditValues(previousTrip, context);
  const vanValues = selectVehicle(initialValues, VAN, context);

  it('selecting another vehicle and then the logged one changes nothing', () => {
    const values = selectLoggedVehicle(vanValues, previousTrip, context);

    expect(hasChanges(values, initialValues)).toBe(false);
  });

  it('the current version of the trip’s vehicle keeps the trip’s price', () => {
    expect(selectVehicle(vanValues, VEHICLE, context).priceText).toBe('1.70');
  });
});
