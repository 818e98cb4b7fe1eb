import { CURRENCIES, PRICE_DECIMALS, type CurrencyCode } from './currencies';
import { divideRoundingHalfUp, scaleToInteger } from './decimal';
import { DISTANCE_DECIMALS, RATE_DECIMALS } from './limits';
import { KM_PER_MILE, type EfficiencyUnit } from './units';

const KM_SCALE = scaleToInteger(1, DISTANCE_DECIMALS);
const RATE_SCALE = scaleToInteger(1, RATE_DECIMALS);
const PRICE_SCALE = scaleToInteger(1, PRICE_DECIMALS);
const SCALED_KM_PER_MILE = scaleToInteger(KM_PER_MILE, DISTANCE_DECIMALS);
const LITRES_PER_UK_GALLON = { numerator: 454_609n, denominator: 100_000n };

export interface EnergyInput {
  totalKm: number;
  efficiency: number;
  efficiencyUnit: EfficiencyUnit;
}

export interface FuelCostInput extends EnergyInput {
  price: number;
  currency: CurrencyCode;
}

interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

/** The exact energy used, in the unit that the vehicle is priced in (litres, US gallons or kWh). */
function getEnergyFraction({ totalKm, efficiency, efficiencyUnit }: EnergyInput): Fraction {
  const distance = scaleToInteger(totalKm, DISTANCE_DECIMALS);
  const rate = scaleToInteger(efficiency, RATE_DECIMALS);
  switch (efficiencyUnit) {
    case 'L/100km':
    case 'kWh/100km':
      return { numerator: distance * rate, denominator: KM_SCALE * RATE_SCALE * 100n };
    case 'km/L':
      return { numerator: distance * RATE_SCALE, denominator: KM_SCALE * rate };
    case 'MPG':
    case 'mi/kWh':
      return { numerator: distance * RATE_SCALE, denominator: SCALED_KM_PER_MILE * rate };
    case 'MPG_UK':
      return {
        numerator: distance * RATE_SCALE * LITRES_PER_UK_GALLON.numerator,
        denominator: SCALED_KM_PER_MILE * rate * LITRES_PER_UK_GALLON.denominator,
      };
  }
}

/** Litres, US gallons or kWh used. For display only: costs use the exact fraction. */
export function calculateEnergyUsed(input: EnergyInput): number {
  const { numerator, denominator } = getEnergyFraction(input);
  return Number(numerator) / Number(denominator);
}

/** Energy × price in the currency's minor unit, computed exactly and rounded half up once. */
export function calculateFuelCostCents(input: FuelCostInput): number {
  const energy = getEnergyFraction(input);
  const price = scaleToInteger(input.price, PRICE_DECIMALS);
  const centsPerUnit = scaleToInteger(1, CURRENCIES[input.currency].minorDigits);
  return Number(
    divideRoundingHalfUp(energy.numerator * price * centsPerUnit, energy.denominator * PRICE_SCALE),
  );
}
