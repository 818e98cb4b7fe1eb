import { StyleSheet, View } from 'react-native';

import { useOverlayStore } from './overlayStore';

/**
 * Renders sheets and dialogs as ordinary views above the navigator. Native modals are avoided
 * because presenting one over another freezes iOS. Only the top overlay is accessible.
 */
export function OverlayHost() {
  const entries = useOverlayStore((state) => state.entries);
  const topEntry = entries.filter((entry) => !entry.isClosing).at(-1);

  return entries.map((entry) => (
    <View
      key={entry.id}
      aria-hidden={entry !== topEntry}
      style={[StyleSheet.absoluteFill, entry !== topEntry && styles.inactive]}
    >
      {entry.content}
    </View>
  ));
}

const styles = StyleSheet.create({ inactive: { pointerEvents: 'box-only' } });
