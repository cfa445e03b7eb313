import { MAX_REGISTER_WIDTH } from '../model/limits';
import { parseValue } from './parseValue';

/** Parses a small typed number, such as a bit index. Returns `null` unless it is from 0 to `max`. */
export function parseInteger(text: string, max: number): number | null {
  const result = parseValue(text, 10, MAX_REGISTER_WIDTH);
  return result.status === 'valid' && result.value <= BigInt(max) ? Number(result.value) : null;
}
