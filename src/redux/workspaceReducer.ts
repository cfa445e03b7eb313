import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import type { Workspace } from '../utils/model/workspace';
import { draftReducer } from './draft/draftSlice';
import { importJobsReducer } from './imports/importJobsSlice';
import { preferencesReducer } from './preferences/preferencesSlice';
import { fieldsReducer } from './projects/fieldsSlice';
import { projectsReducer } from './projects/projectsSlice';
import { referencesReducer } from './references/referencesSlice';
import { reviewsReducer } from './reviews/reviewsSlice';
import { savedFilesReducer } from './savedFiles/savedFilesSlice';
import { templatesReducer } from './templates/templatesSlice';
import { versionsReducer } from './versions/versionsSlice';

export const workspaceReducer: Reducer<Workspace> = combineReducers({
  projects: projectsReducer,
  fields: fieldsReducer,
  references: referencesReducer,
  versions: versionsReducer,
  reviews: reviewsReducer,
  templates: templatesReducer,
  savedFiles: savedFilesReducer,
  importJobs: importJobsReducer,
  preferences: preferencesReducer,
  draft: draftReducer,
});
