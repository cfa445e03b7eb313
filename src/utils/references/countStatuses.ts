import type { ReferenceInput, ReferenceStatus } from '../model/reference';

export type StatusCounts = Record<ReferenceStatus, number>;

export function countStatuses(references: readonly ReferenceInput[]): StatusCounts {
  const statusCounts = { unchecked: 0, pass: 0, fail: 0, stale: 0 };
  for (const reference of references) statusCounts[reference.lastStatus]++;
  return statusCounts;
}
