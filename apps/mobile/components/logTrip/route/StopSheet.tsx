import { Sheet } from '@/components/ui/Sheet';
import { addStop, removeStop, replaceStop } from '@/lib/tripForm/stopChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { EMPTY_ENDPOINT, type Endpoint } from '@/lib/tripForm/values';
import { LocationSearch } from './LocationSearch';

interface StopSheetProps {
  form: TripForm;
  /** The stop to replace. Without it, the sheet adds one. */
  stopIndex?: number;
  visible: boolean;
  onClose: () => void;
}

export function StopSheet({ form, stopIndex, visible, onClose }: StopSheetProps) {
  const { origin, stops, destination } = form.values;
  const isNew = stopIndex === undefined;

  function selectStop(stop: Endpoint) {
    form.updateValues((values) => {
      if (isNew) return addStop(values, stop);
      return stop.label ? replaceStop(values, stopIndex, stop) : removeStop(values, stopIndex);
    });
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={isNew ? 'Add a stop' : `Stop ${stopIndex + 1}`}
      onClose={onClose}
    >
      <LocationSearch
        current={(isNew ? undefined : stops[stopIndex]) ?? EMPTY_ENDPOINT}
        near={origin.coordinates ?? destination.coordinates}
        onSelect={selectStop}
      />
    </Sheet>
  );
}
