import { screen } from '@testing-library/react-native';

import { buildField } from '../../../test/support/layoutFactories';
import { buildProjectBundle, buildWorkspace } from '../../../test/support/recordFactories';
import { enterText, pressButton, pressControl, renderApp } from '../../../test/support/renderApp';

const TARGET = buildProjectBundle({ width: 16, fields: ['MODE[6:4]'] });
const SOURCE = buildProjectBundle({
  id: 'project-2',
  name: 'Timer',
  fields: ['COUNT[31:16]', buildField('MODE[9:8]', { id: 'timer-mode' }), 'READY[6]', 'EN[0]'],
});

function renderMerge(bundles = [TARGET, SOURCE]) {
  return renderApp({
    workspace: buildWorkspace({ bundles }),
    routes: [
      { name: 'Workbench', params: { ownerId: 'project-1' } },
      { name: 'Merge', params: { projectId: 'project-1' } },
    ],
  });
}

async function selectAllSourceFields() {
  await renderMerge();
  await pressButton('Merge from Timer');
  await pressButton('Select all');
}

const listFieldLabels = () =>
  screen.getAllByRole('button', { name: /^Edit [A-Z_]+$/ }).map((row) => row.props.accessibilityLabel);

test('explains when no other project has fields', async () => {
  await renderMerge([TARGET]);
  expect(screen.getByRole('heading', { name: 'Nothing to merge from' })).toBeOnTheScreen();
});

test('search filters the source projects', async () => {
  await renderMerge();
  await enterText('Search projects', 'uart');
  expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
});

test('shows every conflict', async () => {
  await selectAllSourceFields();
  expect(screen.getByText('Doesn’t fit in 16 bits.')).toBeOnTheScreen();
  expect(screen.getByText('Overlaps MODE [6:4] on bit 6.')).toBeOnTheScreen();
  expect(screen.getByText('Same name as MODE [6:4].')).toBeOnTheScreen();
});

test('tells a screen reader that a selected field is skipped', async () => {
  await selectAllSourceFields();
  expect(screen.getByHintText('[6] RW, Skipped')).toHaveAccessibleName('READY');
});

test('offers a rename only for a naming conflict', async () => {
  await selectAllSourceFields();
  expect(screen.getAllByRole('radio', { name: /^Rename and keep/ })).toHaveLength(1);
});

test('an invalid new name blocks the merge', async () => {
  await selectAllSourceFields();
  await pressControl('radio', 'Rename and keep MODE');
  await enterText('New name for MODE', 'en');
  expect(screen.getByRole('alert', { name: 'EN [0] already has this name.' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Merge 1 field/ })).toBeDisabled();
});

test('adds the fields without a conflict and the renamed field', async () => {
  await selectAllSourceFields();
  await pressControl('radio', 'Rename and keep MODE');
  await enterText('New name for MODE', 'timer_mode');
  await pressButton('Merge 2 fields · 2 skipped');
  expect(listFieldLabels()).toEqual(['Edit TIMER_MODE', 'Edit MODE', 'Edit EN']);
});
