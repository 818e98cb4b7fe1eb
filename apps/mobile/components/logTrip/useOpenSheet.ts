import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { EndpointName } from './route/endpointText';

type SheetName = EndpointName | 'vehicle';

/** The sheet that is open over the steps. The parameter `search=origin` opens that of the start. */
export function useOpenSheet(needsOrigin: boolean) {
  const { search } = useLocalSearchParams<{ search?: string }>();
  const [chosenSheet, setChosenSheet] = useState<SheetName | null>(null);

  function setOpenSheet(name: SheetName | null) {
    if (search) router.setParams({ search: undefined });
    setChosenSheet(name);
  }

  const requestedSheet = search === 'origin' && needsOrigin ? search : null;
  return [chosenSheet ?? requestedSheet, setOpenSheet] as const;
}
