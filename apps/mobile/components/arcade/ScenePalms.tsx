import { StyleSheet, View } from 'react-native';

import type { SceneFrame } from './sceneGeometry';
import { Sprite } from './Sprite';

export function ScenePalms({ frame: { width, height, horizonY } }: { frame: SceneFrame }) {
  // The palm is 16 cells wide; a multiple of 16 keeps its trunk on the horizon.
  const size = 16 * Math.max(2, Math.round(Math.min(width * 0.28, horizonY * 0.48) / 16));
  const bottom = height - horizonY + 1;
  return (
    <>
      <View style={[styles.palm, { bottom, left: -size * 0.08 }]}>
        <Sprite name="palm" size={size} />
      </View>
      <View style={[styles.palm, styles.mirrored, { bottom, right: -size * 0.05 }]}>
        <Sprite name="palm" size={size - 16} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  palm: { position: 'absolute' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
