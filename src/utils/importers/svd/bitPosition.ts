import noop from 'lodash/noop';

import { createBitRange, formatBitRange, getFieldWidth, type BitRange } from '../../bits/bitRange';
import type { ReportAdjustment } from '../rawRegister';
import type { SvdProperties } from './svdElement';
import { parseSvdInteger } from './svdNumber';

const BIT_RANGE_PATTERN = /^\[?\s*(\d+)\s*(?::\s*(\d+)\s*)?\]?$/;

const NO_POSITION: SvdProperties = {
  bitOffset: undefined,
  bitWidth: undefined,
  lsb: undefined,
  msb: undefined,
  bitRange: undefined,
};

function parseBounds(lsbText: string | undefined, msbText: string | undefined): BitRange | null {
  const lsb = parseSvdInteger(lsbText);
  const msb = parseSvdInteger(msbText);
  return lsb === null || msb === null ? null : { lsb, msb };
}

function parseOffsetAndWidth({ bitOffset, bitWidth }: SvdProperties): BitRange | null {
  const lsb = parseSvdInteger(bitOffset);
  const fieldWidth = parseSvdInteger(bitWidth);
  return lsb === null || !fieldWidth ? null : { lsb, msb: lsb + fieldWidth - 1 };
}

/** Reads each notation that the field uses. A result is as written, so its `lsb` can exceed its `msb`. */
function listPositions(properties: SvdProperties): BitRange[] {
  const { lsb, msb, bitRange } = properties;
  const match = bitRange === undefined ? null : BIT_RANGE_PATTERN.exec(bitRange);
  return [
    parseOffsetAndWidth(properties),
    match && parseBounds(match[2] ?? match[1], match[1]),
    parseBounds(lsb, msb),
  ].filter((position) => position !== null);
}

export function convertBitPosition(properties: SvdProperties, report: ReportAdjustment): BitRange | null {
  const positions = listPositions(properties);
  const position = positions[0];
  if (!position) {
    const bit =
      properties.bitWidth === undefined ? parseBounds(properties.bitOffset, properties.bitOffset) : null;
    if (bit) report('No bitWidth is given, so it’s read as 1 bit.');
    return bit;
  }

  const bitRange = createBitRange(position.lsb, position.msb);
  const otherPosition = positions.find(({ lsb, msb }) => lsb !== bitRange.lsb || msb !== bitRange.msb);
  if (otherPosition === position) {
    report(`${formatBitRange(position)} is read as ${formatBitRange(bitRange)}.`);
  } else if (otherPosition) {
    report(`${formatBitRange(bitRange)} is used, but the file also gives ${formatBitRange(otherPosition)}.`);
  }
  return bitRange;
}

/** Restates the position that a derived field inherits in the notation of `own`, which can give half of it. */
export function getBitPositionOverrides(own: SvdProperties, base: SvdProperties): SvdProperties {
  const hasBounds = (own.lsb ?? own.msb) !== undefined;
  if (own.bitRange !== undefined) return NO_POSITION;
  if (!hasBounds && (own.bitOffset ?? own.bitWidth) === undefined) return {};

  const baseRange = convertBitPosition(base, noop);
  if (!baseRange) return NO_POSITION;
  return hasBounds
    ? { ...NO_POSITION, lsb: String(baseRange.lsb), msb: String(baseRange.msb) }
    : { ...NO_POSITION, bitOffset: String(baseRange.lsb), bitWidth: String(getFieldWidth(baseRange)) };
}
