import type { Project } from './project';
import type { Template } from './template';

/** A record that has a layout: a project, a user template or a recipe. */
export type LayoutOwner = Project | Template;

export function isTemplate(owner: LayoutOwner): owner is Template {
  return 'builtIn' in owner;
}
