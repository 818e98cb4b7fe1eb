import type { FuelType } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { Card } from '@/components/ui/Card';
import { PixelText } from '@/components/ui/PixelText';
import { spacing } from '@/lib/theme/tokens';
import { VEHICLE_COLORS } from '@/lib/vehicles/vehicleColor';

interface VehiclePreviewProps {
  /** Without it, the road shows a ghost vehicle. */
  fuelType?: FuelType;
  glow?: boolean;
}

export function VehiclePreview({ fuelType, glow = true }: VehiclePreviewProps) {
  return (
    <Card glow={glow} flush>
      <SunsetScene
        height={120}
        vehicle={
          <VehicleSprite size={72} ghost={!fuelType} color={fuelType && VEHICLE_COLORS[fuelType]} />
        }
      >
        {fuelType === 'electric' && (
          <View style={styles.label}>
            <PixelText size={10} tone="primary" glow>
              EV mode
            </PixelText>
          </View>
        )}
      </SunsetScene>
    </Card>
  );
}

const styles = StyleSheet.create({ label: { padding: spacing.md } });
