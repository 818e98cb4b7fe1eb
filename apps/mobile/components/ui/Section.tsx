import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import type { Action } from './action';
import { BodyText } from './BodyText';
import { PixelText } from './PixelText';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface SectionProps {
  title: string;
  action?: Action & { accessibilityLabel?: string };
  /** Non-interactive text at the end of the header, such as a count. */
  detail?: string;
  children?: ReactNode;
}

/** A titled block. Without `children` it is a header for a virtualised list. */
export function Section({ title, action, detail, children }: SectionProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.section}>
      <View
        style={[styles.header, isLargeText ? styles.wrapped : action && styles.headerWithAction]}
      >
        <PixelText
          role="heading"
          size={10}
          tone="muted"
          style={isLargeText ? styles.wideTitle : styles.title}
        >
          {title}
        </PixelText>
        {detail ? (
          <BodyText size={13} bold tone="muted">
            {detail}
          </BodyText>
        ) : null}
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel ?? action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <BodyText size={13} bold tone="secondary">
              {action.label}
            </BodyText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The action's 44-point target extends into the surrounding gaps.
  headerWithAction: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  wideTitle: { flexGrow: 1, maxWidth: '100%' },
  title: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
