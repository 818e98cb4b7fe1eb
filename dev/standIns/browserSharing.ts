import { toBlob } from 'html-to-image';
import type { Sharing } from '@/lib/platform/adapters';

function downloadFile(fileName: string, content: Blob) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Replaces the share sheet with a download of whatever the app shares. */
export const browserSharing: Sharing = {
  async shareText(text) {
    downloadFile('shared-text.txt', new Blob([text], { type: 'text/plain' }));
  },

  async shareViewAsPng(viewRef, { fileName, widthPx, heightPx }) {
    const element = viewRef.current;
    if (!(element instanceof HTMLElement)) throw new Error('viewRef does not hold a mounted view');
    const png = await toBlob(element, {
      canvasWidth: widthPx,
      canvasHeight: heightPx,
      pixelRatio: 1,
      // Metro's font URLs differ only in their query, which the default cache key drops.
      includeQueryParams: true,
    });
    if (png === null) throw new Error(`Rendering ${fileName} produced no image`);
    downloadFile(fileName, png);
  },

  async shareTextFile({ fileName, mimeType, content }) {
    downloadFile(fileName, new Blob([content], { type: mimeType }));
  },
};
