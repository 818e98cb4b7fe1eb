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
import { useIsShortWindow } from './useIsShortWindow';

const TALL_SCENE_HEIGHT = 168;

interface EmptyStateProps {
  title: string;
  message: string;
  tone?: Tone;
  scene?: SceneName;
  /** Passed to `PixelScene`. */
  spriteColors?: readonly (string | null)[];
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
  spriteColors,
  picture,
  action,
  compact = false,
  children,
}: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const sceneHeight = compact || isShortWindow ? undefined : TALL_SCENE_HEIGHT;
  return (
    <View style={styles.container}>
      {!isLargeText && (
        <Card flush glow={!compact}>
          {picture ?? <PixelScene name={scene} spriteColors={spriteColors} height={sceneHeight} />}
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
