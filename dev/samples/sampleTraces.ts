import times from 'lodash/times';

import { formatHex } from '../../src/utils/bits/formatValue';
import { generateValue } from './generateWorkspace';

const SAMPLE_INTERVAL_SECONDS = 0.01;
/** STATE and RDY of the sensor recipe: IDLE, CONVERT twice as long, DONE with RDY set, IDLE. */
const SENSOR_PHASES = [0b0000, 0b0100, 0b0100, 0b1001, 0b0000];
const OVERFLOW_BIT = 0b0010;

function formatLogLine(lineIndex: number, message: string): string {
  return `[${(lineIndex * SAMPLE_INTERVAL_SECONDS).toFixed(3)}] ${message}`;
}

/** A serial log for the sensor recipe. OVF is set on line `faultLineNumber` alone. */
export function generateSensorLog(lineCount: number, faultLineNumber: number): string {
  return times(lineCount, (lineIndex) => {
    const progress = lineIndex / lineCount;
    const temperatureSteps = Math.round(16 * (27.75 - 3.25 * Math.cos(progress * 4.2)));
    const phaseBits = SENSOR_PHASES[Math.floor(progress * SENSOR_PHASES.length)] ?? 0;
    const overflowBit = lineIndex + 1 === faultLineNumber ? OVERFLOW_BIT : 0;
    const registerValue = BigInt((temperatureSteps << 4) | phaseBits | overflowBit);
    return formatLogLine(lineIndex, `STATUS=${formatHex(registerValue, 16)}`);
  }).join('\n');
}

/** One arbitrary value a line, so that every field changes on nearly every sample. */
export function generateNoiseLog(lineCount: number, width: number): string {
  return times(lineCount, (lineIndex) => formatHex(generateValue(lineIndex, width), width)).join('\n');
}

/** An xxd dump of arbitrary bytes, 16 a line. */
export function generateXxdDump(lineCount: number): string {
  return times(lineCount, (lineIndex) => {
    const words = times(8, (index) =>
      generateValue(lineIndex * 8 + index, 16)
        .toString(16)
        .padStart(4, '0'),
    );
    return `${(lineIndex * 16).toString(16).padStart(8, '0')}: ${words.join(' ')}  ................`;
  }).join('\n');
}

/** A Saleae Logic 2 export of arbitrary SPI bytes, one a row. */
export function generateSpiExport(rowCount: number): string {
  const rows = times(rowCount, (rowIndex) => {
    const startTime = (rowIndex * SAMPLE_INTERVAL_SECONDS).toFixed(6);
    return `"SPI","result",${startTime},8e-06,0x00,${formatHex(generateValue(rowIndex, 8), 8)}`;
  });
  return ['name,type,start_time,duration,"mosi","miso"', ...rows].join('\n');
}

/** Two registers, unrelated lines, a garbled value and a value wider than 16 bits. */
export const MIXED_SERIAL_LOG = [
  '*** Booting sensor node ***',
  '[0.010] STATUS=0x1880 CTRL=0x01',
  '[0.020] STATUS=0x1884 CTRL=0x03',
  '[0.025] i2c: arbitration lost, retrying',
  '[0.030] STATUS=0x1D84 CTRL=0x03',
  '[0.040] STATUS=0x1D8\uFFFD9 CTRL=0x03',
  '[0.050] STATUS=0x1D89 CTRL=0x01',
  '[0.060] STATUS=0xFFFF1F0B CTRL=0x01',
  '[0.070] STATUS=0x1F0B CTRL=0x01',
  '[0.080] STATUS=0x1F09 CTRL=0x00',
].join('\r\n');
