import type { ComponentPropsWithRef } from 'react';
import { TextInput } from 'react-native';
import { useScaledFont } from './fontScale';

export default function ScaledTextInput(props: ComponentPropsWithRef<typeof TextInput>) {
  return <TextInput {...props} style={[props.style, useScaledFont(props)]} />;
}
