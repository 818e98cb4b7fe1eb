import { useIsFocused } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { OverlayPanel, type OverlayPlacement } from './OverlayPanel';
import { markOverlayClosing, removeOverlay, setOverlay } from './overlayStore';

export const TRANSITION_DURATION_MS = 180;

/** Suspends a dialog together with the sheet that contains it. */
const ParentSuspendedContext = createContext(false);

export interface OverlayProps {
  visible: boolean;
  /** The name of the dialog for screen readers. */
  label: string;
  placement: OverlayPlacement;
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called after the exit transition. */
  onDismissed?: () => void;
  children: ReactNode;
}

/**
 * Renders `children` in the `OverlayHost`, so they see only the contexts above `ThemeRoot`. They
 * receive new props one commit late, which `TextField` allows for.
 */
export function Overlay({
  visible,
  label,
  placement,
  onClose,
  onDismissed,
  children,
}: OverlayProps) {
  const id = useId();
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  const progress = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  // A link can open another screen while this overlay is visible.
  const isSuspended = !useIsFocused() || use(ParentSuspendedContext);

  // The content is not updated while closing, so the exit transition shows its last state.
  useLayoutEffect(() => {
    if (!visible) return;
    const content = (
      <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
        <OverlayPanel label={label} placement={placement} progress={progress} onClose={onClose}>
          <ParentSuspendedContext value={isSuspended}>{children}</ParentSuspendedContext>
        </OverlayPanel>
      </Animated.View>
    );
    setOverlay({ id, content, onClose, status: isSuspended ? 'suspended' : 'open' });
  });

  // Runs before the content mounts, so an auto-focused input keeps its keyboard.
  useLayoutEffect(() => {
    if (isMounted) Keyboard.dismiss();
  }, [isMounted, isSuspended]);

  const completeDismissal = useEffectEvent(() => {
    removeOverlay(id);
    setIsMounted(false);
    onDismissed?.();
  });

  useEffect(() => {
    if (!isMounted) return;
    progress.set(withTiming(visible ? 1 : 0, { duration: TRANSITION_DURATION_MS }));
    if (visible) return;
    markOverlayClosing(id);
    const timer = setTimeout(() => completeDismissal(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isMounted, progress, visible]);

  useLayoutEffect(() => () => removeOverlay(id), [id]);

  return null;
}
