import { GUIDE_STEPS } from '../../src/domain/guide/guideSteps';
import { expect, test } from './fixtures';
import { WINDOW_SIZES } from './windowSizes';

/** The center of every visible cue, read in one pass, with each animation wound to `animationFraction`. */
function readCues(page, animationFraction = 0) {
  return page.evaluate((fraction) => {
    const findCenters = (selector) =>
      [...document.querySelectorAll(selector)].map((element) => {
        element
          .getAnimations()
          .forEach((animation) => (animation.currentTime = animation.effect.getTiming().duration * fraction));
        const { x, y, width, height } = element.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
      });
    return {
      isOpen: document.querySelector('[data-testid="guide-bubble"]') !== null,
      controls: findCenters('[data-testid="highlight-control"]'),
      taps: findCenters('[data-testid="paw-tap"]'),
      holds: findCenters('[data-testid="paw-hold"]'),
      slides: findCenters('[data-testid="paw-slide"]'),
    };
  }, animationFraction);
}

/** Does what the paws do, knowing nothing of the steps. Returns whether the guide is still open. */
async function followCues(app) {
  const { isOpen, controls, taps, holds, slides } = await readCues(app.page);
  const points = [controls, holds, slides, taps].find((centers) => centers.length > 0);
  if (points) {
    await app.placeFingers(points.entries());
    if (points === slides) await app.placeFingers((await readCues(app.page, 0.9)).slides.entries());
    await app.page.waitForTimeout(points === holds ? 1700 : 60);
    await app.liftFingers();
  }
  await app.page.waitForTimeout(150);
  return isOpen;
}

for (const sizeName of ['smallPhone', 'tablet']) {
  test(`a player who only follows the highlights finishes every step (${sizeName})`, async ({
    launchApp,
    page,
  }) => {
    test.slow();
    const app = await launchApp({ size: WINDOW_SIZES[sizeName] });
    const visitedSteps = new Set();
    do {
      visitedSteps.add(await page.evaluate(() => JSON.parse(localStorage.settings).guideStep));
    } while (await followCues(app));
    expect(visitedSteps.size).toBe(GUIDE_STEPS.length);
    await expect(app.get('guide-button')).toBeVisible();
  });
}

test('a fresh install never mounts the Organ screen before the guide', async ({ launchApp, page }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.hasShownOrgan ||= document.querySelector('[data-testid="guide-button"]') !== null;
    }).observe(document, { subtree: true, childList: true });
  });
  const app = await launchApp();
  await expect(app.get('guide-bubble')).toContainText("Hello, I'm Pip!");
  expect(await page.evaluate(() => window.hasShownOrgan)).toBe(false);
});

test('the keyboard has the same frame in the guide as on the Organ screen', async ({ launchApp }) => {
  const app = await launchApp({ size: WINDOW_SIZES.phone });
  const guideFrame = await app.get('keyboard').boundingBox();
  await app.tap('guide-skip');
  await expect(app.get('guide-button')).toBeVisible();
  expect(await app.get('keyboard').boundingBox()).toEqual(guideFrame);
});

test('Next works while keys are held', async ({ launchApp }) => {
  const app = await launchApp({ settings: { guideStep: 8 } });
  await app.holdKeys(0, 2);
  await app.tap('guide-next');
  await expect(app.get('guide-progress')).toHaveAttribute('aria-valuenow', '10');
  expect(await app.getHeldKeyIndices()).toEqual([0, 2]);
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the guide ${isAnimated ? 'animates' : 'is still'} when reduced motion is "${reducedMotion}"`, async ({
    launchApp,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    const app = await launchApp();
    await expect(app.get('paw-tap')).toBeVisible();
    expect(await page.evaluate(() => document.getAnimations().length > 0)).toBe(isAnimated);
  });
}
