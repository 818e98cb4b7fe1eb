import { formatDistance, type DistanceUnit } from '@pitsplit/shared';
import type { CityDistance } from '@/lib/funFacts/cityDistances';
import { findFunFact } from '@/lib/funFacts/findFunFact';

/** The table is approximate, so a smaller remainder would suggest a precision that it lacks. */
const MIN_REMAINING_KM = 1;

interface FunFactText {
  /** "further than New York to Miami", or null below the shortest distance. */
  comparison: string | null;
  title: string;
  detail: string;
  /** Null from the longest distance on. */
  nextGoal: string | null;
}

function formatRoute({ from, to }: CityDistance): string {
  return `${from.name} to ${to.name}`;
}

export function describeFunFact(totalKm: number, unit: DistanceUnit): FunFactText {
  const { passed, next, remainingKm } = findFunFact(totalKm);
  const total = formatDistance(totalKm, unit);
  const remaining = formatDistance(Math.max(remainingKm, MIN_REMAINING_KM), unit, 0);
  const nextGoal = next && `About ${remaining} more to match ${formatRoute(next)}.`;
  if (!passed) {
    return { comparison: null, title: 'Warming up', detail: `${total} so far.`, nextGoal };
  }

  const relation = totalKm > passed.approximateKm ? 'further than' : 'as far as';
  const comparison = `${relation} ${formatRoute(passed)}`;
  const passedDistance = formatDistance(passed.approximateKm, unit, 0);
  return {
    comparison,
    title: comparison.charAt(0).toUpperCase() + comparison.slice(1),
    detail: `That’s about ${passedDistance} by road. You’ve covered ${total}.`,
    nextGoal,
  };
}
