import { render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { createFakeServices } from '../../../test/support/fakeServices';
import { buildProjectBundle, buildWorkspace } from '../../../test/support/recordFactories';
import { advanceTime, pressButton } from '../../../test/support/renderApp';
import { seedStorage } from '../../../test/support/testStore';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { editLayout } from '../../redux/layout/editLayout';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { WorkspaceProvider } from './WorkspaceProvider';

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  seedStorage(services.storage, buildWorkspace({ bundles: [buildProjectBundle()] }));
});

function RenameButton() {
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectOwnerName(state, 'project-1'));
  return <Button title={name} onPress={() => dispatch(editLayout('project-1', { name: 'Renamed' }))} />;
}

async function renderProvider() {
  render(
    <WorkspaceProvider services={services}>
      <RenameButton />
    </WorkspaceProvider>,
  );
  await advanceTime(0);
}

test('the launch screen stays until the workspace has loaded', async () => {
  services.storage.beforeOperation = () => new Promise((resolve) => setTimeout(resolve, 1_000));
  await renderProvider();
  expect(services.launchScreen.isVisible).toBe(true);
  expect(screen.queryByRole('button')).toBeNull();

  await advanceTime(2_000);
  expect(services.launchScreen.isVisible).toBe(false);
  expect(screen.getByRole('button', { name: 'Control' })).toBeOnTheScreen();
});

test('an unsaved change survives a remount of the root component', async () => {
  services.storage.isWriteFailing = true;
  await renderProvider();
  await pressButton('Control');
  screen.unmount();
  await renderProvider();

  expect(screen.getByRole('button', { name: 'Renamed' })).toBeOnTheScreen();
});
