import * as v from 'valibot';

const JSON_SCALAR_PATTERN = String.raw`"(?:[^"\\]|\\.)*"|\w+`;

/**
 * Returns the first scalar property named `propertyName` in `rawValue`, if it is complete and passes `schema`.
 * `rawValue` may be truncated JSON, which `JSON.parse` rejects as a whole.
 */
export function salvageProperty<Value>(
  rawValue: string | null,
  propertyName: string,
  schema: v.GenericSchema<unknown, Value>,
): Value | undefined {
  const match = new RegExp(`"${propertyName}":(${JSON_SCALAR_PATTERN})[,}]`).exec(rawValue ?? '');
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), match?.[1]);
  return result.success ? result.output : undefined;
}
