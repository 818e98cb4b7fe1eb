import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { removeStop, swapWithNextStop } from '@/lib/tripForm/stopChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import type { Endpoint } from '@/lib/tripForm/values';
import { shortenLocationLabel } from '@/lib/trips/describeTrip';
import { RoutePointRow } from './RoutePointRow';
import { StopSheet } from './StopSheet';

interface StopRowProps {
  form: TripForm;
  stop: Endpoint;
  stopIndex: number;
}

export function StopRow({ form, stop, stopIndex }: StopRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stopCount = form.values.stops.length;
  const label = shortenLocationLabel(stop.label);
  const swapStops = (index: number) =>
    form.updateValues((values) => swapWithNextStop(values, index));

  return (
    <RoutePointRow
      kind="stop"
      title={`Stop ${stopIndex + 1}`}
      label={label}
      onPress={() => setIsSheetOpen(true)}
    >
      {stopCount > 1 && (
        <>
          <IconButton
            plain
            icon="arrow-up"
            label={`Move ${label} earlier`}
            disabled={stopIndex === 0}
            onPress={() => swapStops(stopIndex - 1)}
          />
          <IconButton
            plain
            icon="arrow-down"
            label={`Move ${label} later`}
            disabled={stopIndex === stopCount - 1}
            onPress={() => swapStops(stopIndex)}
          />
        </>
      )}
      <IconButton
        plain
        icon="close"
        tone="muted"
        label={`Remove ${label}`}
        onPress={() => form.updateValues((values) => removeStop(values, stopIndex))}
      />
      <StopSheet
        form={form}
        stopIndex={stopIndex}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </RoutePointRow>
  );
}
