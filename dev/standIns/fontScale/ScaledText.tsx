import { useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { Text, useWindowDimensions } from 'react-native';
import { useScaledFont } from './useScaledFont';

type ScaledTextProps = ComponentPropsWithRef<typeof Text>;

const FONT_SIZE_STEP = 0.5;

function shrinkToFit(element: HTMLElement, maxFontSize: number) {
  const textRange = document.createRange();
  textRange.selectNodeContents(element);
  for (let fontSize = maxFontSize; fontSize > 0; fontSize -= FONT_SIZE_STEP) {
    element.style.fontSize = `${fontSize}px`;
    if (textRange.getBoundingClientRect().width <= element.getBoundingClientRect().width) return;
  }
}

/** Implements `adjustsFontSizeToFit` for a single line. */
function FittedText(props: ScaledTextProps) {
  const font = useScaledFont(props);
  const textRef = useRef<Text & HTMLElement>(null);
  const fitText = () => {
    if (textRef.current) shrinkToFit(textRef.current, font.fontSize);
  };
  // A wider window may leave the element's size unchanged, which fires no `onLayout`.
  useWindowDimensions();
  useLayoutEffect(fitText);
  return <Text {...props} ref={textRef} onLayout={fitText} style={[props.style, font]} />;
}

export function ScaledText(props: ScaledTextProps) {
  const font = useScaledFont(props);
  if (props.adjustsFontSizeToFit) return <FittedText {...props} />;
  return <Text {...props} style={[props.style, font]} />;
}
