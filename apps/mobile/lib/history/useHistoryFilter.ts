import { LIMITS, parseOptionalText } from '@pitsplit/shared';
import { useMemo, useState } from 'react';
import { useDebouncedValue } from '@/lib/forms/useDebouncedValue';
import { isMonth } from '@/lib/months/calendarMonths';
import type { HistoryFilter } from '@/lib/sync/projection/projectLists';
import { getInstantBounds, getMonthDays, type DayRange } from './dayRange';

const SEARCH_DELAY_MS = 300;

export type RoleChoice = NonNullable<HistoryFilter['role']> | 'all';

interface FilterChoices {
  searchText: string;
  role: RoleChoice;
  userId?: string;
  groupId?: string;
  dayRange?: DayRange;
}

const DEFAULT_CHOICES: FilterChoices = { searchText: '', role: 'all' };

/** History's controls, and the filter that they produce once typing pauses. */
export function useHistoryFilter(initialMonth: string | undefined) {
  const [choices, replaceChoices] = useState<FilterChoices>(() => ({
    ...DEFAULT_CHOICES,
    dayRange: isMonth(initialMonth) ? getMonthDays(initialMonth) : undefined,
  }));
  const { searchText, role, userId, groupId, dayRange } = choices;

  const search = parseOptionalText(searchText, LIMITS.searchQueryLength);
  const q = useDebouncedValue((search.ok && search.value) || undefined, SEARCH_DELAY_MS);
  const filter = useMemo<HistoryFilter>(
    () => ({
      q,
      userId,
      groupId,
      role: role === 'all' ? undefined : role,
      ...(dayRange && getInstantBounds(dayRange)),
    }),
    [q, userId, groupId, role, dayRange],
  );

  return {
    choices,
    setChoices: (changes: Partial<FilterChoices>) =>
      replaceChoices((current) => ({ ...current, ...changes })),
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    clearFilter: () => replaceChoices(DEFAULT_CHOICES),
    searchError: search.ok ? undefined : search.message,
  };
}
