import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createFakeServices, createStorageWithSettings } from '../fakes/fakeServices';
import { advanceTime, holdKeys, pressButton, renderApp, restartApp } from '../setup/renderApp';

const renderGuideAt = (guideStep) =>
  renderApp(createFakeServices(createStorageWithSettings({ guideCompleted: false, guideStep })));
const expectStep = (stepNumber) =>
  expect(screen.getByTestId('guide-progress')).toHaveAccessibilityValue({ now: stepNumber });

it("acceptance check 1: opens a fresh install on Pip's first step", async () => {
  await renderApp(createFakeServices());
  expect(screen.getByTestId('guide-bubble')).toHaveTextContent(/Hello, I'm Pip!/);
  expect(screen.queryByTestId('guide-button', { includeHiddenElements: true })).toBeNull();
});

it('resumes at the same step after a restart', async () => {
  const services = await renderGuideAt(2);
  await pressButton('guide-next');
  await restartApp(services);
  expectStep(4);
});

it('opens on the organ after Skip and a restart', async () => {
  const services = await renderGuideAt(2);
  await pressButton('guide-skip');
  await restartApp(services);
  expect(screen.getByTestId('guide-button')).toBeOnTheScreen();
});

it('keeps the screen awake when the mouse button opens the guide', async () => {
  const { device } = await renderApp();
  await pressButton('guide-button');
  expectStep(1);
  expect(device.isKeptAwake).toBe(true);
});

it("closes the guide on Android's Back", async () => {
  const { device } = await renderGuideAt(2);
  act(() => void device.pressBack());
  expect(screen.getByTestId('guide-button')).toBeOnTheScreen();
});

it("announces Pip's words to screen readers", async () => {
  await renderGuideAt(1);
  await pressButton('guide-next');
  const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(screen.getByTestId('guide-bubble')).toHaveProp('aria-live', 'polite');
  expect(announcements.includes('Slide one finger along the keys. Wheee!')).toBe(Platform.OS === 'ios');
});

it.each([
  [[0], 'listen'],
  [[0, 4, 7], 'cheer'],
])('shows the mouse button for keys %j in the %s pose', async (keyIndices, expectedPose) => {
  await renderApp();
  holdKeys(...keyIndices);
  await advanceTime(20);
  expect(getAnimatedStyle(screen.getByTestId(`light-portrait-${expectedPose}`)).opacity).toBe(1);
});

describe('Settings', () => {
  async function renderSettings() {
    const services = await renderGuideAt(8);
    await pressButton('settings-button');
    return services;
  }

  it('previews solfege at once', async () => {
    await renderSettings();
    await pressButton('naming-solfege');
    expect(screen.getByTestId('preview-label')).toHaveTextContent('Do–Sol: perfect fifth');
  });

  it("applies solfege to Pip's lines and the octave label, at the same step", async () => {
    await renderSettings();
    await pressButton('naming-solfege');
    await pressButton('back-button');
    expect(screen.getByTestId('guide-bubble')).toHaveTextContent(/Hold Do, Mi and Sol together/);
    expect(screen.getByTestId('octave-label')).toHaveTextContent('Do3–Si4');
  });

  it('keeps the interval line hidden after a restart', async () => {
    const services = await renderSettings();
    await pressButton('intervals-switch');
    await restartApp(services);
    holdKeys(9, 12);
    expect(screen.getByTestId('chord-label')).toHaveTextContent('A–C');
  });

  it('returns to the first step on Reset', async () => {
    await renderSettings();
    await pressButton('guide-reset');
    expectStep(1);
  });
});

it('plays the demonstration when Pip is tapped', async () => {
  const { audioEngine } = await renderGuideAt(0);
  await pressButton('guide-mouse');
  await advanceTime(100);
  expect(audioEngine.getSoundingNotes()).toEqual([60]);
});
