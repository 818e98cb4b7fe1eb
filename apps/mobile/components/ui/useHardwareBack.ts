import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Handles Android's back button while `onBack` is defined. Android calls the handler that was
 * registered last, which depends on effect order, so callers must not be enabled simultaneously.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
