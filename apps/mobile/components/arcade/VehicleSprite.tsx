import { Sprite, type SpriteProps } from './Sprite';

interface VehicleSpriteProps extends Omit<SpriteProps, 'name'> {
  view?: 'rear' | 'side';
}

export function VehicleSprite({ view = 'rear', ...spriteProps }: VehicleSpriteProps) {
  return <Sprite {...spriteProps} name={view === 'rear' ? 'vehicleRear' : 'vehicleSide'} />;
}
