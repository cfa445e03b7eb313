import { buildField, buildLayout } from '../../../test/support/layoutFactories';
import { analyzeValues, parseTraceText } from '../../../test/support/traceFactories';
import { SENSOR_STATUS_RECIPE } from '../recipes/sensorStatus';
import { runTaskSync } from '../tasks/runTask';
import { analyzeTrace } from './analyzeTrace';
import { generateTraceCsv } from './generateTraceCsv';

function exportRows(analysis, rows) {
  return runTaskSync(generateTraceCsv(analysis, Uint32Array.from(rows))).split('\r\n');
}

test('exports the raw value, choice and scaled value of each field', () => {
  const trace = parseTraceText('boot\n[1.5] SR=0x1D84\n[2.5] SR=0x1D84\n[3.5] SR=0xFFB9');
  expect(exportRows(runTaskSync(analyzeTrace(trace, SENSOR_STATUS_RECIPE)), [0, 2])).toEqual([
    '\uFEFFSample,Line,Time,Value,TEMP,TEMP (°C),STATE,STATE (choice),OVF,RDY,Anomalies',
    '1,2,1.5,0x1D84,472,29.5,1,CONVERT,0,0,',
    '3,4,3.5,0xFFB9,4091,-0.3125,2,DONE,0,1,',
    '',
  ]);
});

test('writes a wide field in hex and names anomalies', () => {
  const analysis = analyzeValues(buildLayout(64, ['DATA[62:0]']), [2n ** 64n - 1n]);
  expect(exportRows(analysis, [0])[1]).toBe(
    '1,1,,0xFFFFFFFFFFFFFFFF,0x7FFFFFFFFFFFFFFF,Unassigned bit 63 set.',
  );
});

test('a choice label that looks like a formula stays text', () => {
  const field = buildField('OP[7:0]', { choices: [{ value: '0x1', label: '=1+1' }] });
  expect(exportRows(analyzeValues(buildLayout(8, [field]), [1]), [0])[1]).toBe('1,1,,0x01,1,"\'=1+1",');
});
