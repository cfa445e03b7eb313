import { isTemplate, type LayoutOwner } from '../../utils/model/layoutOwner';
import { recipeFavoriteToggled } from '../preferences/preferencesSlice';
import { projectFavoriteToggled } from '../projects/projectsSlice';
import { templateFavoriteToggled } from '../templates/templatesSlice';
import type { AppThunk } from '../types';

export function toggleFavorite(owner: LayoutOwner): AppThunk {
  return (dispatch) => {
    if (!isTemplate(owner)) dispatch(projectFavoriteToggled({ projectId: owner.id }));
    else if (owner.builtIn) dispatch(recipeFavoriteToggled({ recipeId: owner.id }));
    else dispatch(templateFavoriteToggled({ templateId: owner.id }));
  };
}
