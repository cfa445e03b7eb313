import { fireEvent, screen } from '@testing-library/react-native';

import { buildField } from '../../../test/support/layoutFactories';
import { buildProjectBundle, buildVersion, buildWorkspace } from '../../../test/support/recordFactories';
import { enterText, pressButton, pressControl, renderApp } from '../../../test/support/renderApp';

const OVERSIZED_RESET_FIELD = buildField('MODE[1:0]', { resetValue: '0x5' });

function renderExport(projectProperties = { fields: ['MODE[6:4]'] }, params = {}) {
  return renderApp({
    workspace: buildWorkspace({ bundles: [buildProjectBundle(projectProperties)] }),
    routes: [{ name: 'Export', params: { projectId: 'project-1', ...params } }],
  });
}

async function selectFormat(label) {
  await pressButton(/^Format, /);
  await pressControl('radio', label);
}

test('previews the C header first', async () => {
  await renderExport();

  expect(screen.getByText('#ifndef CTRL_H')).toBeOnTheScreen();
});

test('Copy puts the whole file on the clipboard', async () => {
  const { services } = await renderExport();

  await pressButton('Copy');

  expect(services.clipboard.text).toMatch(/^\/\*\n.*#endif \/\* CTRL_H \*\/\n$/s);
});

test('Share sends the selected format and saves nothing', async () => {
  const { services } = await renderExport();

  await selectFormat('Python module');
  await pressButton('Share');

  expect(services.share.sharedFiles).toMatchObject([
    { name: 'ctrl.py', text: expect.stringContaining('MODE_MASK = 0x70') },
  ]);
  expect([...services.fileSystem.files.keys()]).toEqual([expect.stringMatching(/^cache\//)]);
});

test('"Save to a folder" sends the file to the system picker', async () => {
  const { services } = await renderExport();

  await pressButton('Save to a folder');

  expect(services.filePicker.savedFiles).toMatchObject([{ name: 'ctrl.h' }]);
});

test('exports the layout of the selected version', async () => {
  const versions = [buildVersion({ snapshot: { fields: ['MODE[2:0]'] } })];
  const { services } = await renderExport({ fields: ['MODE[6:4]'], versions });

  await pressButton('Target, Current');
  await pressControl('radio', 'v1');
  await pressButton('Copy');

  expect(services.clipboard.text).toContain('CTRL_MODE_MASK 0x7UL');
});

test('a double tap on Save creates one file', async () => {
  const { services } = await renderExport();

  fireEvent.press(screen.getByRole('button', { name: 'Save to Saved Files' }));
  await pressButton('Save to Saved Files');

  expect(services.fileSystem.files.size).toBe(1);
});

test('a full disk shows an error', async () => {
  const { services } = await renderExport();
  services.fileSystem.freeSpaceBytes = 10;

  await pressButton('Save to Saved Files');

  expect(screen.getByText('This phone is out of storage. Free some space and try again.')).toBeOnTheScreen();
});

test('a conflicting reset refuses code and offers Diagnostics', async () => {
  await renderExport({ fields: [OVERSIZED_RESET_FIELD] });

  expect(screen.getByRole('alert', { name: 'Fix 1 error to export code' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Diagnostics' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save to Saved Files' })).toBeNull();
});

test('correcting the field of a listed error lifts the refusal', async () => {
  await renderExport({ fields: [OVERSIZED_RESET_FIELD] });

  await pressButton(/^Conflicting reset/);
  await enterText('Reset value', '1');
  await pressButton(/^Save/);

  expect(screen.getByText('#ifndef CTRL_H')).toBeOnTheScreen();
});

test('a refusal offers the Markdown spec', async () => {
  await renderExport({ fields: [OVERSIZED_RESET_FIELD] });

  await pressButton('Use Markdown');

  expect(screen.getByText('ctrl.md')).toBeOnTheScreen();
});

test('a refused version does not offer the diagnostics of the current layout', async () => {
  const versions = [buildVersion({ snapshot: { fields: [OVERSIZED_RESET_FIELD] } })];
  await renderExport({ versions }, { versionId: 'version-1' });

  expect(screen.getByRole('alert', { name: 'This version has 1 error' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open Diagnostics' })).toBeNull();
});

test('a document exports despite a conflicting reset', async () => {
  const { services } = await renderExport({ fields: [OVERSIZED_RESET_FIELD] });

  await selectFormat('Annotation list');
  await pressButton('Copy');

  expect(services.clipboard.text).toContain('Error: Conflicting reset.');
});

test('an overlap exports with a notice', async () => {
  await renderExport({ fields: ['MODE[6:4]', 'READY[6]'] });

  expect(screen.getByText('Overlap on bit 6')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to Saved Files' })).toBeEnabled();
});

test('renders Markdown', async () => {
  await renderExport({ name: 'A*B' });

  await selectFormat('Markdown spec');

  expect(screen.getByRole('heading', { name: 'A*B' })).toBeOnTheScreen();
});

test('shows CSV as a table, without the formula guard', async () => {
  await renderExport({ fields: [buildField('MODE[6:4]', { description: '=1+1' })] });

  await selectFormat('Field CSV');

  expect(screen.getByRole('columnheader', { name: 'MSB' })).toBeOnTheScreen();
  expect(screen.getByRole('cell', { name: '=1+1' })).toBeOnTheScreen();
});

test('shows the diagram as a picture', async () => {
  await renderExport();

  await selectFormat('SVG diagram');

  expect(screen.getByRole('img', { name: 'Diagram of the register layout' })).toBeOnTheScreen();
});
