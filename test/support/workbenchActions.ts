import { fireEvent, screen } from '@testing-library/react-native';

import { buildProjectBundle, buildWorkspace } from './recordFactories';
import { advanceTime, enterText, pressButton, pressControl, renderApp } from './renderApp';

/** Opens the Workbench of a project named "Control". `project` is the argument of `buildProjectBundle`. */
export function openWorkbench(project = {}) {
  return renderApp({
    workspace: buildWorkspace({ bundles: [buildProjectBundle(project)] }),
    routes: [{ name: 'Workbench', params: { ownerId: 'project-1' } }],
  });
}

/** Starts from the empty Library and ends on the Workbench. */
export async function createBlankProject(name, width) {
  await pressButton('Create project');
  await enterText('Name', name);
  await pressControl('radio', `${width} bits`);
  await pressButton('Create project');
}

/** Opens the Field Editor and fills it in, without saving. */
export async function enterNewField(name, msb, lsb) {
  await pressButton('Add field');
  await enterText('Name', name);
  await enterText('MSB', String(msb));
  await enterText('LSB', String(lsb));
}

/** `radixName` is `hex`, `decimal` or `binary`. The keypad stays open. */
export async function typeOnKeypad(radixName, keyNames) {
  await pressButton(new RegExp(`^Edit ${radixName} value`));
  for (const keyName of keyNames) {
    fireEvent.press(screen.getByLabelText(keyName));
    await advanceTime(0);
  }
}

export function getShownValue(radixName = 'hex') {
  const { accessibilityLabel } = screen.getByLabelText(new RegExp(`^Edit ${radixName} value`)).props;
  return accessibilityLabel.split(', ')[1];
}
