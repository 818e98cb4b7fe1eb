import type { ReactNode } from 'react';

import { useHasRoomForScene } from '@/components/ui/useHasRoomForScene';

import { SunsetScene } from './SunsetScene';

/** The sunset as the picture of an `EmptyState`, with `children` on its road. */
export function SunsetBanner({ children }: { children: ReactNode }) {
  const isTall = useHasRoomForScene();
  return (
    <SunsetScene height={isTall ? 220 : 130} horizon={0.58} hasPalms={isTall} vehicle={children} />
  );
}
