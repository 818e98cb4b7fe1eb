import { FUEL_TYPES, isTypicalEfficiency, listEfficiencyUnits } from '@pitsplit/shared';
import { getTypicalEfficiency, VEHICLE_SIZES } from './typicalEfficiency';

it.each([
  ['gasoline', 'L/100km', 7.5],
  ['gasoline', 'MPG', 31],
  ['gasoline', 'MPG_UK', 38],
  ['gasoline', 'km/L', 13.3],
  ['electric', 'mi/kWh', 3.5],
])('estimates a %s family car in %s as %d', (fuelType, unit, expected) => {
  expect(getTypicalEfficiency('family', fuelType, unit)).toBe(expected);
});

it.each(FUEL_TYPES)('has no %s estimate that the form would call unusual', (fuelType) => {
  const unusual = listEfficiencyUnits(fuelType, null).flatMap((unit) =>
    VEHICLE_SIZES.filter(
      (size) => !isTypicalEfficiency(getTypicalEfficiency(size, fuelType, unit), unit),
    ),
  );

  expect(unusual).toEqual([]);
});
