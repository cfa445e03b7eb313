import { generateRegister, generateWorkspace } from '../dev/samples/generateWorkspace';
import { createLargeWorkspace } from '../dev/samples/largeWorkspace';
import { createSampleWorkspace } from '../dev/samples/sampleWorkspace';
import { loadWorkspace } from '../src/redux/persistence/loadWorkspace';
import { diagnoseLayout } from '../src/utils/layout/diagnostics/diagnoseLayout';
import { createFakeServices } from './support/fakeServices';
import { seedStorage } from './support/testStore';

const SHAPE = { projectCount: 3, versionCount: 2, referenceCount: 2, reviewCount: 1 };

test.each([
  ['sample', createSampleWorkspace],
  ['large', createLargeWorkspace],
  ['generated', () => generateWorkspace(SHAPE)],
])('the %s workspace passes the validation of stored data', async (_name, createWorkspace) => {
  const { storage } = createFakeServices();
  seedStorage(storage, createWorkspace());

  expect((await loadWorkspace(storage)).status).toBe('loaded');
});

test('the sample workspace has a reference in each status', () => {
  const statuses = Object.values(createSampleWorkspace().references).map((reference) => reference.lastStatus);

  expect(new Set(statuses)).toEqual(new Set(['fail', 'pass', 'stale', 'unchecked']));
});

test('generateWorkspace is deterministic', () => {
  expect(generateWorkspace(SHAPE)).toEqual(generateWorkspace(SHAPE));
});

test.each([1, 12, 64])('generateRegister with %i fields has no diagnostics', (fieldCount) => {
  expect(diagnoseLayout(generateRegister({ fieldCount, choiceCount: 256 }))).toEqual([]);
});
