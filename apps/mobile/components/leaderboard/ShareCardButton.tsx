import { StyleSheet, View } from 'react-native';
import { useImageSharing } from '@/components/sharing/useImageSharing';
import { Button } from '@/components/ui/Button';
import type { Rankings } from '@/lib/leaderboard/useRankings';
import { MIN_SHARE_CARD_SIZE, ShareCard } from './ShareCard';

/** The button, and the off-screen card that it captures. A view must be laid out to be captured. */
export function ShareCardButton({ rankings }: { rankings: Rankings }) {
  const { shareImage, isSharing, captureProps } = useImageSharing(
    `pitsplit-${rankings.metric}.png`,
    MIN_SHARE_CARD_SIZE,
  );

  return (
    <>
      <Button label="Share card" icon="share-variant" loading={isSharing} onPress={shareImage} />
      <View aria-hidden style={styles.offScreen} testID="share-card">
        <ShareCard {...captureProps} rankings={rankings} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, left: -10_000, pointerEvents: 'none' },
});
