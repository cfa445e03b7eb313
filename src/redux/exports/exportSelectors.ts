import { createSelector } from '@reduxjs/toolkit';

import type { ExportSource } from '../../utils/exporters/exportSource';
import { selectOwnerName } from '../layout/layoutSelectors';
import { selectProjectSnapshot } from '../projects/projectSelectors';
import { selectProjectReferences } from '../references/referenceSelectors';
import { selectProjectReviews } from '../reviews/reviewSelectors';
import type { RootState } from '../types';
import { selectProjectVersions } from '../versions/versionSelectors';

/** `versionId` is `null` for the current state. The result is `undefined` if the target does not exist. */
export const selectExportSource = createSelector(
  [
    selectOwnerName,
    selectProjectSnapshot,
    selectProjectVersions,
    selectProjectReferences,
    selectProjectReviews,
    (_state: RootState, _projectId: string, versionId: string | null) => versionId,
  ],
  (name, currentSnapshot, versions, references, reviews, versionId): ExportSource | undefined => {
    const versionIndex = versions.findIndex(({ id }) => id === versionId);
    const version = versions[versionIndex];
    const snapshot = versionId === null ? currentSnapshot : version?.snapshot;
    if (!snapshot) return undefined;
    return {
      register: { ...snapshot, name },
      versionName: version?.name ?? null,
      earlierVersions: versions.slice(versionIndex + 1),
      references,
      // Oldest first, so that a new review appends to the exported file.
      reviews: [...reviews].reverse(),
    };
  },
);
