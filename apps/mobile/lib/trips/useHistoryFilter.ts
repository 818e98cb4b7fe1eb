import { LIMITS, parseOptionalText } from '@pitsplit/shared';
import { useMemo, useState } from 'react';
import { useDebouncedValue } from '@/lib/forms/useDebouncedValue';
import type { TripFilter } from '@/lib/sync/projection/projectLists';

const SEARCH_DELAY_MS = 300;

export type RoleChoice = NonNullable<TripFilter['role']> | 'all';

/** History's controls, and the filter that they produce once typing pauses. */
export function useHistoryFilter() {
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<RoleChoice>('all');
  const [userId, setUserId] = useState<string>();

  const search = parseOptionalText(searchText, LIMITS.searchQueryLength);
  const q = useDebouncedValue((search.ok && search.value) || undefined, SEARCH_DELAY_MS);
  const filter = useMemo<TripFilter>(
    () => ({ q, userId, role: role === 'all' ? undefined : role }),
    [q, userId, role],
  );

  function clearFilter() {
    setSearchText('');
    setRole('all');
    setUserId(undefined);
  }

  return {
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    clearFilter,
    searchText,
    searchError: search.ok ? undefined : search.message,
    setSearchText,
    role,
    setRole,
    setUserId,
  };
}
