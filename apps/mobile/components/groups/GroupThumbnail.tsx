import { StyleSheet } from 'react-native';
import { PixelScene } from '@/components/arcade/PixelScene';
import { TILE_SIZE } from '@/components/ui/IconTile';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import type { FuelSource } from '@/lib/api/generated';
import { GROUP_KINDS } from '@/lib/groups/groupKinds';
import { RADIUS } from '@/lib/theme/tokens';

export function GroupThumbnail({ fuelSource }: { fuelSource: FuelSource }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <PixelScene
      name={GROUP_KINDS[fuelSource].scene}
      height={TILE_SIZE}
      style={[styles.thumbnail, isNarrow && styles.square]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, alignSelf: 'center', borderRadius: RADIUS },
  square: { width: TILE_SIZE },
});
