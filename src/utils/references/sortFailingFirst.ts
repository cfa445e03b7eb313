import partition from 'lodash/partition';

import type { ReferenceInput } from '../model/reference';

/** The sort is stable. */
export function sortFailingFirst(references: readonly ReferenceInput[]): ReferenceInput[] {
  return partition(references, (reference) => reference.lastStatus === 'fail').flat();
}
