import { screen } from '@testing-library/react-native';

import { buildProjectBundle, buildVersion, buildWorkspace } from '../../../test/support/recordFactories';
import { pressButton, pressControl, renderApp } from '../../../test/support/renderApp';

beforeEach(() => {
  const snapshot = { currentValue: '0x30', fields: ['MODE[6:4]', 'ERR[14]'] };
  const bundle = buildProjectBundle({
    currentValue: '0x60',
    groupName: 'DMA1',
    fields: ['MODE[7:5]', 'EN[0]'],
    versions: [
      buildVersion({ snapshot }),
      buildVersion({ id: 'version-2', name: 'v2', snapshot: { ...snapshot, currentValue: '0x31' } }),
    ],
  });
  return renderApp({
    workspace: buildWorkspace({ bundles: [bundle] }),
    routes: [{ name: 'VersionComparison', params: { projectId: 'project-1', versionId: 'version-1' } }],
  });
});

test('lists the value bits, register properties and field properties that differ', () => {
  expect(screen.getByText('Value: bits 4 and 6 differ')).toBeOnTheScreen();
  expect(screen.getByText('not set → “DMA1”')).toBeOnTheScreen();
  expect(screen.getByText('Moved [6:4] → [7:5]')).toBeOnTheScreen();
});

test('counts the changes by their impact on firmware', () => {
  expect(screen.getByText('2 breaking')).toBeOnTheScreen();
  expect(screen.getByText('1 additive')).toBeOnTheScreen();
  expect(screen.getByText('1 documentation only')).toBeOnTheScreen();
});

test('compares two versions', async () => {
  await pressButton('To, Current');
  await pressControl('radio', 'v2');
  expect(screen.getByText('Same layout')).toBeOnTheScreen();
  expect(screen.getByText('Value: bit 0 differs')).toBeOnTheScreen();
});
