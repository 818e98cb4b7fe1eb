import { StyleSheet, View } from 'react-native';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { SyncTag } from '@/components/sync/SyncTag';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import type { VehicleSnapshot } from '@/lib/api/generated';
import type { SyncState } from '@/lib/sync/projection/overlayWrites';
import { spacing } from '@/lib/theme/tokens';
import { describeVehicle } from '@/lib/vehicles/labels';
import { VEHICLE_COLORS } from '@/lib/vehicles/vehicleColor';

interface VehicleRowProps {
  vehicle: VehicleSnapshot & { syncState?: SyncState };
  /** The lines after the fuel type and the efficiency. */
  details: string[];
  onPress: () => void;
  /** When given, the row is a radio button. */
  isSelected?: boolean;
}

/** A vehicle in a card of its own. */
export function VehicleRow({ vehicle, details, onPress, isSelected }: VehicleRowProps) {
  const isLargeText = useIsLargeText();
  const spriteSize = useIsNarrowWindow() || isLargeText ? 64 : 96;
  const isRadio = isSelected !== undefined;

  return (
    <Card flush tone={isSelected ? 'primary' : undefined}>
      <ListRow
        role={isRadio ? 'radio' : 'button'}
        checked={isSelected}
        leading={
          <View style={styles.sprite}>
            <VehicleSprite view="side" size={spriteSize} color={VEHICLE_COLORS[vehicle.fuelType]} />
          </View>
        }
        title={vehicle.nickname}
        tag={vehicle.syncState && <SyncTag state={vehicle.syncState} />}
        subtitle={[describeVehicle(vehicle), ...details].join('\n')}
        trailing={isSelected && <Icon name="checkbox-marked" tone="primary" />}
        chevron={!isRadio}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ sprite: { paddingVertical: spacing.sm } });
