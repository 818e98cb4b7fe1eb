import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import type { Rankings } from '@/lib/leaderboard/useRankings';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { MIN_SHARE_CARD_SIZE, ShareCard } from './ShareCard';

const PIXELS_PER_POINT = 3;

/** The button, and the off-screen card that it captures. A view must be laid out to be captured. */
export function ShareCardButton({ rankings }: { rankings: Rankings }) {
  const { sharing } = usePlatform();
  const cardRef = useRef<View>(null);
  const [cardSize, handleCardLayout] = useLayoutSize();
  const { width, height } = cardSize ?? MIN_SHARE_CARD_SIZE;
  const { mutate: shareCard, isPending } = useMutation({
    mutationFn: () =>
      sharing.shareViewAsPng(cardRef, {
        fileName: `pitsplit-${rankings.metric}.png`,
        widthPx: Math.round(width * PIXELS_PER_POINT),
        heightPx: Math.round(height * PIXELS_PER_POINT),
      }),
    onError: () => showToast({ kind: 'error', message: 'Couldn’t share the card. Try again.' }),
  });

  return (
    <>
      <Button
        label="Share card"
        icon="share-variant"
        loading={isPending}
        onPress={() => shareCard()}
      />
      <View aria-hidden style={styles.offScreen} testID="share-card">
        <ShareCard ref={cardRef} rankings={rankings} onLayout={handleCardLayout} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, left: -10_000, pointerEvents: 'none' },
});
