import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../src/theme/tokens';
import { advanceTime, pressButton, renderApp } from '../setup/renderApp';

async function renderSheet() {
  const services = await renderApp();
  await pressButton('metronome-open');
  return services;
}

function enterTempo(text) {
  fireEvent.changeText(screen.getByTestId('bpm-input'), text);
  fireEvent(screen.getByTestId('bpm-input'), 'submitEditing');
}

function emitStateChange(gestureTestId, oldState, state) {
  const { handlerTag } = getByGestureTestId(gestureTestId);
  act(() => void DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state }));
}

it('acceptance check 7: clamps 310 to 300 and 10 to 20', async () => {
  await renderSheet();
  enterTempo('310');
  expect(screen.getByTestId('bpm-input')).toHaveDisplayValue('300');
  enterTempo('10');
  expect(screen.getByTestId('bpm-input')).toHaveDisplayValue('20');
});

it('reverts text that is not a number, and says why', async () => {
  await renderSheet();
  enterTempo('fast');
  expect(screen.getByTestId('bpm-input')).toHaveDisplayValue('90');
  expect(screen.getByText('Use a number, 20–300')).toBeOnTheScreen();
});

it('keeps a typed tempo when the sheet closes', async () => {
  await renderSheet();
  fireEvent.changeText(screen.getByTestId('bpm-input'), '132');
  await pressButton('metronome-close');
  expect(screen.getByTestId('metronome-open')).toHaveTextContent(/132/);
});

it('steps by 1 on a tap', async () => {
  await renderSheet();
  await pressButton('bpm-down');
  expect(screen.getByTestId('bpm-input')).toHaveDisplayValue('89');
});

it('repeats in steps of 5 during a long press, and adds nothing on its release', async () => {
  await renderSheet();
  emitStateChange('bpm-up', State.UNDETERMINED, State.BEGAN);
  await advanceTime(700);
  emitStateChange('bpm-up', State.BEGAN, State.ACTIVE);
  emitStateChange('bpm-up', State.ACTIVE, State.END);
  await advanceTime(700);
  expect(screen.getByTestId('bpm-input')).toHaveDisplayValue('100');
});

it('keeps running after the sheet closes', async () => {
  await renderSheet();
  await pressButton('metronome-start');
  await pressButton('metronome-close');
  await advanceTime(800);
  expect(
    getAnimatedStyle(screen.getByTestId('beat-2', { includeHiddenElements: true })).backgroundColor,
  ).toBe(colors.accent);
});

it("closes only the sheet on Android's Back", async () => {
  const { device } = await renderSheet();
  act(() => expect(device.pressBack()).toBe(true));
  expect(screen.queryByTestId('bpm-input')).toBeNull();
});

it('hides the organ from screen readers while the sheet is open', async () => {
  await renderSheet();
  expect(screen.queryByRole('button', { name: 'Octave up' })).toBeNull();
});
