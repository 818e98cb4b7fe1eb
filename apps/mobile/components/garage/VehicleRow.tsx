import { StyleSheet, View } from 'react-native';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { SyncTag } from '@/components/sync/SyncTag';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import type { Vehicle } from '@/lib/api/generated';
import { usePreferences } from '@/lib/queries/profile';
import type { SyncState } from '@/lib/sync/projection/overlayWrites';
import { spacing } from '@/lib/theme/tokens';
import { listPrices } from '@/lib/vehicles/fuelFields';
import { describePrice, describeVehicle } from '@/lib/vehicles/labels';
import { VEHICLE_COLORS } from '@/lib/vehicles/vehicleColor';

interface VehicleRowProps {
  vehicle: Vehicle & { syncState?: SyncState };
  onPress: () => void;
  /** When given, the row is a radio button. Otherwise it is a button that also shows the prices. */
  isSelected?: boolean;
}

/** A vehicle in a card of its own. */
export function VehicleRow({ vehicle, onPress, isSelected }: VehicleRowProps) {
  const { currency } = usePreferences();
  const isLargeText = useIsLargeText();
  const spriteSize = useIsNarrowWindow() || isLargeText ? 64 : 96;
  const isRadio = isSelected !== undefined;
  const prices = isRadio ? [] : listPrices(vehicle, currency);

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
        subtitle={[
          describeVehicle(vehicle),
          ...prices.map((price) => describePrice(price, currency)),
        ].join('\n')}
        trailing={isSelected && <Icon name="checkbox-marked" tone="primary" />}
        chevron={!isRadio}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ sprite: { paddingVertical: spacing.sm } });
