import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '../../redux/hooks';
import type { RootState } from '../../redux/types';

/**
 * Like `useAppSelector`, but keeps its last result while the screen is covered. Screens stay mounted under the
 * Workbench, where they would otherwise render again on each toggled bit.
 */
export function useFocusedSelector<Result>(selector: (state: RootState) => Result): Result {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
