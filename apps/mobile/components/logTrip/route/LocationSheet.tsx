import { Sheet } from '@/components/ui/Sheet';
import { setRoutePoints } from '@/lib/tripForm/routeChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import type { Endpoint } from '@/lib/tripForm/values';
import { ENDPOINT_TEXT, type EndpointName } from './endpointText';
import { LocationSearch } from './LocationSearch';

interface LocationSheetProps {
  form: TripForm;
  name: EndpointName;
  visible: boolean;
  onClose: () => void;
  /** Opens the destination's sheet in place of this one. */
  onSearchDestination: () => void;
}

export function LocationSheet({
  form,
  name,
  visible,
  onClose,
  onSearchDestination,
}: LocationSheetProps) {
  const { origin, destination } = form.values;

  function selectEndpoint(endpoint: Endpoint) {
    form.updateValues((values) => setRoutePoints(values, { [name]: endpoint }));
    const needsDestination = name === 'origin' && endpoint.coordinates && !destination.label;
    if (needsDestination) onSearchDestination();
    else onClose();
  }

  return (
    <Sheet visible={visible} title={ENDPOINT_TEXT[name].title} onClose={onClose}>
      <LocationSearch
        current={form.values[name]}
        near={origin.coordinates ?? destination.coordinates}
        onSelect={selectEndpoint}
      />
    </Sheet>
  );
}
