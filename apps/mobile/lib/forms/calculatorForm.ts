import {
  acceptValue,
  allocateCents,
  calculateFuelCostCents,
  formatMoney,
  getPriceUnit,
  parseDistanceKm,
  parsePrice,
  rejectInput,
  type CurrencyCode,
  type DistanceUnit,
  type ParseResult,
} from '@pitsplit/shared';
import { z } from 'zod';
import { createParsedField } from './createParsedField';
import { createFuelFieldSchemas, type FuelFields } from '@/lib/vehicles/fuelFields';

export interface CalculatorValues extends FuelFields {
  distance: string;
}

export interface Estimate {
  totalCents: number;
  /** Highest first. They differ by at most one cent and sum to `totalCents`. */
  sharesCents: number[];
}

/** The output's `distance` is in km. */
export function createCalculatorSchema(values: CalculatorValues, distanceUnit: DistanceUnit) {
  return z.object({
    distance: createParsedField((text) => parseDistanceKm(text, distanceUnit)),
    ...createFuelFieldSchemas(values),
    price: createParsedField((text) =>
      parsePrice(text, values.currency, getPriceUnit(values.efficiencyUnit)),
    ),
  });
}

export type ParsedCalculatorValues = z.output<ReturnType<typeof createCalculatorSchema>>;

/** The estimate, or the message of the first field that is empty or invalid. */
export function calculateEstimate(
  values: CalculatorValues,
  distanceUnit: DistanceUnit,
  personCount: number,
): ParseResult<Estimate> {
  const result = createCalculatorSchema(values, distanceUnit).safeParse(values);
  if (!result.success) return rejectInput(result.error.issues[0]?.message ?? result.error.message);

  const input = { ...result.data, totalKm: result.data.distance };
  const totalCents = calculateFuelCostCents(input);
  return acceptValue({
    totalCents,
    sharesCents: allocateCents(totalCents, new Array<number>(personCount).fill(1)),
  });
}

/** Says who pays the leftover cents, or returns null when the total divides evenly. */
export function describeUnevenShares(sharesCents: number[], currency: CurrencyCode): string | null {
  const highestCents = Math.max(...sharesCents);
  const payerCount = sharesCents.filter((cents) => cents === highestCents).length;
  if (payerCount === sharesCents.length) return null;
  const payers = payerCount === 1 ? '1 person pays' : `${payerCount} people pay`;
  return `${payers} ${formatMoney(highestCents, currency)}, so it adds up.`;
}
