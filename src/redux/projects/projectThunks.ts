import { createTimestamp } from '../../utils/model/primitives';
import type { RegisterWidth } from '../../utils/model/register';
import { deriveSymbolPrefix } from '../../utils/model/symbolPrefix';
import type { Template } from '../../utils/model/template';
import { createUniqueName } from '../../utils/text/names';
import { copyProjectBundle } from '../../utils/workspace/copyRecords';
import { createProjectBundle } from '../../utils/workspace/createProjectBundle';
import { selectProjectReferences } from '../references/referenceSelectors';
import { selectProjectReviews } from '../reviews/reviewSelectors';
import type { AppThunk } from '../types';
import { selectProjectVersions } from '../versions/versionSelectors';
import { projectAdded } from '../workspaceActions';

/** Returns the id of the new project. Without a `template` it has no fields. */
export function createProject(name: string, width: RegisterWidth, template?: Template): AppThunk<string> {
  return (dispatch) => {
    const register = {
      name,
      width,
      fields: template?.fields ?? [],
      description: template?.description ?? '',
      groupName: null,
      address: null,
      symbolPrefix: deriveSymbolPrefix(name),
    };
    const bundle = createProjectBundle(register, template?.id);
    dispatch(projectAdded({ bundle }));
    return bundle.project.id;
  };
}

/** Copies a project with its references, versions and reviews. */
export function duplicateProject(projectId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { projects, fields } = state.workspace;
    const project = projects[projectId];
    if (!project) return;

    const usedNames = new Set(Object.values(projects).map(({ name }) => name));
    const name = createUniqueName(project.name, usedNames, 'copy');
    const createdAt = createTimestamp();
    const bundle = copyProjectBundle({
      project: { ...project, name, favorite: false, createdAt, updatedAt: createdAt },
      fields: fields[projectId] ?? [],
      references: selectProjectReferences(state, projectId),
      versions: selectProjectVersions(state, projectId),
      reviews: selectProjectReviews(state, projectId),
    });
    dispatch(projectAdded({ bundle }));
  };
}
