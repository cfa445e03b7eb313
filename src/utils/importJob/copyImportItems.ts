import type { ProjectBundle } from '../model/projectBundle';
import type { Template } from '../model/template';
import { verifyReferenceStatus } from '../references/recheckReference';
import { copyProjectBundle, copyTemplate } from '../workspace/copyRecords';
import { createProjectBundle } from '../workspace/createProjectBundle';
import type { PlannedItem } from './planImport';

/** `createdIds` has the order of the planned items. */
export type ItemCopies = { bundles: ProjectBundle[]; templates: Template[]; createdIds: string[] };

/** Maps the source id of each template that is already imported to the id of its copy. */
export function mapTemplateIds(plannedItems: readonly PlannedItem[]): Map<string, string> {
  const templateIds = new Map<string, string>();
  for (const { item, createdId } of plannedItems) {
    if (item.content.kind === 'template' && createdId) templateIds.set(item.content.template.id, createdId);
  }
  return templateIds;
}

function verifyStatuses(bundle: ProjectBundle): ProjectBundle {
  const layout = { width: bundle.project.width, fields: bundle.fields };
  return {
    ...bundle,
    references: bundle.references.map((reference) => verifyReferenceStatus(reference, layout)),
  };
}

/** Creates records with new ids and the planned names. Adds each copied template to `templateIds`. */
export function copyImportItems(
  plannedItems: readonly PlannedItem[],
  templateIds: Map<string, string>,
): ItemCopies {
  const bundles: ProjectBundle[] = [];
  const templates: Template[] = [];

  const createdIds = plannedItems.map(({ item: { content }, name }) => {
    if (content.kind === 'template') {
      const template = { ...copyTemplate(content.template), name };
      templates.push(template);
      templateIds.set(content.template.id, template.id);
      return template.id;
    }
    const bundle =
      content.kind === 'project'
        ? copyProjectBundle(verifyStatuses(content.bundle))
        : createProjectBundle(content.register);
    const oldTemplateId = bundle.project.sourceTemplateId;
    const sourceTemplateId = oldTemplateId && (templateIds.get(oldTemplateId) ?? oldTemplateId);
    bundles.push({ ...bundle, project: { ...bundle.project, name, sourceTemplateId } });
    return bundle.project.id;
  });
  return { bundles, templates, createdIds };
}
