import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { createApp } from '../src/App';
import { serializeWorkspace } from '../src/redux/persistence/serializeWorkspace';
import { parseFaults } from './faults';
import { createLargeWorkspace } from './samples/largeWorkspace';
import { createSampleWorkspace } from './samples/sampleWorkspace';
import { createPreviewServices } from './services/createPreviewServices';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

const SAMPLE_FACTORIES = { sample: createSampleWorkspace, large: createLargeWorkspace };
type SampleName = keyof typeof SAMPLE_FACTORIES;

/** A `workspace` fault needs stored records, so it implies the sample. */
function getSampleName(parameters: URLSearchParams): SampleName | null {
  if (parameters.get('sample') === 'large') return 'large';
  return parameters.has('sample') || parameters.has('workspace') ? 'sample' : null;
}

async function seedSample(sampleName: SampleName, isReset: boolean): Promise<void> {
  const { storage } = createPreviewServices(sampleName, parseFaults(new URLSearchParams()));
  const storedKeys = await storage.getAllKeys();
  if (storedKeys.length > 0 && !isReset) return;
  await storage.removeMany(storedKeys);
  await storage.setMany(serializeWorkspace(SAMPLE_FACTORIES[sampleName]()));
}

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const sampleName = getSampleName(parameters);
  window.previewFaults = parseFaults(parameters);

  if (sampleName) await seedSample(sampleName, parameters.has('reset'));
  // A phone has its bundled fonts before the first layout.
  await Promise.all([...document.fonts].map((font) => font.load()));

  const App = createApp(createPreviewServices(sampleName ?? 'default', window.previewFaults));
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
}

suppressClickAfterDrag();
void startPreview();
