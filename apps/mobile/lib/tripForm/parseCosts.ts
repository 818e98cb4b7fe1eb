import {
  acceptValue,
  getPriceUnit,
  parseAmountCents,
  parsePrice,
  rejectInput,
  type ExtraCost,
  type ParseResult,
} from '@pitsplit/shared';
import type { VehicleSnapshot } from '@/lib/api/generated';
import { findSnapshot, getCurrency, isFuelByReceipts, type TripFormContext } from './context';
import { getPrompt, type ProblemCollector } from './problems';
import type { TripFormValues } from './values';
import { listVehicleChoices } from './vehicleChoices';

/** Null for an empty price beside a receipt total. */
export function parseTripPrice(
  values: TripFormValues,
  { efficiencyUnit }: VehicleSnapshot,
  context: TripFormContext,
): ParseResult<number | null> {
  const { priceText, receiptText } = values;
  if (priceText.trim() === '' && receiptText.trim() !== '') return acceptValue(null);
  const currency = getCurrency(values, context);
  const amount = parseAmountCents(priceText, currency, { minCents: 0 });
  const price = parsePrice(priceText, currency, getPriceUnit(efficiencyUnit));
  return !price.ok && amount.ok && amount.value === 0
    ? rejectInput(
        'Was it free? Leave this empty, and enter a receipt total of 0 under More options.',
      )
    : price;
}

/** Undefined when the vehicle, the price or the receipt total has a problem. */
export function parseFuelCost(
  values: TripFormValues,
  context: TripFormContext,
  { unwrapResult, addProblem }: ProblemCollector,
) {
  const { priceText, receiptText } = values;
  const vehicleSnapshot = findSnapshot(values, context);
  if (!vehicleSnapshot) {
    const prompt = listVehicleChoices(values, context).length === 0 ? 'Add a car' : 'Pick a car';
    return addProblem('vehicleId', prompt, 'Pick the car you took.');
  }
  if (isFuelByReceipts(values, context))
    return { vehicleSnapshot, price: null, fuelCostOverrideCents: null };

  const price = unwrapResult(
    'priceText',
    getPrompt(priceText, 'the price'),
    parseTripPrice(values, vehicleSnapshot, context),
  );
  const fuelCostOverrideCents =
    receiptText.trim() === ''
      ? null
      : unwrapResult(
          'receiptText',
          'Check the receipt',
          parseAmountCents(receiptText, getCurrency(values, context), { minCents: 0 }),
        );
  if (price === undefined || fuelCostOverrideCents === undefined) return undefined;
  return { vehicleSnapshot, price, fuelCostOverrideCents };
}

/** The extra costs that have no problem. */
export function parseExtraCosts(
  values: TripFormValues,
  context: TripFormContext,
  { unwrapResult, addProblem }: ProblemCollector,
): ExtraCost[] {
  return values.extraCosts.flatMap(({ kind, amountText, payerId }, index) => {
    const amountCents = unwrapResult(
      `extraCosts.${index}.amountText`,
      getPrompt(amountText, 'the amount'),
      parseAmountCents(amountText, getCurrency(values, context)),
    );
    if (payerId === null)
      addProblem(`extraCosts.${index}.payerId`, 'Pick who paid', 'Pick who paid this.');
    return amountCents === undefined || payerId === null ? [] : [{ kind, amountCents, payerId }];
  });
}
