import {
  generateNoiseLog,
  generateSensorLog,
  generateXxdDump,
  MIXED_SERIAL_LOG,
} from '../../../dev/samples/sampleTraces';
import { test } from '../support/fixtures';
import { createBlankProject, openTool } from '../support/openProjectTool';
import { openTraceScreen, pickLog } from '../support/openTrace';

const TWO_SENSOR_LOG = ['1880', '0C40', '1884', '0C44', '1D89']
  .map((digits, index) => `[ 12.${index}0] tmp102 1-004${8 + (index % 2)}: status 0x${digits}`)
  .join('\n');

test('trace of a sensor', { tag: '@main' }, async ({ app, captureScreen }) => {
  await openTraceScreen(app, 'Thermal status');
  await captureScreen('trace-source');
  await pickLog(app, generateSensorLog(2_048, 1_424));
  await app.tap('Next change');
  await captureScreen('trace-lanes');
});

test('trace sheets', async ({ app, captureScreen }) => {
  await openTraceScreen(app, 'Thermal status');
  await pickLog(app, generateSensorLog(2_048, 1_424));
  await app.tap('Filter');
  await app.tap('Field, TEMP');
  await app.tap('OVF', 'radio');
  await captureScreen('trace-filter');
  await app.tap('Apply filter');
  await app.tap('Next change');
  await captureScreen('trace-filtered');
  await app.tap(/^Line 1424/);
  await captureScreen('trace-sample');
  await app.tap('Close');
  await app.tap('Export CSV');
  await captureScreen('trace-export');
  await app.tap('Close');
  await app.tap('Filter');
  await app.tap('Greater than', 'radio');
  await app.tap('Choose value');
  await app.tap('Set', 'radio');
  await captureScreen('trace-no-match');
});

test('trace of a mixed serial log', { tag: '@main' }, async ({ app, captureScreen }) => {
  await openTraceScreen(app, 'Thermal status');
  await pickLog(app, MIXED_SERIAL_LOG);
  await captureScreen('trace-format');
  await app.tap('Decode');
  await app.tap('Next change');
  await captureScreen('trace-short');
  await app.tap(/lines skipped/);
  await captureScreen('trace-skipped');
});

test('trace questions and failures', async ({ app, captureScreen }) => {
  await openTraceScreen(app, 'DMA control');
  await pickLog(app, generateXxdDump(8));
  await captureScreen('trace-format-dump');
  await app.tap('Byte order, Choose');
  await captureScreen('trace-byte-order');
  await app.tap('Little-endian bytes', 'radio');
  await captureScreen('trace-format-dump-answered');
  await app.tap('Close');
  await pickLog(app, '1984\n1009\n1010');
  await captureScreen('trace-format-radix');
  await app.tap('Close');
  await pickLog(app, 'No numbers here.');
  await captureScreen('trace-failure');
});

test('trace of several sources', async ({ app, captureScreen }) => {
  await openTraceScreen(app, 'Thermal status');
  await pickLog(app, TWO_SENSOR_LOG);
  await app.tap('Source, tmp102 1 0048 status');
  await captureScreen('trace-sources');
  await app.tap('tmp102 1 0048 status', 'radio');
  await captureScreen('trace-format-source');
  await app.tap('Decode');
  await app.tap('Log options');
  await captureScreen('trace-options');
  await app.tap('Close');
  await app.tap(/lines skipped/);
  await captureScreen('trace-skipped-source');
});

test('trace of a register without fields, then of another width', async ({ app, page, captureScreen }) => {
  await createBlankProject(app, page);
  await openTool(app, 'Trace');
  await pickLog(app, '0x0\n0x4\n0x4\nready');
  await captureScreen('trace-no-fields');
  await app.tap('Back');
  await openTool(app, 'Project settings');
  await app.tap('16 bits', 'radio');
  await app.tap('Save');
  await openTool(app, 'Trace');
  await captureScreen('trace-width-changed');
});

test('trace in progress', async ({ app, page, captureScreen }) => {
  await openTraceScreen(app, 'Thermal status');
  // Dropping the timer between two time slices pauses the reading.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    const hasProgress = () => /[1-9]\d?%/.test(document.body.innerText);
    window.setTimeout = (callback, delayMs) =>
      delayMs === 0 && hasProgress() ? 0 : startTimer(callback, delayMs);
  });
  await pickLog(app, '0x1D84\n'.repeat(1_000_000));
  await page.getByText(/^[1-9]\d?%$/).waitFor();
  await captureScreen('trace-progress');
});

for (const [stateName, projectName, query, width] of [
  ['trace-anomalies', 'DMA control', 'sample', 32],
  ['trace-64-flags', '64 flags', 'sample=large', 64],
  ['trace-widest-field', 'Widest field', 'sample=large', 64],
  ['trace-long-names', /^Longest names/, 'sample=large', 64],
]) {
  test(stateName, { tag: '@main' }, async ({ app, captureScreen }) => {
    await openTraceScreen(app, projectName, query);
    await pickLog(app, generateNoiseLog(40, width));
    await app.tap('Zoom in');
    await app.tap('Next change');
    await captureScreen(stateName);
  });
}
