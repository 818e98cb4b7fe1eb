import { formatDistance } from '@pitsplit/shared';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RouteThumbnail } from '@/components/ui/RouteThumbnail';
import { Sheet } from '@/components/ui/Sheet';
import type { CatchUpSource } from '@/lib/catchUp/sources';
import type { TripFormContext } from '@/lib/tripForm/context';

interface SourcePickerProps {
  sources: CatchUpSource[];
  value: CatchUpSource;
  context: TripFormContext;
  onSelect: (source: CatchUpSource) => void;
}

function describeSource({ totalKm, oneWayKm, groupId }: CatchUpSource, context: TripFormContext) {
  const distance = formatDistance(totalKm, context.distanceUnit);
  const length = `${distance} ${totalKm > oneWayKm ? 'return' : 'one way'}`;
  return groupId === null ? length : `${length} · each driver’s own car`;
}

export function SourcePicker({ sources, value, context, onSelect }: SourcePickerProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasChoice = sources.length > 1;

  function getRowProps(source: CatchUpSource) {
    const subtitle = describeSource(source, context);
    return { title: source.title, subtitle, leading: <RouteThumbnail trip={source} /> };
  }

  function selectSource(source: CatchUpSource) {
    setIsSheetVisible(false);
    onSelect(source);
  }

  return (
    <>
      <Card flush>
        <ListRow
          {...getRowProps(value)}
          accessibilityLabel={hasChoice ? `Route: ${value.title}` : undefined}
          trailing={hasChoice && <Icon name="chevron-down" size={20} tone="muted" />}
          onPress={hasChoice ? () => setIsSheetVisible(true) : undefined}
        />
      </Card>
      <Sheet visible={isSheetVisible} title="Route" onClose={() => setIsSheetVisible(false)}>
        <ListGroup>
          {sources.map((source) => (
            <ListRow
              key={source.key}
              {...getRowProps(source)}
              role="radio"
              checked={source.key === value.key}
              trailing={source.key === value.key && <Icon name="check-bold" tone="primary" />}
              onPress={() => selectSource(source)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
