import { LIMITS } from '@pitsplit/shared';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { StopSheet } from './StopSheet';

export function AddStopButton({ form }: { form: TripForm }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFull = form.values.stops.length >= LIMITS.stops;
  return (
    <>
      <Button
        variant="text"
        icon={isFull ? undefined : 'plus'}
        label={isFull ? `${LIMITS.stops} stops at most` : 'Add stop'}
        disabled={isFull}
        onPress={() => setIsSheetOpen(true)}
      />
      <StopSheet form={form} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
