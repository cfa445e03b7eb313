import { createId } from '../model/createId';
import type { ReferenceInput } from '../model/reference';
import type { Layout } from '../model/register';

export type ReferenceValues = Pick<ReferenceInput, 'name' | 'rawValue' | 'expected'>;

/** Creates an unchecked reference whose baseline is `layout`. */
export function createReference(
  projectId: string,
  { name, rawValue, expected }: ReferenceValues,
  layout: Layout,
  referenceId: string = createId(),
): ReferenceInput {
  return {
    id: referenceId,
    projectId,
    name,
    rawValue,
    expected,
    baselineMappings: layout.fields.map((field) => ({
      id: field.id,
      name: field.name,
      lsb: field.lsb,
      msb: field.msb,
    })),
    lastStatus: 'unchecked',
    lastCheckedAt: null,
    mismatches: [],
  };
}
