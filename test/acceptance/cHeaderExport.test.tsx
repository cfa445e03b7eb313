import { screen } from '@testing-library/react-native';

import { buildProjectBundle, buildWorkspace } from '../support/recordFactories';
import { pressButton, renderApp } from '../support/renderApp';

test('check 9: the exported C header has MODE_SHIFT 4 and MODE_MASK 0x70 and is listed in Saved Files', async () => {
  const { services } = await renderApp({
    workspace: buildWorkspace({ bundles: [buildProjectBundle({ fields: ['MODE[6:4]'] })] }),
  });

  await pressButton('Control');
  await pressButton('Export');
  await pressButton('Save to Saved Files');
  await pressButton('View');

  const [savedText] = services.fileSystem.files.values();
  expect(savedText).toContain('MODE_SHIFT 4');
  expect(savedText).toContain('MODE_MASK 0x70');
  expect(screen.getByRole('heading', { name: 'Saved Files' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'ctrl.h' })).toBeOnTheScreen();
});
