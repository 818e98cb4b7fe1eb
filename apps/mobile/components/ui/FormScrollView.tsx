import {
  createContext,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '@/lib/theme/tokens';

import { getRevealOffset } from './scrollOffset';
import { useLayoutSize } from './useLayoutSize';

const FIELD_MARGIN = spacing.sm;

/** Scrolls a field into view. Its identity changes with the height of the viewport. */
const RevealFieldContext = createContext<((field: View) => void) | null>(null);

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'style' | 'contentContainerStyle' | 'refreshControl'
> {
  ref?: Ref<ScrollView | null>;
}

/**
 * Keeps the focused field visible, with its label and error, when the keyboard shrinks the
 * viewport. The system scrolls to the caret at most.
 */
export function FormScrollView({
  ref,
  children,
  contentContainerStyle,
  ...scrollProps
}: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [viewportSize, handleLayout] = useLayoutSize();
  const viewportHeight = viewportSize?.height;
  const isMotionReduced = useReducedMotion();
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);

  const revealField = useCallback(
    (field: View) => {
      if (!contentRef.current || viewportHeight === undefined) return;
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = getRevealOffset(
          { top: top - FIELD_MARGIN, height: height + 2 * FIELD_MARGIN },
          { top: offsetRef.current, height: viewportHeight },
        );
        if (y !== offsetRef.current) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [isMotionReduced, viewportHeight],
  );

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={(event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

/** Returns the ref of a field that the enclosing `FormScrollView` shows while `isFocused`. */
export function useRevealOnFocus(isFocused: boolean, error: string | undefined) {
  const fieldRef = useRef<View>(null);
  const revealField = use(RevealFieldContext);

  // A change of `error` changes the field's height.
  useEffect(() => {
    if (isFocused && fieldRef.current) revealField?.(fieldRef.current);
  }, [error, isFocused, revealField]);

  return fieldRef;
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
