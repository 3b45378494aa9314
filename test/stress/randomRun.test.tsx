import { act, fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { useEffect } from 'react';
import { useStores } from '../../src/hooks/useStores';
import { createFakeServices } from '../fakes/fakeServices';
import { readAllRecordings, relaunchStores } from '../setup/launchStores';
import { advanceTime, emitTouches, pressButton, renderApp } from '../setup/renderApp';

const ACTION_COUNT = 10_000;
const TYPED_TEXTS = ['', '   ', '120', '96,5', '9999', 'Hymn 🎹', 'x'.repeat(60)];

/** The host elements with `propName` that a player can reach: not on a covered screen or behind a dialog. */
function findReachableElements(propName, node = screen.root) {
  if (typeof node === 'string' || node.props['aria-hidden'] || /^key-/.test(node.props.testID)) return [];
  if (typeof node.type === 'string' && node.props[propName]) return [node];
  return node.children.flatMap((child) => findReachableElements(propName, child));
}

function pickElement(propName, value) {
  const elements = findReachableElements(propName);
  return elements[value % elements.length];
}

function touchKeyboard(type, value) {
  emitTouches(type, [{ id: value % 5, x: (value % 1300) - 60, y: (value % 397) - 40 }]);
  // A key may restart the audio, which resolves later.
  return advanceTime(0);
}

/** Follows how many layers each recording must have: one more per take, and fewer only after a confirmation. */
function createExpectations({ transport, library }) {
  const layerCounts = new Map();
  transport.getState().subscribeToEvents(({ recordingId }) => {
    if (recordingId) layerCounts.set(recordingId, (layerCounts.get(recordingId) ?? 0) + 1);
  });
  return {
    layerCounts,
    acceptConfirmedRemoval() {
      const listedCounts = new Map(
        library.getState().recordings.map(({ id, layers }) => [id, layers.length]),
      );
      const changedIds = [...layerCounts.keys()].filter((id) => listedCounts.get(id) !== layerCounts.get(id));
      expect(changedIds.length).toBeLessThanOrEqual(1);
      for (const id of changedIds) {
        if (listedCounts.has(id)) layerCounts.set(id, layerCounts.get(id) - 1);
        else layerCounts.delete(id);
      }
    },
  };
}

const ACTION_WEIGHTS = {
  touchDown: 22,
  touchMove: 14,
  touchUp: 22,
  touchCancel: 1,
  wait: 8,
  pressBack: 1,
  interruptAudio: 1,
  changeAppStatus: 1,
  pressAnyButton: 18,
  pressRecord: 4,
  adjustAnyControl: 3,
  typeText: 3,
  changeFaults: 2,
};

const ACTIONS = {
  touchDown: ({ hasKeys }, value) => hasKeys && touchKeyboard('down', value),
  touchMove: ({ hasKeys }, value) => hasKeys && touchKeyboard('move', value),
  touchUp: ({ hasKeys }, value) => hasKeys && touchKeyboard('up', value),
  touchCancel: ({ hasKeys }, value) => hasKeys && touchKeyboard('cancel', value),
  wait: (_app, value) => advanceTime(value % 50 === 0 ? 5500 : value % 300),
  async pressAnyButton({ expectations }, value) {
    const button = pickElement('onAccessibilityTap', value);
    const { testID } = button.props;
    await pressButton(button);
    if (testID === 'dialog-confirm') expectations.acceptConfirmedRemoval();
  },
  async pressRecord() {
    const button = findReachableElements('onAccessibilityTap').find(
      ({ props }) => props.testID === 'record-button',
    );
    if (button) await pressButton(button);
  },
  adjustAnyControl(_app, value) {
    const control = pickElement('aria-valuetext', value);
    if (control?.props.onAccessibilityAction)
      fireEvent(control, 'accessibilityAction', {
        nativeEvent: { actionName: value % 3 ? 'increment' : 'decrement' },
      });
  },
  typeText(_app, value) {
    const field = pickElement('onChangeText', value);
    if (field) fireEvent.changeText(field, TYPED_TEXTS[value % TYPED_TEXTS.length]);
  },
  pressBack: ({ device }) => act(async () => void device.pressBack()),
  interruptAudio: ({ audioEngine }) => act(async () => audioEngine.emitInterruption()),
  changeAppStatus: ({ device }, value) =>
    act(async () =>
      [value % 2 ? 'inactive' : 'background', 'active'].forEach((status) => device.emitAppStatus(status)),
    ),
  changeFaults({ storage, audioEngine }, value) {
    storage.isFull = value % 4 === 0;
    audioEngine.startMode = value % 11 === 0 ? 'failing' : 'immediate';
  },
};

it('ends 10,000 mixed actions with no error, no sounding note and no lost recording', async () => {
  let stores;
  function StoresProbe() {
    const contextStores = useStores();
    useEffect(() => void (stores = contextStores));
  }
  const services = await renderApp(createFakeServices(), <StoresProbe />);
  const expectations = createExpectations(stores);

  const actionNames = fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({ weight: ACTION_WEIGHTS[name], arbitrary: fc.constant(name) })),
  );
  for (const [name, value] of fc.sample(fc.tuple(actionNames, fc.noBias(fc.nat(1e6))), {
    seed: 20270111,
    numRuns: ACTION_COUNT,
  })) {
    await ACTIONS[name](
      { ...services, expectations, hasKeys: stores.lifecycle.getState().isInstrumentFocused },
      value,
    );
    expect(console.error).not.toHaveBeenCalled();
    // The preset's mocks keep the arguments of every call, which would fill the heap.
    jest.clearAllMocks();
  }

  services.storage.isFull = false;
  await touchKeyboard('cancel', 0);
  await act(async () => {
    stores.guide.getState().closeGuide();
    stores.transport.getState().stopTransport();
    for (const id of expectations.layerCounts.keys()) await stores.library.getState().retrySave(id);
  });
  expect(services.audioEngine.getSoundingNotes()).toEqual([]);

  const storedRecordings = await readAllRecordings(await relaunchStores(services));
  expect(storedRecordings.length).toBeGreaterThan(20);
  expect(new Map(storedRecordings.map(({ id, layers }) => [id, layers.length]))).toEqual(
    expectations.layerCounts,
  );
}, 900_000);
