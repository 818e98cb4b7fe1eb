import { StatusBar } from 'expo-status-bar';
import { Pressable, StyleSheet, View } from 'react-native';
import { Blink } from '@/components/arcade/Blink';
import { ScanLines } from '@/components/arcade/ScanLines';
import { BodyText } from '@/components/ui/BodyText';
import { PixelText } from '@/components/ui/PixelText';
import { useSession } from '@/lib/session/SessionProvider';
import { spacing } from '@/lib/theme/tokens';
import { BootFailure } from './BootFailure';
import { BootScene } from './BootScene';
import { CrtPowerOn } from './CrtPowerOn';

interface BootScreenProps {
  /** False once the intro has ended and only the session is awaited. */
  isIntroPlaying: boolean;
  onSkip: () => void;
}

/** Covers the app during the intro, and for as long as no account is ready. */
export function BootScreen({ isIntroPlaying, onSkip }: BootScreenProps) {
  const { failure, startSession } = useSession();
  const shownFailure = isIntroPlaying ? null : failure;

  return (
    <View style={StyleSheet.absoluteFill} testID="boot">
      <StatusBar style="light" />
      <BootScene isSunRising={isIntroPlaying} isDriving={!shownFailure}>
        {shownFailure ? (
          <BootFailure failure={shownFailure} onRetry={startSession} />
        ) : (
          <View style={styles.prompt}>
            <Blink>
              <PixelText size={16} tone="highlight" glow>
                INSERT COIN
              </PixelText>
            </Blink>
            <BodyText size={13} tone="muted">
              {isIntroPlaying ? 'Tap to skip' : 'Connecting…'}
            </BodyText>
          </View>
        )}
      </BootScene>
      {isIntroPlaying && (
        <>
          <CrtPowerOn />
          <Pressable
            role="button"
            aria-label="Skip intro"
            onPress={onSkip}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      <ScanLines />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
});
