import { useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { usePlatform } from '@/lib/platform/PlatformProvider';

import { TRANSITION_DURATION_MS } from './Overlay';
import { PixelText, type PixelTextProps } from './PixelText';

/** The heading of a sheet or dialog. It takes the screen reader's focus once it has faded in. */
export function OverlayTitle(textProps: PixelTextProps) {
  const { setAccessibilityFocus } = usePlatform();
  const textRef = useRef<Text>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (textRef.current) setAccessibilityFocus(textRef.current);
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [setAccessibilityFocus]);

  return <PixelText {...textProps} ref={textRef} accessible role="heading" size={14} />;
}
