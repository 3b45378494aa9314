import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '../../App';
import { createKeyGeometry, getKeyTouchPoint } from '../../src/domain/keyboard/keyGeometry';
import { calculateLayout } from '../../src/theme/layout';
import { createFakeServices, createStorageWithSettings } from '../fakes/fakeServices';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

export function setWindowSize(width, height) {
  const size = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Renders the whole app on fakes. By default the player has finished the guide. */
export async function renderApp(services = createFakeServices(createStorageWithSettings()), children = null) {
  setWindowSize(1180, 820);
  render(<App services={services}>{children}</App>);
  await advanceTime(0);
  return services;
}

/** Closes the app and launches it again on the same storage. */
export async function restartApp({ storage }) {
  screen.unmount();
  await advanceTime(0);
  return renderApp(createFakeServices(storage));
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** `fireGestureHandler` has no touch events, so this emits what the native module does. */
export function emitTouches(type, touches) {
  const windowSize = Dimensions.get('window');
  const { width, height, rowCount } = calculateLayout(
    windowSize.width,
    windowSize.height,
    NO_INSETS,
  ).keyboard;
  const { keys } = createKeyGeometry(width, height, rowCount);
  const changedTouches = touches.map(({ id, keyIndex = 0, ...point }) => ({
    id,
    ...getKeyTouchPoint(keys[keyIndex]),
    ...point,
  }));
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag: getByGestureTestId('keyboard').handlerTag,
      state: State.BEGAN,
      eventType: TOUCH_EVENT_TYPES[type],
      changedTouches,
    });
    jest.advanceTimersByTime(0);
  });
}

/** Each finger's pointer id is its key index. */
export function holdKeys(...keyIndices) {
  emitTouches(
    'down',
    keyIndices.map((keyIndex) => ({ id: keyIndex, keyIndex })),
  );
}

export function liftFingers(...pointerIds) {
  emitTouches(
    'up',
    pointerIds.map((id) => ({ id })),
  );
}

export async function playKey(keyIndex, durationMs = 100) {
  holdKeys(keyIndex);
  await advanceTime(durationMs);
  liftFingers(keyIndex);
}

/** `target` is a test id or an element. */
export async function pressButton(target) {
  fireEvent(typeof target === 'string' ? screen.getByTestId(target) : target, 'accessibilityTap');
  await advanceTime(0);
}

export function adjustControl(testId, actionName) {
  fireEvent(screen.getByTestId(testId), 'accessibilityAction', { nativeEvent: { actionName } });
}

export function getHeldKeyIndices() {
  return screen
    .getAllByTestId(/^key-\d+$/)
    .flatMap((key, keyIndex) =>
      key.props.accessibilityState?.selected || key.props['aria-selected'] ? [keyIndex] : [],
    );
}
