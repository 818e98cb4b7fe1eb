import { convertFromKm, formatNumber, type DistanceUnit } from '@pitsplit/shared';
import { formatCount } from '@/lib/formatCount';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { joinNames } from '@/lib/trips/describeTrip';
import type { UserLabeler } from '@/lib/users/userLabels';
import { addMonths, formatMonth } from './calendarMonths';
import type { MonthCategory, MonthFigures } from './monthSchema';
import type { MonthSummary } from './summarizeMonth';

const MAX_NAMED_COMPANION_COUNT = 3;

/** The caption of the headline figure. */
export function describeShare(summary: MonthSummary, formatAmount: MoneyFormatter): string {
  const { figures, isCurrentMonth, changeCents, currency } = summary;
  if (figures.amounts.length === 0) {
    return isCurrentMonth ? 'No laps or costs yet' : 'No laps or costs';
  }
  const label = isCurrentMonth ? 'Your share so far' : 'Your share';
  if (changeCents === null) return label;
  const previousName = formatMonth(addMonths(figures.month, -1), 'MMMM');
  if (changeCents === 0) return `${label} · the same as ${previousName}`;
  const change = formatAmount(Math.abs(changeCents), currency);
  return `${label} · ${change} ${changeCents > 0 ? 'more' : 'less'} than ${previousName}`;
}

export function listMonthFigures(
  { tripCount, totalKm, driverTripCount }: MonthFigures,
  distanceUnit: DistanceUnit,
) {
  return [
    { value: formatNumber(tripCount), label: tripCount === 1 ? 'lap' : 'laps' },
    { value: formatNumber(convertFromKm(totalKm, distanceUnit)), label: distanceUnit },
    { value: formatNumber(driverTripCount), label: 'driven' },
  ];
}

export function getHistoryButtonLabel({ tripCount }: MonthFigures): string {
  if (tripCount === 0) return 'See the costs';
  return tripCount === 1 ? 'See the lap' : `See all ${formatNumber(tripCount)} laps`;
}

function describeCompanions(names: string[]): string {
  if (names.length === 0) return 'On your own';
  if (names.length <= MAX_NAMED_COMPANION_COUNT) return `With ${joinNames(names)}`;
  const shownNames = names.slice(0, MAX_NAMED_COMPANION_COUNT - 1);
  return `With ${joinNames([...shownNames, formatCount(names.length - shownNames.length, 'other')])}`;
}

export function getCategoryTitle(category: MonthCategory, getUserLabel: UserLabeler): string {
  switch (category.type) {
    case 'group':
      return category.name ?? 'A group you left';
    case 'route':
      return category.name ?? 'A saved route';
    case 'companions':
      return describeCompanions(category.companions.map(getUserLabel).sort());
    case 'other':
      return 'Everything else';
  }
}

/** "18 laps · 2 costs". A category has neither when it holds only shares that others declined. */
export function describeCategoryEntries({ tripCount, expenseCount }: MonthCategory): string {
  const counts = [
    ...(tripCount > 0 ? [formatCount(tripCount, 'lap')] : []),
    ...(expenseCount > 0 ? [formatCount(expenseCount, 'cost')] : []),
  ];
  return counts.length > 0 ? counts.join(' · ') : 'Declined shares that passed to you';
}
