/** Usage: npm run screenshots -- <outputDirectory> [scene name pattern] */
import { chromium, type Browser } from '@playwright/test';
import path from 'node:path';
import { AppDriver } from '../../test/e2e/AppDriver';
import { getLaunchOptions } from '../../test/e2e/browser';
import { startPreviewServer } from '../../test/e2e/previewServer';
import { WINDOW_SIZES, type WindowSize } from '../../test/e2e/windowSizes';
import { GUIDE_SCENES } from './guideScenes';
import { ORGAN_SCENES } from './organScenes';
import { RECORDING_SCENES } from './recordingScenes';
import type { Scene } from './Scene';

const SCENES = [...ORGAN_SCENES, ...GUIDE_SCENES, ...RECORDING_SCENES];
const SETTLE_DURATION_MS = 350;

async function captureScene(
  browser: Browser,
  url: string,
  scene: Scene,
  size: WindowSize,
  outputDirectory: string,
) {
  const page = await browser.newPage({ hasTouch: true, deviceScaleFactor: 1.5 });
  const app = await AppDriver.launch(page, url, { ...scene, size });
  await scene.prepare?.(app);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({
    path: path.join(outputDirectory, `${scene.name}-${size.width}x${size.height}.png`),
  });
  await page.close();
}

async function captureScenes(outputDirectory: string, namePattern: RegExp) {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const scene of SCENES.filter(({ name }) => namePattern.test(name))) {
      await Promise.all(
        Object.values(WINDOW_SIZES).map((size) =>
          captureScene(browser, server.url, scene, size, outputDirectory),
        ),
      );
      console.log(scene.name);
    }
  } finally {
    await browser.close();
    server.close();
  }
}

const [outputDirectory, namePattern = ''] = process.argv.slice(2);
if (!outputDirectory)
  throw new Error('outputDirectory is required: npm run screenshots -- <outputDirectory>');
void captureScenes(outputDirectory, new RegExp(namePattern));
