import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Returns the ref of a scroll view whose last field must stay visible above the keyboard. */
export function useScrollToEndOnKeyboard() {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollRef.current?.scrollToEnd();
    });
    return () => subscription.remove();
  }, []);
  return scrollRef;
}
