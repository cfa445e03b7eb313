import type { MenuItem } from '../../component/overlay/MenuSheet';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useShowToast } from '../../component/overlay/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsProject, selectOwnerName } from '../../redux/layout/layoutSelectors';
import { saveAsTemplate } from '../../redux/templates/templateThunks';
import { useAppNavigation } from '../navigation/routes';

/** Returns a function that shows the destinations and commands that do not fit in the toolbar. */
export function useMoreMenu(ownerId: string, onSelectBits: () => void): () => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const overlay = useOverlay();
  const showToast = useShowToast();
  const ownerName = useAppSelector((state) => selectOwnerName(state, ownerId));
  const isProject = useAppSelector((state) => selectIsProject(state, ownerId));

  async function promptTemplateName(): Promise<void> {
    const name = await overlay.promptName({
      title: 'Save as template',
      message: 'The template gets its own copy of the fields.',
      initialName: ownerName,
      confirmLabel: 'Save',
    });
    if (name === undefined) return;
    dispatch(saveAsTemplate(ownerId, name));
    showToast({ message: 'Saved to Templates' });
  }

  const params = { projectId: ownerId };
  const projectItems: MenuItem[] = [
    {
      label: 'Versions',
      description: 'Save, compare and restore',
      icon: 'history',
      onPress: () => navigation.navigate('Versions', params),
    },
    {
      label: 'Reviews',
      description: 'Decisions, checklists and evidence',
      icon: 'clipboard-check-outline',
      onPress: () => navigation.navigate('Reviews', params),
    },
    {
      label: 'Trace',
      description: 'Decode every value in a log',
      icon: 'square-wave',
      onPress: () => navigation.navigate('Trace', params),
    },
    {
      label: 'Merge from project',
      icon: 'source-merge',
      onPress: () => navigation.navigate('Merge', params),
    },
    { label: 'Save as template', icon: 'view-grid-plus-outline', onPress: promptTemplateName },
  ];
  const commonItems: MenuItem[] = [
    { label: 'Select bits', icon: 'select-drag', onPress: onSelectBits },
    {
      label: isProject ? 'Project settings' : 'Template settings',
      icon: 'tune-variant',
      onPress: () => navigation.navigate('Settings', { ownerId }),
    },
  ];

  return () =>
    overlay.showMenu({
      title: ownerName,
      items: isProject ? [...projectItems, ...commonItems] : commonItems,
    });
}
