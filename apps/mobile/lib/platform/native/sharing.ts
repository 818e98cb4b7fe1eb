import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../adapters';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareViewAsPng(viewRef, { fileName, widthPx, heightPx }) {
    // view-shot takes the output size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      width: Math.ceil(widthPx / pixelsPerUnit),
      height: Math.ceil(heightPx / pixelsPerUnit),
    });
    const file = createCacheFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareTextFile({ fileName, mimeType, content }) {
    const file = createCacheFile(fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};

/** The file stays in the cache, because the receiving app may read it after the sheet has closed. */
function createCacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  return file;
}
