import { useAppNavigation } from '../navigation/routes';

/** `navigation.goBack` pops whichever screen is on top, so a double tap would also pop the one below. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return function goBack() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
