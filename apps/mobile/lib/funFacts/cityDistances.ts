import { CITIES, type City } from './cities';

export interface CityDistance {
  from: City;
  to: City;
  /** Rounded road distance; it varies with the route and the end points. */
  approximateKm: number;
}

/** Sorted by ascending `approximateKm`. docs/fun-facts.md lists the source of each figure. */
export const CITY_DISTANCES: readonly CityDistance[] = [
  { from: CITIES.paris, to: CITIES.versailles, approximateKm: 20 },
  { from: CITIES.dallas, to: CITIES.fortWorth, approximateKm: 52 },
  { from: CITIES.manchester, to: CITIES.liverpool, approximateKm: 60 },
  { from: CITIES.santiago, to: CITIES.vinaDelMar, approximateKm: 120 },
  { from: CITIES.mumbai, to: CITIES.pune, approximateKm: 150 },
  { from: CITIES.brussels, to: CITIES.cologne, approximateKm: 205 },
  { from: CITIES.delhi, to: CITIES.agra, approximateKm: 230 },
  { from: CITIES.sydney, to: CITIES.canberra, approximateKm: 285 },
  { from: CITIES.lyon, to: CITIES.marseille, approximateKm: 320 },
  { from: CITIES.saoPaulo, to: CITIES.rioDeJaneiro, approximateKm: 435 },
  { from: CITIES.tokyo, to: CITIES.osaka, approximateKm: 500 },
  { from: CITIES.toronto, to: CITIES.montreal, approximateKm: 540 },
  { from: CITIES.johannesburg, to: CITIES.durban, approximateKm: 560 },
  { from: CITIES.losAngeles, to: CITIES.sanFrancisco, approximateKm: 620 },
  { from: CITIES.london, to: CITIES.edinburgh, approximateKm: 645 },
  { from: CITIES.melbourne, to: CITIES.adelaide, approximateKm: 725 },
  { from: CITIES.paris, to: CITIES.marseille, approximateKm: 790 },
  { from: CITIES.sydney, to: CITIES.melbourne, approximateKm: 880 },
  { from: CITIES.paris, to: CITIES.barcelona, approximateKm: 1030 },
  { from: CITIES.rioDeJaneiro, to: CITIES.brasilia, approximateKm: 1200 },
  { from: CITIES.madrid, to: CITIES.paris, approximateKm: 1270 },
  { from: CITIES.capeTown, to: CITIES.johannesburg, approximateKm: 1400 },
  { from: CITIES.santiago, to: CITIES.buenosAires, approximateKm: 1460 },
  { from: CITIES.adelaide, to: CITIES.aliceSprings, approximateKm: 1530 },
  { from: CITIES.lisbon, to: CITIES.paris, approximateKm: 1800 },
  { from: CITIES.brisbane, to: CITIES.adelaide, approximateKm: 2050 },
  { from: CITIES.madrid, to: CITIES.vienna, approximateKm: 2400 },
  { from: CITIES.adelaide, to: CITIES.perth, approximateKm: 2700 },
  { from: CITIES.buenosAires, to: CITIES.ushuaia, approximateKm: 3100 },
  { from: CITIES.toronto, to: CITIES.calgary, approximateKm: 3400 },
  { from: CITIES.melbourne, to: CITIES.darwin, approximateKm: 3750 },
  { from: CITIES.sydney, to: CITIES.perth, approximateKm: 3940 },
  { from: CITIES.newYork, to: CITIES.losAngeles, approximateKm: 4500 },
  { from: CITIES.montreal, to: CITIES.vancouver, approximateKm: 4900 },
  { from: CITIES.miami, to: CITIES.seattle, approximateKm: 5300 },
  { from: CITIES.lagos, to: CITIES.mombasa, approximateKm: 6260 },
  { from: CITIES.victoria, to: CITIES.stJohns, approximateKm: 8000 },
  { from: CITIES.cairo, to: CITIES.dakar, approximateKm: 8640 },
  { from: CITIES.cairo, to: CITIES.capeTown, approximateKm: 10200 },
  { from: CITIES.stPetersburg, to: CITIES.vladivostok, approximateKm: 11000 },
];
