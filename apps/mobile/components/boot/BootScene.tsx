import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { Wordmark } from '@/components/arcade/Wordmark';
import { PixelText } from '@/components/ui/PixelText';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { spacing } from '@/lib/theme/tokens';

interface BootSceneProps {
  isSunRising: boolean;
  /** False leaves the road clear and still, for a message that covers it. */
  isDriving: boolean;
  /** Rendered at the bottom. */
  children: ReactNode;
}

export function BootScene({ isSunRising, isDriving, children }: BootSceneProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const vehicleSize = useIsShortWindow() ? 108 : 180;

  return (
    <SunsetScene hasPalms isRolling={isDriving} isSunRising={isSunRising}>
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
        <View style={[styles.title, { paddingTop: height * 0.18 }]}>
          <Wordmark size={40} align="center" />
          <PixelText size={10} align="center" allowFontScaling={false}>
            {`Share the ride.${isNarrow ? '\n' : ' '}Split the fuel.`}
          </PixelText>
        </View>
        <View style={styles.bottom}>
          {isDriving && <VehicleSprite size={vehicleSize} />}
          {children}
        </View>
      </View>
    </SunsetScene>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  title: { gap: spacing.lg, flexShrink: 1 },
  bottom: { alignItems: 'center', gap: spacing.xl },
});
