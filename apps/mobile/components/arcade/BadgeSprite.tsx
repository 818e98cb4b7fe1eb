import type { BadgeKey } from '@pitsplit/shared';

import { Sprite } from './Sprite';
import type { SpriteName } from './spriteShapes';

const SPRITE_NAMES: Record<BadgeKey, SpriteName> = {
  driving_hero: 'drivingHero',
  road_warrior: 'roadWarrior',
  iron_butt: 'ironButt',
  electron_jockey: 'electronJockey',
  ghost_rider: 'ghostRider',
  true_north: 'trueNorth',
  free_rider: 'freeRider',
  full_cabin: 'fullCabin',
  co_pilot: 'coPilot',
  regular: 'regular',
};

interface BadgeSpriteProps {
  badgeKey: BadgeKey;
  size?: number;
  locked?: boolean;
}

export function BadgeSprite({ badgeKey, size = 36, locked = false }: BadgeSpriteProps) {
  return <Sprite name={SPRITE_NAMES[badgeKey]} size={size} ghost={locked} />;
}
