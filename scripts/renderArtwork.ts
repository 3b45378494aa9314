/** Renders the drawings in assets/source to the images in assets. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getLaunchOptions } from '../test/e2e/browser';

const IMAGE_NAMES = ['walnut.jpg', 'icon.png', 'adaptive-icon.png', 'monochrome-icon.png', 'splash.png'];

async function renderArtwork() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 1400, height: 1024 } });
  for (const imageName of IMAGE_NAMES) {
    const drawing = readFileSync(`assets/source/${path.parse(imageName).name}.svg`, 'utf8');
    await page.setContent(`<body style="margin: 0">${drawing}</body>`);
    await page
      .locator('svg')
      .screenshot({ path: `assets/${imageName}`, omitBackground: imageName.endsWith('.png') });
  }
  await browser.close();
}

void renderArtwork();
