import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while `isEnabled`. The most recently enabled handler wins. */
export function useHardwareBack(isEnabled: boolean, onBack: (() => void) | undefined): void {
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
