import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useAppNavigation } from '../navigation/routes';

/**
 * Asks before a changed form is left, and calls `onDiscard` if the user agrees.
 * Returns a function to call after saving, which lets the next navigation through.
 */
export function useFormGuard(isChanged: boolean, onDiscard?: () => void): () => void {
  const navigation = useAppNavigation();
  const overlay = useOverlay();
  const isExitAllowedRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await overlay.confirmAction({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard?.();
    return isConfirmed;
  }

  usePreventRemove(isChanged, ({ data: { action } }) => {
    if (isExitAllowedRef.current) navigation.dispatch(action);
    else void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
