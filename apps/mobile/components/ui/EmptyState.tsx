import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PixelScene, type SceneName } from '@/components/arcade/PixelScene';
import type { Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';

import type { Action } from './action';
import { BodyText } from './BodyText';
import { Button } from './Button';
import { Card } from './Card';
import { PixelText } from './PixelText';
import { useIsLargeText } from './useIsLargeText';

interface EmptyStateProps {
  title: string;
  message: string;
  tone?: Tone;
  scene?: SceneName;
  /** Replaces `scene`. */
  picture?: ReactNode;
  action?: Action & { loading?: boolean };
  /** A small, non-glowing variant for use below other content. */
  compact?: boolean;
  /** Rendered between the message and the action. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  tone = 'highlight',
  scene = 'mountains',
  picture = <PixelScene name={scene} />,
  action,
  compact = false,
  children,
}: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {!isLargeText && (
        <Card flush glow={!compact}>
          {picture}
        </Card>
      )}
      <View style={styles.text}>
        <PixelText
          role="heading"
          size={compact ? 12 : 16}
          tone={tone}
          glow={!compact}
          align="center"
        >
          {title}
        </PixelText>
        <BodyText tone="muted" align="center">
          {message}
        </BodyText>
      </View>
      {children}
      {action && <Button {...action} variant={compact ? 'outline' : 'filled'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  text: { gap: spacing.md, paddingTop: spacing.sm },
});
