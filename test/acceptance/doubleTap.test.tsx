import { act, screen } from '@testing-library/react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakeServices, createStorageWithSettings } from '../fakes/fakeServices';
import { advanceTime, playKey, pressButton, renderApp } from '../setup/renderApp';

/** Every tap lands on the same point of the window. */
async function tapWithFinger(testId, pauseAfterMs = 150) {
  const touch = { pointerType: PointerType.TOUCH, absoluteX: 90, absoluteY: 30 };
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...touch, state }));
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(pauseAfterMs);
}

async function openRowMenu() {
  await renderApp();
  await pressButton('record-button');
  await playKey(0);
  for (const testId of ['record-button', 'recordings-button', 'recording-menu']) await pressButton(testId);
}

it('does not confirm a dialog that the first tap opened', async () => {
  await openRowMenu();
  await tapWithFinger('delete-action');
  await tapWithFinger('dialog-confirm');
  expect(screen.getByTestId('dialog-confirm')).toBeOnTheScreen();
});

it('confirms a dialog with a later tap at the same point', async () => {
  await openRowMenu();
  await tapWithFinger('delete-action', 500);
  await tapWithFinger('dialog-confirm');
  expect(screen.getByText('No recordings yet.')).toBeOnTheScreen();
});

it('does not skip the guide that the first tap opened', async () => {
  await renderApp();
  await tapWithFinger('guide-button');
  await tapWithFinger('guide-skip');
  expect(screen.getByTestId('guide-bubble')).toBeOnTheScreen();
});

it('does not start another take after stopping one', async () => {
  await renderApp();
  await tapWithFinger('record-button');
  await playKey(0);
  await tapWithFinger('record-button');
  await tapWithFinger('record-button');
  expect(screen.queryByTestId('record-timer')).toBeNull();
});

it('leaves the metronome running in the guide', async () => {
  await renderApp(createFakeServices(createStorageWithSettings({ guideCompleted: false, guideStep: 11 })));
  await tapWithFinger('metronome-toggle');
  await tapWithFinger('metronome-toggle');
  expect(screen.getByTestId('metronome-toggle')).toBeChecked();
});

it('counts both taps on a stepper', async () => {
  await renderApp();
  await tapWithFinger('octave-up');
  await tapWithFinger('octave-up');
  expect(screen.getByTestId('octave-label')).toHaveTextContent('C5–B6');
});
