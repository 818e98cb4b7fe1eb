import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { View } from 'react-native';
import { showToast } from '@/components/ui/toast';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { usePlatform } from '@/lib/platform/PlatformProvider';

const PIXELS_PER_POINT = 3;

/**
 * Shares the view that takes `captureProps` as a PNG, and reports a failure in a toast.
 * `defaultSize` applies until the view has been laid out.
 */
export function useImageSharing(fileName: string, defaultSize: { width: number; height: number }) {
  const { sharing } = usePlatform();
  const ref = useRef<View>(null);
  const [size, onLayout] = useLayoutSize();
  const { width, height } = size ?? defaultSize;
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      sharing.shareViewAsPng(ref, {
        fileName,
        widthPx: Math.round(width * PIXELS_PER_POINT),
        heightPx: Math.round(height * PIXELS_PER_POINT),
      }),
    onError: () => showToast({ kind: 'error', message: 'Couldn’t share the card. Try again.' }),
  });
  return { shareImage: () => mutate(), isSharing: isPending, captureProps: { ref, onLayout } };
}
