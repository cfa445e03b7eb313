import { act, fireEvent, screen } from '@testing-library/react-native';

import { MIXED_SERIAL_LOG } from '../../../dev/samples/sampleTraces';
import { buildField } from '../../../test/support/layoutFactories';
import { buildProjectBundle, buildWorkspace } from '../../../test/support/recordFactories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { buildLongLog } from '../../../test/support/traceFactories';
import { enumerateChoices } from '../../utils/recipes/defineRecipe';

const FIELDS = [
  buildField('TEMP[15:4]', {
    numberFormat: { encoding: 'signed', scale: '0.0625', valueOffset: '0', unit: '°C' },
  }),
  buildField('STATE[3:2]', { choices: enumerateChoices('IDLE', 'CONVERT', 'DONE') }),
  'OVF[1]',
  'RDY[0]',
];
const WORKBENCH_ROUTE = { name: 'Workbench', params: { ownerId: 'project-1' } };
const LOG = '0x1D84\n0x1D84\n0x1D89\n0x1D8D\n0xFFB9';

async function openTraceScreen(previousRoutes = []) {
  return renderApp({
    workspace: buildWorkspace({
      bundles: [buildProjectBundle({ name: 'Status', width: 16, fields: FIELDS })],
    }),
    routes: [...previousRoutes, { name: 'Trace', params: { projectId: 'project-1' } }],
  });
}

/** Survey, reading, decoding and listing each start after the previous one has rendered. */
async function finishTasks() {
  for (let taskIndex = 0; taskIndex < 4; taskIndex++) await advanceTime();
}

async function pasteLog(text, previousRoutes) {
  const { services } = await openTraceScreen(previousRoutes);
  services.clipboard.text = text;
  await pressButton('Paste log');
  await finishTasks();
  return services;
}

async function confirmFormat() {
  await pressButton('Decode');
  await finishTasks();
}

function getRowLabels() {
  return screen.queryAllByRole('button', { name: /^Line \d/ }).map((row) => row.props.accessibilityLabel);
}

test('an unambiguous log opens on its changes, with scaled values and anomalies', async () => {
  await pasteLog(LOG);
  expect(getRowLabels()).toEqual([
    'Line 1, 0x1D84, TEMP 29.5 °C, STATE CONVERT, RDY 0, OVF 0',
    'Line 3, 0x1D89, STATE DONE, RDY 1',
    'Line 4, 0x1D8D, STATE is 0x3, which is none of its choices.',
    'Line 5, 0xFFB9, TEMP −0.3125 °C, STATE DONE',
  ]);
  expect(screen.getByLabelText('TEMP · −0.3125 to 29.5 °C: 29.5 °C')).toBeOnTheScreen();
});

test('Next anomaly moves the cursor, and the row then shows its details', async () => {
  await pasteLog(LOG);
  await pressControl('tab', 'Anomalies');
  await pressButton('Next anomaly');
  await pressButton(/^Line 4/);
  expect(screen.getByText('[3:2] was DONE')).toBeOnTheScreen();
});

test('a filter compares scaled values', async () => {
  await pasteLog(LOG);
  await pressButton('Filter');
  await pressControl('radio', 'Less than');
  await pressButton('Choose value');
  await enterText('Scaled value', '10');
  await pressButton('Apply filter');
  await finishTasks();
  expect(getRowLabels()).toEqual(['Line 5, 0xFFB9, TEMP −0.3125 °C, STATE DONE']);
});

test('removing a filter lists every change again', async () => {
  await pasteLog(LOG);
  await pressButton('Filter');
  await pressButton('Apply filter');
  await pressButton('Remove filter TEMP, any value');
  expect(getRowLabels()).toHaveLength(4);
});

test('the buttons zoom and pan', async () => {
  await pasteLog('0x1\n0x0\n'.repeat(32));
  await pressButton('Zoom in');
  await pressButton('Pan right');
  expect(screen.getByLabelText('Showing lines 13 to 29')).toBeOnTheScreen();
});

test('Apply to canvas sets the value', async () => {
  await pasteLog(LOG, [WORKBENCH_ROUTE]);
  await pressButton(/^Line 3/);
  await pressButton('Apply to canvas');
  await pressButton('Back');
  expect(screen.getByRole('switch', { name: 'Bit 0, RDY' })).toBeChecked();
});

