import { screen } from '@testing-library/react-native';

import { buildProjectBundle, buildVersion, buildWorkspace } from '../../../test/support/recordFactories';
import { enterText, pressButton, renderApp } from '../../../test/support/renderApp';

const listVersionLabels = () =>
  screen.queryAllByRole('button', { name: /^Compare / }).map((card) => card.props.accessibilityLabel);

beforeEach(() => {
  const versions = [buildVersion({ snapshot: { fields: ['MODE[6:4]'] } })];
  return renderApp({
    workspace: buildWorkspace({ bundles: [buildProjectBundle({ fields: ['MODE[7:5]'], versions })] }),
    routes: [{ name: 'Versions', params: { projectId: 'project-1' } }],
  });
});

test('a new version gets the next number', async () => {
  await pressButton('Save version');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Compare v2' })).toBeOnTheScreen();
});

test('a blank name saves no version', async () => {
  await pressButton('Save version');
  await enterText('Name', ' ');
  await pressButton('Save');
  expect(screen.getByRole('alert', { name: 'Enter a name.' })).toBeOnTheScreen();
});

test('a version counts the breaking changes since it was saved', () => {
  expect(screen.getByText('1 breaking change')).toBeOnTheScreen();
});

test('a version can be renamed', async () => {
  await pressButton('Actions for v1');
  await pressButton('Rename');
  await enterText('Name', 'Rev A');
  await pressButton('Rename');
  expect(listVersionLabels()).toEqual(['Compare Rev A']);
});

test('a version is deleted after confirmation', async () => {
  await pressButton('Actions for v1');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByRole('heading', { name: 'No versions yet' })).toBeOnTheScreen();
});

test('cancelling a restore changes nothing', async () => {
  await pressButton('Actions for v1');
  await pressButton('Restore');
  await pressButton('Cancel');
  expect(listVersionLabels()).toEqual(['Compare v1']);
  expect(screen.getByText('1 breaking change')).toBeOnTheScreen();
});

test('the menu opens Export with the version as its target', async () => {
  await pressButton('Actions for v1');
  await pressButton('Export');
  expect(screen.getByRole('button', { name: 'Target, v1' })).toBeOnTheScreen();
});
