import { formatBitRange, type BitRange } from '../bits/bitRange';

/** Names a field in a message: "MODE [6:4]". */
export function formatFieldLabel(field: BitRange & { name: string }): string {
  return `${field.name} ${formatBitRange(field)}`;
}
