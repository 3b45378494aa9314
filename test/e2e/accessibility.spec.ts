import { AxeBuilder } from '@axe-core/playwright';
import { expect, GUIDE_COMPLETED, test } from './fixtures';
import { WINDOW_SIZES } from './windowSizes';

const SAMPLES = { scenario: 'sample-recordings' };

async function openRowMenu(app, ...testIds) {
  await app.tap('recordings-button');
  await app.tap(app.get('recording-menu').first());
  await app.tapAll(...testIds);
}

const STATES = {
  'the organ with a chord and a loaded recording': [
    SAMPLES,
    (app) => app.loadRecording(0).then(() => app.holdKeys(0, 4, 7)),
  ],
  'the audio banner': [{ ...GUIDE_COMPLETED, scenario: 'failing-audio' }],
  'a toast': [{ scenario: 'full-storage' }, (app) => app.recordKeys(0)],
  'the metronome sheet': [GUIDE_COMPLETED, (app) => app.tap('metronome-open')],
  'the guide': [{ settings: { guideStep: 8 } }],
  Settings: [{}, (app) => app.tap('settings-button')],
  'the empty list': [GUIDE_COMPLETED, (app) => app.tap('recordings-button')],
  'the list': [{ scenario: 'damaged-recordings' }, (app) => app.tap('recordings-button')],
  'the row menu': [SAMPLES, (app) => openRowMenu(app)],
  'the rename field': [SAMPLES, (app) => openRowMenu(app, 'rename-action')],
  'the delete dialog': [SAMPLES, (app) => openRowMenu(app, 'delete-action')],
};

/** A key's `aria-selected` is the native selected state, which ARIA does not allow on a button. */
function isKeySelectedState(violation, node) {
  const attributes = node.all.flatMap(({ data }) => data);
  return (
    violation.id === 'aria-allowed-attr' &&
    node.html.includes('data-testid="key-') &&
    attributes.every((text) => text.startsWith('aria-selected'))
  );
}

for (const [stateName, [options, prepare]] of Object.entries(STATES)) {
  test(`axe finds nothing serious in ${stateName}`, async ({ launchApp, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const app = await launchApp({ ...options, size: WINDOW_SIZES.phone });
    await prepare?.(app);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap((violation) =>
        violation.nodes
          .filter((node) => !isKeySelectedState(violation, node))
          .map(({ html }) => `${violation.id}: ${html.slice(0, 200)}`),
      );
    expect(findings).toEqual([]);
  });
}

test('a dialog keeps the focus inside', async ({ launchApp, page }) => {
  await openRowMenu(await launchApp(SAMPLES), 'delete-action');
  const focusedIds = new Set();
  for (let pressCount = 0; pressCount < 6; pressCount++) {
    await page.keyboard.press('Tab');
    focusedIds.add(await page.evaluate(() => document.activeElement.dataset.testid));
  }
  expect([...focusedIds].filter(Boolean).sort()).toEqual(['dialog-cancel', 'dialog-confirm']);
});

test('the focus order of the organ runs from the top bar through the panel to the keys', async ({
  launchApp,
  page,
}) => {
  await launchApp(GUIDE_COMPLETED);
  const expectedIds = [
    'record-button',
    'recordings-button',
    'guide-button',
    'octave-down',
    'octave-up',
    'metronome-toggle',
    'metronome-open',
    'key-0',
    'key-1',
  ];
  for (const testId of expectedIds) {
    await page.keyboard.press('Tab');
    await expect(page.getByTestId(testId)).toBeFocused();
  }
});
