import { chromium } from '@playwright/test';
import path from 'node:path';

import { findChromium } from '../../e2e/support/findChromium';
import { ASSET_DIRECTORY } from '../stack/paths';
import { createEmblemSvg, createIconSvg, IMAGE_SIZE } from './artwork';

// Android masks the adaptive icon and the splash image with a circle; the scales fit inside it.
const IMAGES = [
  { fileName: 'icon.png', svg: createIconSvg(), isTransparent: false },
  { fileName: 'adaptive-icon.png', svg: createEmblemSvg(0.6), isTransparent: true },
  { fileName: 'splash.png', svg: createEmblemSvg(0.9), isTransparent: true },
];

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const { fileName, svg, isTransparent } of IMAGES) {
      await page.setContent(`<body style="margin: 0; overflow: hidden">${svg}</body>`);
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, fileName),
        omitBackground: isTransparent,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderAssets();
