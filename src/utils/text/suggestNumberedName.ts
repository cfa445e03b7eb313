/** Returns `prefix` and the number after the highest one in use: "v3" if `records` are named "v1" and "v2". */
export function suggestNumberedName(prefix: string, records: readonly { name: string }[]): string {
  const highestNumber = records
    .map(({ name }) => (name.startsWith(prefix) ? name.slice(prefix.length) : ''))
    .filter((suffix) => /^\d{1,6}$/.test(suffix))
    .reduce((max, digits) => Math.max(max, Number(digits)), 0);
  return `${prefix}${highestNumber + 1}`;
}
