import type { CDPSession, Locator, Page } from '@playwright/test';
import type { Point } from '../../src/domain/keyboard/keyGeometry';
import type { Settings } from '../../src/domain/settings/settings';
import { WINDOW_SIZES, type WindowSize } from './windowSizes';

export interface LaunchOptions {
  size?: WindowSize;
  scenario?: string;
  /** Stored before the first launch. Without it, the app starts as a fresh install. */
  settings?: Partial<Settings>;
}

/** Drives the preview with real multi-touch, through the DevTools protocol. A finger's id defaults to its key index. */
export class AppDriver {
  private readonly fingers = new Map<number, Point>();

  private lastTapPoint: Point = { x: Infinity, y: Infinity };

  private constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {}

  static async launch(
    page: Page,
    baseUrl: string,
    { size = WINDOW_SIZES.tablet, scenario, settings }: LaunchOptions,
  ) {
    const session = await page.context().newCDPSession(page);
    await page.setViewportSize({ width: size.width, height: size.height });
    await session.send('Emulation.setTouchEmulationEnabled', { enabled: true, maxTouchPoints: 16 });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: size.insets ?? {} });
    if (settings) {
      const storedSettings = JSON.stringify(JSON.stringify({ version: 1, ...settings }));
      await page.addInitScript(`localStorage.settings ??= ${storedSettings}`);
    }
    await page.goto(scenario ? `${baseUrl}/?scenario=${scenario}` : baseUrl);
    await page.getByRole('button').first().waitFor();
    return new AppDriver(page, session);
  }

  get(testId: string): Locator {
    return this.page.getByTestId(testId);
  }

  /** `position` is a fraction of the element's size. */
  async getPoint(target: string | Locator, position: Point = { x: 0.5, y: 0.5 }): Promise<Point> {
    const box = await (typeof target === 'string' ? this.get(target) : target).boundingBox();
    if (!box) throw new Error(`target ${target} is not visible`);
    return { x: box.x + box.width * position.x, y: box.y + box.height * position.y };
  }

  getKeyPoint(keyIndex: number): Promise<Point> {
    return this.getPoint(`key-${keyIndex}`, { x: 0.5, y: 0.8 });
  }

  /** Puts down, or moves, each finger in `points`. */
  async placeFingers(points: Iterable<readonly [fingerId: number, point: Point]>): Promise<void> {
    const previousCount = this.fingers.size;
    for (const [fingerId, point] of points) this.fingers.set(fingerId, point);
    await this.session.send('Input.dispatchTouchEvent', {
      type: this.fingers.size > previousCount ? 'touchStart' : 'touchMove',
      touchPoints: [...this.fingers].map(([id, point]) => ({ id, ...point })),
    });
  }

  async holdKeys(...keyIndices: number[]): Promise<void> {
    await this.placeFingers(
      await Promise.all(keyIndices.map(async (index) => [index, await this.getKeyPoint(index)] as const)),
    );
  }

  async slideFinger(fingerId: number, keyIndex: number): Promise<void> {
    await this.placeFingers([[fingerId, await this.getKeyPoint(keyIndex)]]);
  }

  /** Lifts the given fingers, or all of them. */
  async liftFingers(...fingerIds: number[]): Promise<void> {
    const lifted = [...this.fingers].filter(([id]) => fingerIds.length === 0 || fingerIds.includes(id));
    lifted.forEach(([id]) => this.fingers.delete(id));
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: lifted.map(([id, point]) => ({ id, ...point })),
    });
  }

  async cancelTouches(): Promise<void> {
    this.fingers.clear();
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  }

  async playKey(keyIndex: number, durationMs = 80): Promise<void> {
    await this.holdKeys(keyIndex);
    await this.page.waitForTimeout(durationMs);
    await this.liftFingers(keyIndex);
  }

  /** Taps with a finger of its own, so held keys stay held. */
  async tap(target: string | Locator): Promise<void> {
    const locator = typeof target === 'string' ? this.get(target) : target;
    await (await locator.elementHandle())?.waitForElementState('stable');
    const point = await this.getPoint(locator);
    // The app would take two quick taps at one point for a double tap.
    const isNearLastTap = Math.hypot(point.x - this.lastTapPoint.x, point.y - this.lastTapPoint.y) < 30;
    if (isNearLastTap) await this.page.waitForTimeout(450);
    await this.tapPoint(point);
  }

  async tapPoint(point: Point): Promise<void> {
    const fingerId = 99;
    await this.placeFingers([[fingerId, point]]);
    await this.liftFingers(fingerId);
    this.lastTapPoint = point;
  }

  async tapAll(...testIds: string[]): Promise<void> {
    for (const testId of testIds) await this.tap(testId);
  }

  /** Records the keys one after the other, as a new recording or as a layer of the loaded one. */
  async recordKeys(...keyIndices: number[]): Promise<void> {
    await this.tap('record-button');
    await this.get('record-timer').waitFor();
    for (const keyIndex of keyIndices) await this.playKey(keyIndex, 250);
    await this.tap('record-button');
    await this.get('record-timer').waitFor({ state: 'hidden' });
  }

  async loadRecording(rowIndex: number): Promise<void> {
    await this.tap('recordings-button');
    await this.tap(this.get('recording-load').nth(rowIndex));
    await this.get('play-button').waitFor();
  }

  getHeldKeyIndices(): Promise<number[]> {
    return this.page
      .locator('[data-testid^="key-"][aria-selected="true"]')
      .evaluateAll((keys) => keys.map((key) => Number(key.dataset.testid?.slice('key-'.length))));
  }
}
