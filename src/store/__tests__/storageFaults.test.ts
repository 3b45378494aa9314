import * as fc from 'fast-check';
import { createSampleRecording } from '../../../dev/sampleRecordings';
import { launchStores, readAllRecordings, relaunchStores } from '../../../test/setup/launchStores';

jest.useFakeTimers();

const createRecording = (id, layerCount, durationMs) =>
  createSampleRecording(id, { name: id, layerCount, durationMs });

/** Each changes the recording `target`, as read from storage. */
const OPERATIONS = {
  save: (library) => library.saveRecording(createRecording('new', 1, 900)),
  overdub: (library, target) =>
    library.saveRecording({
      ...target,
      layers: [...target.layers, createRecording('take', 4, 700).layers[target.layers.length]],
    }),
  'autosave of a growing layer': (library, target) =>
    library.saveRecording({
      ...target,
      layers: [
        ...target.layers.slice(0, -1),
        createRecording('take', 4, 99_000).layers[target.layers.length - 1],
      ],
    }),
  rename: (library, target) => library.renameRecording(target.id, 'Hymn'),
  'remove-layer': (library, target) => library.removeLastLayer(target.id, target.layers.length),
  delete: (library, target) => library.deleteRecording(target.id),
};

/** Whether the call at `callIndex` takes effect and whether it is reported as failed. A killed app changes nothing more. */
const FAULTS = {
  rejected: (callIndex, faultIndex) => ({
    isApplied: callIndex !== faultIndex,
    isRejected: callIndex === faultIndex,
  }),
  'applied but reported as failed': (callIndex, faultIndex) => ({
    isApplied: true,
    isRejected: callIndex === faultIndex,
  }),
  killed: (callIndex, faultIndex) => ({ isApplied: callIndex < faultIndex, isRejected: false }),
};

async function runWithFault(originalApp, operation, targetId, fault, faultIndex) {
  const app = await relaunchStores(originalApp);
  const target = await app.getLibrary().readRecording(targetId);
  let callCount = 0;
  for (const methodName of ['set', 'remove']) {
    const method = app.storage[methodName].bind(app.storage);
    app.storage[methodName] = async (...parameters) => {
      const { isApplied, isRejected } = fault(callCount++, faultIndex);
      if (isApplied) await method(...parameters);
      if (isRejected) throw new Error(`injected fault at call ${faultIndex}`);
    };
  }
  await operation(app.getLibrary(), target);
  return { callCount, recordings: await readSortedRecordings(await relaunchStores(app)) };
}

async function readSortedRecordings(app) {
  return (await readAllRecordings(app)).sort((left, right) => left.id.localeCompare(right.id));
}

describe.each(Object.keys(OPERATIONS))('%s', (operationName) => {
  it.each(Object.keys(FAULTS))(
    'leaves the old or the new library whole when any storage call is %s',
    (faultName) => {
      const libraries = fc.array(
        fc.tuple(fc.integer({ min: 2, max: 3 }), fc.integer({ min: 100, max: 60_000 })),
        { minLength: 1, maxLength: 4 },
      );
      return fc.assert(
        fc.asyncProperty(libraries, fc.nat(), async (shapes, targetNumber) => {
          const app = await launchStores();
          for (const [index, shape] of shapes.entries())
            await app.getLibrary().saveRecording(createRecording(`old-${index}`, ...shape));
          const run = (faultIndex) =>
            runWithFault(
              app,
              OPERATIONS[operationName],
              `old-${targetNumber % shapes.length}`,
              FAULTS[faultName],
              faultIndex,
            );
          const oldRecordings = await readSortedRecordings(app);
          const { callCount, recordings: newRecordings } = await run(Infinity);
          expect(newRecordings).not.toEqual(oldRecordings);

          for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
            expect([oldRecordings, newRecordings]).toContainEqual((await run(faultIndex)).recordings);
          }
        }),
        { seed: 20270111, numRuns: 15 },
      );
    },
  );
});
