import { createFakeServices } from '../../../test/fakes/fakeServices';
import { advanceTime, launchStores } from '../../../test/setup/launchStores';

jest.useFakeTimers();

function launchWithSlowAudio() {
  const services = createFakeServices();
  services.audioEngine.startMode = 'deferred';
  return launchStores(services);
}

it('sounds only the keys that are still held when a slow start resolves', async () => {
  const app = await launchWithSlowAudio();
  await app.playKey(0);
  app.pressKey(4);
  app.audioEngine.finishDeferredStart();
  await advanceTime(0);
  expect(app.audioEngine.getNoteLog()).toEqual(['on 52']);
});

it('stays suspended when the app leaves during a slow start', async () => {
  const app = await launchWithSlowAudio();
  app.device.emitAppStatus('background');
  app.audioEngine.finishDeferredStart();
  await advanceTime(0);
  expect(app.stores.audio.getState().status).toBe('suspended');
});

it('releases all notes and suspends in the background', async () => {
  const app = await launchStores();
  app.pressKey(0);
  app.device.emitAppStatus('background');
  expect(app.stores.keyboard.getState().heldNotes.size).toBe(0);
  expect(app.audioEngine.isRunning).toBe(false);
});

it('restarts the audio in the foreground', async () => {
  const app = await launchStores();
  app.device.emitAppStatus('background');
  app.device.emitAppStatus('active');
  await advanceTime(0);
  expect(app.audioEngine.isRunning).toBe(true);
});

it('releases the keys but keeps the audio running while inactive', async () => {
  const app = await launchStores();
  app.pressKey(0);
  app.device.emitAppStatus('inactive');
  expect(app.audioEngine.getNoteLog()).toEqual(['on 48', 'off 48']);
  expect(app.audioEngine.isRunning).toBe(true);
});

it('restarts the sound with the next key after an alarm that changes no app status', async () => {
  const app = await launchStores();
  app.audioEngine.emitInterruption();
  expect(app.audioEngine.isRunning).toBe(false);
  app.pressKey(7);
  await advanceTime(0);
  expect(app.audioEngine.getSoundingNotes()).toEqual([55]);
});

it('releases keep-awake when the instrument loses the focus', async () => {
  const { stores, device } = await launchStores();
  stores.lifecycle.getState().focusInstrument();
  expect(device.isKeptAwake).toBe(true);
  stores.lifecycle.getState().blurInstrument();
  expect(device.isKeptAwake).toBe(false);
});
