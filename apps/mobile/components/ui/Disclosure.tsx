import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { BodyText } from './BodyText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DisclosureProps {
  label?: string;
  /** Describes the content while it is collapsed. */
  summary?: string;
  defaultExpanded?: boolean;
  /** Expands the content when it becomes true, so that a validation error is visible. */
  hasError?: boolean;
  children: ReactNode;
}

export function Disclosure({
  label = 'More options',
  summary,
  defaultExpanded = false,
  hasError = false,
  children,
}: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(defaultExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={label}
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name="tune-variant" size={20} tone="muted" />
        <View style={styles.text}>
          <BodyText bold tone="muted">
            {label}
          </BodyText>
          {summary && !isExpanded ? (
            <BodyText size={13} tone="muted">
              {summary}
            </BodyText>
          ) : null}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  content: { gap: spacing.lg },
});
