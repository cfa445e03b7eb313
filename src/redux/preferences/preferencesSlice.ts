import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import xor from 'lodash/xor';

import { EMPTY_WORKSPACE } from '../../utils/model/workspace';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: EMPTY_WORKSPACE.preferences,
  reducers: {
    backupCompleted(preferences, { payload }: PayloadAction<{ completedAt: string }>) {
      preferences.lastBackupAt = payload.completedAt;
    },
    recipeFavoriteToggled(preferences, { payload }: PayloadAction<{ recipeId: string }>) {
      preferences.favoriteRecipeIds = xor(preferences.favoriteRecipeIds, [payload.recipeId]);
    },
  },
});

export const { backupCompleted, recipeFavoriteToggled } = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
