import { useEffect, useState, type PropsWithChildren } from 'react';
import { Text } from 'react-native';
import { TextPrimitivesContext, type TextPrimitives } from '@/components/ui/textPrimitives';
import { ScaledText } from './ScaledText';
import { ScaledTextInput } from './ScaledTextInput';

/**
 * A browser has no text size setting, so the `detail` of a `fontscalechange` event on the window
 * sets one. Until the first event, text is not measured and fitted, which would skew timings.
 */
export function FontScaleProvider({ children }: PropsWithChildren) {
  const [primitives, setPrimitives] = useState<TextPrimitives>({
    Text,
    TextInput: ScaledTextInput,
  });

  useEffect(() => {
    function handleChange(event: Event) {
      const fontScale = (event as CustomEvent<number>).detail;
      setPrimitives({ Text: ScaledText, TextInput: ScaledTextInput, fontScale });
    }
    window.addEventListener('fontscalechange', handleChange);
    return () => window.removeEventListener('fontscalechange', handleChange);
  }, []);

  return <TextPrimitivesContext value={primitives}>{children}</TextPrimitivesContext>;
}
