import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayStore } from './overlayStore';
import { useHardwareBack } from './useHardwareBack';

/**
 * Renders sheets and dialogs as ordinary views above the navigator. Native modals are avoided
 * because presenting one over another freezes iOS. Only the top overlay is accessible.
 */
export function OverlayHost() {
  const insets = useSafeAreaInsets();
  const entries = useOverlayStore((state) => state.entries);
  const topEntry = entries.filter((entry) => entry.status === 'open').at(-1);
  useHardwareBack(topEntry?.onClose);

  // `KeyboardAvoidingView` stays mounted, because it ignores a keyboard that opened before it.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <View style={styles.layer}>
        {entries.map((entry) => (
          <View
            key={entry.id}
            aria-hidden={entry !== topEntry}
            collapsable={false}
            style={[
              StyleSheet.absoluteFill,
              entry !== topEntry && styles.inactive,
              entry.status === 'suspended' && styles.suspended,
            ]}
          >
            {entry.content}
          </View>
        ))}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  inactive: { pointerEvents: 'box-only' },
  suspended: { display: 'none' },
});
