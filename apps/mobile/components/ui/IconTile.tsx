import { View } from 'react-native';

import { createStyles } from '@/lib/theme/createStyles';
import type { Tone } from '@/lib/theme/themes';
import { RADIUS } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';

/** The side of a picture in the `leading` slot of a `ListRow`, in points. */
export const TILE_SIZE = 44;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

/** An icon on a square, which lines up with route thumbnails in a list. */
export function IconTile({ icon, tone = 'highlight' }: IconTileProps) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={24} tone={tone} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
}));
