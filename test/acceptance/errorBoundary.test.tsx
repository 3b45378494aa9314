import * as analysisLayout from '../../src/components/organ/facade/analysisLayout';
import { advanceTime, holdKeys, playKey, pressButton, renderApp } from '../setup/renderApp';

describe('when a screen throws', () => {
  async function throwWhileRecording() {
    const services = await renderApp();
    await pressButton('record-button');
    await playKey(0);
    // React reports the caught error to the console.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const analysis = jest.spyOn(analysisLayout, 'layOutAnalysis').mockImplementation(() => {
      throw new Error('injected render error');
    });
    holdKeys(4);
    await advanceTime(0);
    [consoleError, analysis].forEach((spy) => spy.mockRestore());
    return services;
  }

  it('silences the organ', async () => {
    expect((await throwWhileRecording()).audioEngine.getSoundingNotes()).toEqual([]);
  });

  it('saves the recording in progress', async () => {
    expect((await throwWhileRecording()).storage.values.get('recordings')).toContain('Recording 1');
  });

  it('offers a way back to an organ that sounds', async () => {
    const { audioEngine } = await throwWhileRecording();
    await pressButton('error-return');
    holdKeys(7);
    await advanceTime(0);
    expect(audioEngine.getSoundingNotes()).toEqual([55]);
  });
});
