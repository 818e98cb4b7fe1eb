import type { City } from './cities';
import { CITY_DISTANCES } from './cityDistances';

const EARTH_RADIUS_KM = 6371;

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

function computeGreatCircleKm(from: City, to: City) {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

describe('CITY_DISTANCES', () => {
  it('is strictly ascending', () => {
    const distances = CITY_DISTANCES.map(({ approximateKm }) => approximateKm);
    expect(distances).toEqual([...new Set(distances)].sort((a, b) => a - b));
  });

  it('has no distance shorter than the great-circle distance', () => {
    const tooShort = CITY_DISTANCES.filter(
      ({ from, to, approximateKm }) => approximateKm < computeGreatCircleKm(from, to),
    );
    expect(tooShort).toEqual([]);
  });

  it('has no distance above twice the great-circle distance', () => {
    const tooLong = CITY_DISTANCES.filter(
      ({ from, to, approximateKm }) => approximateKm > 2 * computeGreatCircleKm(from, to),
    );
    expect(tooLong).toEqual([]);
  });
});
