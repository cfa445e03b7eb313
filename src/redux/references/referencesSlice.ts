import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import type { ReferenceInput } from '../../utils/model/reference';
import { EMPTY_WORKSPACE } from '../../utils/model/workspace';
import { addRecords, deleteProjectRecords } from '../projects/projectRecords';
import { isLayoutEditAction, itemsImported, projectAdded, projectsDeleted } from '../workspaceActions';

type References = Record<string, ReferenceInput>;

/** Immer does not traverse a frozen result, which matters when one action replaces a thousand records. */
function replaceReferences(draft: References, replacements: ReferenceInput[]): References {
  const references = { ...original(draft) };
  addRecords(
    references,
    replacements.map((reference) => freeze(reference)),
  );
  return freeze(references);
}

const referencesSlice = createSlice({
  name: 'references',
  initialState: EMPTY_WORKSPACE.references,
  reducers: {
    referencesSaved(references, { payload }: PayloadAction<{ references: ReferenceInput[] }>) {
      return replaceReferences(references, payload.references);
    },
    referenceDeleted(references, { payload }: PayloadAction<{ referenceId: string; projectId: string }>) {
      delete references[payload.referenceId];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(projectAdded, (references, { payload }) => addRecords(references, payload.bundle.references))
      .addCase(itemsImported, (references, { payload }) => {
        for (const bundle of payload.bundles) addRecords(references, bundle.references);
      })
      .addCase(projectsDeleted, (references, { payload }) =>
        deleteProjectRecords(references, payload.projectIds),
      )
      .addMatcher(isLayoutEditAction, (references, { payload: { ownerId, changes } }) => {
        if (!changes.fields && !changes.width) return references;
        const staleReferences = Object.values(original(references) ?? references)
          .filter((reference) => reference.projectId === ownerId && reference.lastStatus !== 'stale')
          .map((reference): ReferenceInput => ({ ...reference, lastStatus: 'stale' }));
        return staleReferences.length > 0 ? replaceReferences(references, staleReferences) : references;
      });
  },
});

export const { referencesSaved, referenceDeleted } = referencesSlice.actions;
export const referencesReducer = referencesSlice.reducer;
