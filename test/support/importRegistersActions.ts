import { EXAMPLE_SVD_FILE } from './exampleSvdFile';
import { pressButton, renderApp } from './renderApp';
import { restartTestStore } from './testStore';

export function openImportRegisters() {
  return renderApp({ routes: [{ name: 'ImportRegisters' }] });
}

export async function chooseFile(
  services,
  { name = EXAMPLE_SVD_FILE.name, text = EXAMPLE_SVD_FILE.text, sizeBytes } = {},
) {
  services.filePicker.queueFile(name, text, sizeBytes);
  await pressButton('Choose file');
}

export async function pasteText(services, text) {
  services.clipboard.text = text;
  await pressButton('Paste');
}

export async function readSavedWorkspace(services) {
  const { store } = await restartTestStore(services);
  const { projects, fields } = store.getState().workspace;
  return { projects: Object.values(projects), fields: Object.values(fields).flat() };
}
