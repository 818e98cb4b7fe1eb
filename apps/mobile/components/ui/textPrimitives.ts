import { createContext, use, type ComponentPropsWithRef, type ComponentType } from 'react';
import { Text, TextInput, useWindowDimensions } from 'react-native';

export interface TextPrimitives {
  Text: ComponentType<ComponentPropsWithRef<typeof Text>>;
  TextInput: ComponentType<ComponentPropsWithRef<typeof TextInput>>;
  /** Overrides the system's text size. */
  fontScale?: number;
}

/** What the design system draws text with. An entry point can provide stand-ins. */
export const TextPrimitivesContext = createContext<TextPrimitives>({ Text, TextInput });

export function useTextPrimitives(): TextPrimitives {
  return use(TextPrimitivesContext);
}

/** The system's text size, before any cap. */
export function useSystemFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return useTextPrimitives().fontScale ?? fontScale;
}
