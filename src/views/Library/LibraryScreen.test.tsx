import { screen } from '@testing-library/react-native';

import {
  buildProjectBundle,
  buildReference,
  buildTemplate,
  buildWorkspace,
} from '../../../test/support/recordFactories';
import { enterText, pressButton, pressControl, renderApp } from '../../../test/support/renderApp';

function openLibrary() {
  const bundles = [
    buildProjectBundle({
      id: 'dma',
      name: 'Channel control',
      width: 8,
      groupName: 'DMA1',
      address: '0x26000',
      fields: ['MODE[6:4]', 'READY[6]'],
      references: [buildReference()],
    }),
    buildProjectBundle({
      id: 'pin',
      name: 'Pin config',
      width: 8,
      fields: ['PULL[1:0]'],
      sourceTemplateId: 'template-1',
    }),
  ];
  return renderApp({
    workspace: buildWorkspace({ bundles, templates: [buildTemplate({ fields: ['PULL[1:0]'] })] }),
  });
}

function getListedNames() {
  return screen
    .queryAllByLabelText(/^Actions for /)
    .map(({ props }) => props.accessibilityLabel.replace('Actions for ', ''));
}

describe('Projects', () => {
  test('a row shows the width, field count and diagnostics', async () => {
    await openLibrary();
    expect(screen.getByRole('button', { name: 'Channel control' })).toHaveTextContent(
      /8-bit · 2 fields · .+1 error/,
    );
  });

  test.each([
    ['name', 'CONF pin', 'Pin config'],
    ['group', 'dma1', 'Channel control'],
    ['padded address', '0x00026000', 'Channel control'],
    ['field name', 'pull', 'Pin config'],
  ])('search finds a project by %s', async (_property, query, expectedName) => {
    await openLibrary();
    await enterText('Search projects', query);
    expect(getListedNames()).toEqual([expectedName]);
  });

  test('a search without matches says so', async () => {
    await openLibrary();
    await enterText('Search projects', 'watchdog');
    expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
  });

  test('a group filters the list', async () => {
    await openLibrary();
    await pressControl('radio', 'DMA1');
    expect(getListedNames()).toEqual(['Channel control']);
  });

  test('the list shows an edit after going back to it', async () => {
    await openLibrary();
    await pressButton('Pin config');
    await pressButton('Edit PULL');
    await pressButton('Delete field');
    await pressButton('Back');
    expect(screen.getByText('8-bit · 0 fields · Just now')).toBeOnTheScreen();
  });

  test('Rename changes the name', async () => {
    await openLibrary();
    await pressButton('Actions for Pin config');
    await pressButton('Rename');
    await enterText('Name', 'Pad');
    await pressButton('Rename');
    expect(getListedNames().sort()).toEqual(['Channel control', 'Pad']);
  });

  test('Duplicate adds a copy', async () => {
    await openLibrary();
    await pressButton('Actions for Pin config');
    await pressButton('Duplicate');
    expect(getListedNames().sort()).toEqual(['Channel control', 'Pin config', 'Pin config (copy)']);
  });

  test('Delete names what is lost before it deletes', async () => {
    await openLibrary();
    await pressButton('Actions for Channel control');
    await pressButton('Delete');
    expect(screen.getByText(/^This also deletes 2 fields and 1 reference,/)).toBeOnTheScreen();
    await pressButton('Delete');
    expect(getListedNames()).toEqual(['Pin config']);
  });

  test('Delete names a selected project that the search hides', async () => {
    await openLibrary();
    await pressButton('Actions for Pin config');
    await pressButton('Select several');
    await enterText('Search projects', 'channel');
    await pressControl('checkbox', 'Channel control');
    await pressButton('Delete selected projects');
    expect(screen.getByText(/^“Pin config” and “Channel control”\./)).toBeOnTheScreen();
  });

  test('several projects are deleted at once', async () => {
    await openLibrary();
    await pressButton('Actions for Pin config');
    await pressButton('Select several');
    await pressButton('Select all');
    await pressButton('Delete selected projects');
    await pressButton('Delete');
    expect(screen.getByText('Plan your first register')).toBeOnTheScreen();
  });
});

describe('Templates', () => {
  test('a recipe can be edited only as a copy', async () => {
    await openLibrary();
    await pressControl('tab', 'Templates');
    await pressButton('GPIO');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
    await pressButton('Duplicate to edit');
    expect(screen.getByRole('heading', { name: 'GPIO (copy)' })).toBeOnTheScreen();
  });

  test('a user template can be renamed', async () => {
    await openLibrary();
    await pressControl('tab', 'Templates');
    await pressButton('Actions for House GPIO');
    await pressButton('Rename');
    await enterText('Name', 'Team GPIO');
    await pressButton('Rename');
    expect(getListedNames()).toContain('Team GPIO');
  });

  test('deleting a template leaves the projects made from it', async () => {
    await openLibrary();
    await pressControl('tab', 'Templates');
    await pressButton('Actions for House GPIO');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(getListedNames()).not.toContain('House GPIO');
    await pressControl('tab', 'Projects');
    expect(screen.getByRole('button', { name: 'Pin config' })).toHaveTextContent(/1 field/);
  });
});

test('Favorites lists projects and recipes together', async () => {
  await openLibrary();
  await pressButton('Add Pin config to Favorites');
  await pressControl('tab', 'Templates');
  await pressButton('Add GPIO to Favorites');
  await pressControl('tab', 'Favorites');
  expect(getListedNames()).toEqual(['Pin config', 'GPIO']);
});
