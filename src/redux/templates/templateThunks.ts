import { createId } from '../../utils/model/createId';
import { createTimestamp } from '../../utils/model/primitives';
import { createUniqueName } from '../../utils/text/names';
import { copyFields } from '../../utils/workspace/copyRecords';
import { selectFields, selectLayoutOwner, selectOwnerName } from '../layout/layoutSelectors';
import type { AppThunk } from '../types';
import { templateAdded } from '../workspaceActions';

/** Creates a user template from the layout of a project, template or recipe, and returns its id. */
export function saveAsTemplate(ownerId: string, name: string): AppThunk<string> {
  return (dispatch, getState) => {
    const owner = selectLayoutOwner(getState(), ownerId);
    if (!owner) throw new Error(`ownerId must identify a project, template or recipe, received ${ownerId}`);

    const createdAt = createTimestamp();
    const template = {
      id: createId(),
      name,
      description: owner.description,
      builtIn: false,
      width: owner.width,
      currentValue: owner.currentValue,
      fields: copyFields(selectFields(getState(), ownerId)),
      favorite: false,
      createdAt,
      updatedAt: createdAt,
    };
    dispatch(templateAdded({ template }));
    return template.id;
  };
}

/** Copies a user template or a recipe, and returns the id of the copy. */
export function duplicateTemplate(templateId: string): AppThunk<string> {
  return (dispatch, getState) => {
    const sourceName = selectOwnerName(getState(), templateId);
    const templateNames = Object.values(getState().workspace.templates).map(({ name }) => name);
    const name = createUniqueName(sourceName, new Set([sourceName, ...templateNames]), 'copy');
    return dispatch(saveAsTemplate(templateId, name));
  };
}
