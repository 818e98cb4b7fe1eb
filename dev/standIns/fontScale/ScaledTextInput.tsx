import type { ComponentPropsWithRef } from 'react';
import { TextInput } from 'react-native';
import { useScaledFont } from './useScaledFont';

export function ScaledTextInput(props: ComponentPropsWithRef<typeof TextInput>) {
  return <TextInput {...props} style={[props.style, useScaledFont(props)]} />;
}
