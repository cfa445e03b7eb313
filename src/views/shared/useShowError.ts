import { useCallback } from 'react';

import { useShowToast } from '../../component/overlay/ToastProvider';
import { getUserMessage } from '../../utils/errors/UserFacingError';

/** Returns a function that shows a caught error as a toast. */
export function useShowError(): (error: unknown, fallbackMessage: string) => void {
  const showToast = useShowToast();
  return useCallback(
    (error, fallbackMessage) => showToast({ tone: 'error', message: getUserMessage(error, fallbackMessage) }),
    [showToast],
  );
}
