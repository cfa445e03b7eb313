import { usePreventRemove } from '@react-navigation/native';

import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useAppNavigation } from '../navigation/routes';

type DiscardPrompt = { title: string; message: string; cancelLabel: string };

/** While `hasInput`, asks before a swipe leaves the flow. Returns `onBack` behind the same question. */
export function useDiscardGuard(hasInput: boolean, prompt: DiscardPrompt, onBack: () => void): () => void {
  const navigation = useAppNavigation();
  const overlay = useOverlay();

  async function confirmDiscard(onConfirm: () => void): Promise<void> {
    if (await overlay.confirmAction({ ...prompt, confirmLabel: 'Discard', isDestructive: true })) onConfirm();
  }

  usePreventRemove(
    hasInput,
    ({ data: { action } }) => void confirmDiscard(() => navigation.dispatch(action)),
  );
  return hasInput ? () => void confirmDiscard(onBack) : onBack;
}
