import * as v from 'valibot';

/**
 * Returns a schema that validates equal JSON inputs once and gives them one shared output. `v.cache` compares
 * objects by identity. The cache lasts until the current synchronous run ends, so it retains no memory.
 */
export function memoizeSchema<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<unknown, Output> {
  const outputsByJson = new Map<string, Output>();
  let lastOutput: Output;
  const LastOutputSchema = v.pipe(
    v.unknown(),
    v.transform(() => lastOutput),
  );

  function parseInput(input: unknown, json: string): Output | undefined {
    const result = v.safeParse(schema, input);
    if (!result.success) return undefined;

    if (outputsByJson.size === 0) void Promise.resolve().then(() => outputsByJson.clear());
    outputsByJson.set(json, result.output);
    return result.output;
  }

  return v.lazy((input) => {
    const json = JSON.stringify(input);
    const output = outputsByJson.get(json) ?? parseInput(input, json);
    // An invalid input runs through `schema` again, which reports its issues with their full path.
    if (output === undefined) return schema;

    lastOutput = output;
    return LastOutputSchema;
  });
}
