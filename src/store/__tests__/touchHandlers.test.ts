import * as fc from 'fast-check';
import { launchStores } from '../../../test/setup/launchStores';
import { createKeyGeometry, getKeyTouchPoint } from '../../domain/keyboard/keyGeometry';
import { STOP_IDS } from '../../domain/music/stopIds';
import { createTouchHandlers } from '../touchHandlers';

jest.useFakeTimers();

const geometry = createKeyGeometry(750, 200, 1);
const onKey = (id, keyIndex) => ({ id, ...getKeyTouchPoint(geometry.keys[keyIndex]) });

async function launchKeyboard() {
  const { stores, audioEngine } = await launchStores();
  return {
    ...createTouchHandlers(stores.keyboard, geometry),
    audioEngine,
    stores,
    getHeldNotes: () => [...stores.keyboard.getState().heldNotes].sort(),
    updateSettings: stores.settings.getState().updateSettings,
  };
}

it('keeps one finger held while another slides', async () => {
  const keys = await launchKeyboard();
  keys.handleDown([onKey(1, 0), onKey(2, 4)]);
  keys.handleMove([onKey(1, 0), onKey(2, 5)]);
  expect(keys.getHeldNotes()).toEqual([48, 53]);
  keys.handleUp([onKey(2, 5)]);
  expect(keys.getHeldNotes()).toEqual([48]);
  keys.handleUp([onKey(1, 0)]);
  expect(keys.getHeldNotes()).toEqual([]);
});

it('releases eight keys on a system cancel and accepts the next touch', async () => {
  const keys = await launchKeyboard();
  keys.handleDown([0, 2, 4, 5, 7, 9, 11, 12].map((keyIndex, id) => onKey(id, keyIndex)));
  keys.handleCancel();
  expect(keys.audioEngine.noteCalls.filter(({ type }) => type === 'off')).toHaveLength(8);
  keys.handleDown([onKey(0, 2)]);
  expect(keys.audioEngine.getSoundingNotes()).toEqual([50]);
});

it('plays one note for two fingers on one key, until the second lifts', async () => {
  const keys = await launchKeyboard();
  keys.handleDown([onKey(1, 12), onKey(2, 12)]);
  keys.handleUp([onKey(1, 12)]);
  expect(keys.audioEngine.getNoteLog()).toEqual(['on 60']);
  keys.handleUp([onKey(2, 12)]);
  expect(keys.audioEngine.getNoteLog()).toEqual(['on 60', 'off 60']);
});

it('applies an octave change only to new notes', async () => {
  const keys = await launchKeyboard();
  keys.handleDown([onKey(1, 0)]);
  keys.updateSettings({ octaveOffset: 1 });
  keys.handleMove([{ ...onKey(1, 0), x: 20 }]);
  keys.handleUp([onKey(1, 0)]);
  keys.handleDown([onKey(1, 0)]);
  expect(keys.audioEngine.getNoteLog()).toEqual(['on 48', 'off 48', 'on 60']);
});

it('releases nothing for an unknown pointer', async () => {
  const keys = await launchKeyboard();
  keys.handleDown([onKey(1, 0)]);
  keys.handleUp([onKey(7, 0)]);
  expect(keys.audioEngine.getNoteLog()).toEqual(['on 48']);
});

it('plays every key between two samples, each released before the next', async () => {
  const keys = await launchKeyboard();
  keys.handleDown([onKey(1, 0)]);
  keys.handleMove([onKey(1, 5)]);
  expect(keys.audioEngine.getNoteLog()).toEqual([
    'on 48',
    'off 48',
    'on 50',
    'off 50',
    'on 52',
    'off 52',
    'on 53',
  ]);
});

it('releases a finger that leaves the keyboard and plays again on its return', async () => {
  const keys = await launchKeyboard();
  keys.handleDown([onKey(1, 0)]);
  keys.handleMove([{ ...onKey(1, 0), y: 260 }]);
  keys.handleMove([onKey(1, 0)]);
  expect(keys.audioEngine.getNoteLog()).toEqual(['on 48', 'off 48', 'on 48']);
});

it('starts the note before it updates the state', async () => {
  const keys = await launchKeyboard();
  const notesAtUpdate = [];
  keys.stores.keyboard.subscribe(() => notesAtUpdate.push(keys.audioEngine.getSoundingNotes()));
  keys.handleDown([onKey(1, 0)]);
  expect(notesAtUpdate).toEqual([[48]]);
});

it('pairs each noteOn with one noteOff for any pointer sequence', async () => {
  const touches = fc.array(
    fc.record({
      id: fc.nat(9),
      x: fc.integer({ min: -50, max: 800 }),
      y: fc.integer({ min: -50, max: 250 }),
    }),
    { minLength: 1, maxLength: 4 },
  );
  const action = fc.oneof(
    fc.tuple(fc.constantFrom('handleDown', 'handleMove', 'handleUp'), touches),
    fc.tuple(fc.constantFrom('handleDown', 'handleMove', 'handleMove', 'handleCancel'), touches),
    fc.tuple(
      fc.constant('updateSettings'),
      fc.record({ octaveOffset: fc.integer({ min: -2, max: 2 }), stopId: fc.constantFrom(...STOP_IDS) }),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action, { maxLength: 60, size: 'max' }), async (actions) => {
      const keys = await launchKeyboard();
      actions.forEach(([name, argument]) => keys[name](argument));
      keys.handleUp([...Array(10).keys()].map((id) => onKey(id, 0)));

      expect(keys.getHeldNotes()).toEqual([]);
      const { noteCalls } = keys.audioEngine;
      for (const midi of new Set(noteCalls.map((call) => call.midi))) {
        expect(
          noteCalls
            .filter((call) => call.midi === midi)
            .map(({ type }) => `${type} `)
            .join(''),
        ).toMatch(/^(on off )+$/);
      }
    }),
    { seed: 20270111, numRuns: 300 },
  );
});
