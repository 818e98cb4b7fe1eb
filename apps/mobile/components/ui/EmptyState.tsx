import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PixelScene, type SceneName } from '@/components/arcade/PixelScene';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import type { Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';

import type { Action } from './action';
import { BodyText } from './BodyText';
import { Button } from './Button';
import { Card } from './Card';
import { PixelText } from './PixelText';
import { useIsShortWindow } from './useIsShortWindow';

interface EmptyStateProps {
  title: string;
  message: string;
  tone?: Tone;
  /** Replaces the sunset. */
  scene?: SceneName;
  /** Replaces the ghost vehicle on the road. */
  vehicle?: ReactNode;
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
  scene,
  vehicle,
  action,
  compact = false,
  children,
}: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  const isSmall = compact || isShortWindow;
  return (
    <View style={styles.container}>
      <Card flush glow={!compact}>
        {scene ? (
          <PixelScene name={scene} />
        ) : (
          <SunsetScene
            height={isSmall ? 130 : 220}
            horizon={0.58}
            hasPalms={!isSmall}
            vehicle={vehicle ?? <VehicleSprite ghost size={isSmall ? 72 : 108} />}
          />
        )}
      </Card>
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
