import type { MenuItem } from '../../component/overlay/MenuSheet';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useShowToast } from '../../component/overlay/ToastProvider';
import { useAppDispatch } from '../../redux/hooks';
import { editLayout } from '../../redux/layout/editLayout';
import { duplicateProject } from '../../redux/projects/projectThunks';
import { duplicateTemplate } from '../../redux/templates/templateThunks';
import { templateDeleted } from '../../redux/workspaceActions';
import { isTemplate, type LayoutOwner } from '../../utils/model/layoutOwner';
import type { Project } from '../../utils/model/project';
import type { Template } from '../../utils/model/template';
import { useAppNavigation } from '../navigation/routes';
import { useDeleteProjects } from './useDeleteProjects';

/** Returns a function that shows the commands for a project, template or recipe. */
export function useOwnerMenu(onSelectProject?: (projectId: string) => void): (owner: LayoutOwner) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const overlay = useOverlay();
  const showToast = useShowToast();
  const deleteProjects = useDeleteProjects();

  async function renameOwner(owner: LayoutOwner): Promise<void> {
    const title = isTemplate(owner) ? 'Rename template' : 'Rename project';
    const name = await overlay.promptName({ title, initialName: owner.name, confirmLabel: 'Rename' });
    if (name !== undefined) dispatch(editLayout(owner.id, { name }));
  }

  function duplicateOwner(owner: LayoutOwner): void {
    if (isTemplate(owner)) dispatch(duplicateTemplate(owner.id));
    else dispatch(duplicateProject(owner.id));
    showToast({ message: `Added a copy to ${isTemplate(owner) ? 'Templates' : 'Projects'}` });
  }

  async function deleteTemplate(template: Template): Promise<void> {
    const isConfirmed = await overlay.confirmAction({
      title: `Delete “${template.name}”?`,
      message: 'This can’t be undone. Projects made from the template are not affected.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(templateDeleted({ templateId: template.id }));
  }

  function getEditItems(owner: LayoutOwner): MenuItem[] {
    return [
      { label: 'Rename', icon: 'form-textbox', onPress: () => renameOwner(owner) },
      { label: 'Duplicate', icon: 'content-duplicate', onPress: () => duplicateOwner(owner) },
    ];
  }

  function getProjectItems(project: Project): MenuItem[] {
    const items = getEditItems(project);
    items.push({
      label: 'Project settings',
      icon: 'tune-variant',
      onPress: () => navigation.navigate('Settings', { ownerId: project.id }),
    });
    if (onSelectProject) {
      items.push({
        label: 'Select several',
        icon: 'checkbox-multiple-marked-outline',
        onPress: () => onSelectProject(project.id),
      });
    }
    return [
      ...items,
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => deleteProjects([project.id]),
      },
    ];
  }

  function getTemplateItems(template: Template): MenuItem[] {
    const editTemplate = (ownerId: string): void => navigation.navigate('Workbench', { ownerId });
    const createItem: MenuItem = {
      label: 'Create project',
      icon: 'plus',
      onPress: () => navigation.navigate('NewProject', { templateId: template.id }),
    };
    if (template.builtIn) {
      return [
        createItem,
        {
          label: 'Duplicate to edit',
          icon: 'content-duplicate',
          onPress: () => editTemplate(dispatch(duplicateTemplate(template.id))),
        },
      ];
    }
    return [
      createItem,
      { label: 'Edit', icon: 'pencil-outline', onPress: () => editTemplate(template.id) },
      ...getEditItems(template),
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => deleteTemplate(template),
      },
    ];
  }

  return (owner) =>
    overlay.showMenu({
      title: owner.name,
      items: isTemplate(owner) ? getTemplateItems(owner) : getProjectItems(owner),
    });
}