test('the trace and its cursor survive a visit to the Workbench', async () => {
  await pasteLog(LOG, [WORKBENCH_ROUTE]);
  await pressButton(/^Line 3/);
  await pressButton('Back');
  await pressButton('More');
  await pressButton('Trace');
  await finishTasks();
  expect(screen.getByLabelText('STATE: DONE')).toBeOnTheScreen();
});

test('Save reference opens the editor with the sample under the cursor', async () => {
  await pasteLog(LOG);
  await pressButton('Next change');
  await pressButton('Save reference');
  expect(screen.getByDisplayValue(/1D89/)).toBeOnTheScreen();
});

test('the CSV is saved to Saved Files', async () => {
  await pasteLog(LOG);
  await pressButton('Export CSV');
  await pressButton('Save to Saved Files');
  expect(screen.getByText('Saved ctrl_trace.csv')).toBeOnTheScreen();
});

test('an unclear radix must be chosen', async () => {
  await pasteLog('7556\n7561');
  expect(screen.getByRole('button', { name: 'Choose a radix' })).toBeDisabled();
  await pressControl('radio', 'Decimal');
  await confirmFormat();
  expect(getRowLabels()[1]).toBe('Line 2, 0x1D89, STATE DONE, RDY 1');
});

test('the byte order of a dump must be chosen, and the preview shows its effect', async () => {
  await pasteLog('00000000: 841d 891d  ....');
  expect(screen.getByRole('button', { name: 'Choose a byte order' })).toBeDisabled();
  await pressButton('Byte order, Choose');
  await pressControl('radio', 'Bytes swapped');
  expect(screen.getByText('0x1D84 0x1D89')).toBeOnTheScreen();
});

test('the skipped lines of every reason can be viewed', async () => {
  await pasteLog(MIXED_SERIAL_LOG);
  await confirmFormat();
  await pressButton('4 lines skipped, 1 too wide');
  expect(screen.getByText('[0.060] STATUS=0xFFFF1F0B CTRL=0x01')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No value · 2 lines' })).toBeOnTheScreen();
});

test('Change format reads another register of the same log', async () => {
  await pasteLog(MIXED_SERIAL_LOG);
  await confirmFormat();
  await pressButton('Log options');
  await pressButton('Change format');
  await finishTasks();
  await pressButton('Register value, STATUS');
  await pressControl('radio', 'CTRL');
  await confirmFormat();
  expect(getRowLabels()[1]).toBe('Line 3, 0x0003, OVF 1');
});

test('a source that the survey missed is skipped until any source is chosen', async () => {
  await pasteLog(buildLongLog('UART1 SR=0x1', 'UART2 SR=0x2'));
  expect(screen.getByRole('button', { name: '1 line skipped' })).toBeOnTheScreen();
  await pressButton('Log options');
  await pressButton('Change format');
  await finishTasks();
  await pressButton('Source, UART1 SR');
  await pressControl('radio', 'Any source');
  await confirmFormat();
  expect(getRowLabels()[1]).toBe('Line 2751, 0x0002, OVF 1, RDY 0');
});

test('cancelling the reading of another log keeps the loaded trace', async () => {
  const services = await pasteLog(LOG);
  services.clipboard.text = '1D84\n'.repeat(5_000);
  await pressButton('Log options');
  await pressButton('Paste another log');
  await finishTasks();

  // A clock that advances on every reading ends each time slice after one step.
  let time = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Decode' })));
  expect(screen.getByRole('progressbar', { name: 'Reading the log' })).toBeOnTheScreen();
  clock.mockRestore();

  await pressButton('Cancel');
  await finishTasks();
  expect(screen.getByText('5 samples · Status')).toBeOnTheScreen();
});

test.each([
  ['', /^The clipboard has no text/],
  ['Nothing to see', /^No register values were found/],
  ['0x12345678', /^The values are wider than 16 bits/],
])('pasting %j names the problem', async (text, message) => {
  await pasteLog(text);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a file over the size limit is refused', async () => {
  const { services } = await openTraceScreen();
  services.filePicker.queueFile('huge.log', '0'.repeat(25_000_001));
  await pressButton('Choose file');
  expect(screen.getByText(/^This log is larger than the 25 MB limit/)).toBeOnTheScreen();
});
