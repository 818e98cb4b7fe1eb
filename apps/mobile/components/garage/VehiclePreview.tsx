import type { FuelType } from '@pitsplit/shared';
import { PixelScene } from '@/components/arcade/PixelScene';
import { SceneLabel } from '@/components/arcade/SceneLabel';
import { Card } from '@/components/ui/Card';
import { PixelText } from '@/components/ui/PixelText';
import { useHasRoomForScene } from '@/components/ui/useHasRoomForScene';
import { VEHICLE_COLORS } from '@/lib/vehicles/vehicleColor';

/** The garage with a vehicle of `fuelType` in its middle bay, which is vacant without one. */
export function VehiclePreview({ fuelType }: { fuelType?: FuelType }) {
  if (!useHasRoomForScene()) return null;
  return (
    <Card glow flush>
      <PixelScene name="garage" spriteColors={[null, fuelType ? VEHICLE_COLORS[fuelType] : null]} />
      {fuelType === 'electric' && (
        <SceneLabel>
          <PixelText size={10} tone="primary" glow>
            EV mode
          </PixelText>
        </SceneLabel>
      )}
    </Card>
  );
}
