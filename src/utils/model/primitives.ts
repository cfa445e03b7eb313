import * as v from 'valibot';

import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from './limits';

/** Every launch validates every record, and on Hermes one step is faster than a pipe of two. */
export function createPatternSchema(pattern: RegExp): v.GenericSchema<string> {
  return v.custom<string>((input) => typeof input === 'string' && pattern.test(input));
}

export const IdSchema = createPatternSchema(/^[A-Za-z0-9][\w-]{0,63}$/);

/** `0x` and up to 16 upper-case digits, unpadded, so equal values have equal strings. */
export const HexStringSchema = createPatternSchema(/^0x(?:0|[1-9A-F][0-9A-F]{0,15})$/);

const TIMESTAMP_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

/** Outputs UTC in one fixed format, because records are sorted by comparing their timestamps as text. */
export const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
  v.transform((timestamp) => new Date(timestamp).toISOString()),
  v.length(TIMESTAMP_LENGTH),
);

export const NameSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH));

export const DescriptionSchema = v.pipe(v.string(), v.maxLength(MAX_DESCRIPTION_LENGTH));

export function createTimestamp(): string {
  return new Date().toISOString();
}
