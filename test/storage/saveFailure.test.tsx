import { screen } from '@testing-library/react-native';

import { buildProjectBundle, buildWorkspace } from '../support/recordFactories';
import { advanceTime, pressButton, pressControl, renderApp } from '../support/renderApp';
import { restartTestStore } from '../support/testStore';

const BANNER_LABEL = 'Changes not saved – Retry';
const RETRY_PERIOD_MS = 8_000;

const queryBanner = () => screen.queryByRole('button', { name: BANNER_LABEL });

async function editWhileWritesFail() {
  const { services } = await renderApp({
    workspace: buildWorkspace({ bundles: [buildProjectBundle({ width: 8, fields: ['EN[0]'] })] }),
    routes: [{ name: 'Workbench', params: { ownerId: 'project-1' } }],
  });
  services.storage.isWriteFailing = true;
  await pressControl('switch', 'Bit 0, EN');
  return services;
}

test('the header reports the first failed write, before the banner appears', async () => {
  await editWhileWritesFail();
  expect(screen.getByText('Saving…')).toBeOnTheScreen();

  await advanceTime(200);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(queryBanner()).toBeNull();
});

test('the banner follows the user to another screen', async () => {
  await editWhileWritesFail();
  await advanceTime(RETRY_PERIOD_MS);
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Backups' })).toBeOnTheScreen();
  expect(queryBanner()).toBeOnTheScreen();
});

test('Retry in the banner stores the edit once storage works again', async () => {
  const services = await editWhileWritesFail();
  await advanceTime(RETRY_PERIOD_MS);
  services.storage.isWriteFailing = false;
  await pressButton(BANNER_LABEL);
  const { store } = await restartTestStore(services);

  expect(queryBanner()).toBeNull();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(store.getState().workspace.projects['project-1'].currentValue).toBe('0x1');
});
