import { useShowToast } from '../../component/overlay/ToastProvider';
import { copyText } from '../../redux/clipboardThunks';
import { useAppDispatch } from '../../redux/hooks';

/** Returns a function that copies `text` and confirms with "Copied <description>". */
export function useCopyText(): (text: string, description: string) => void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return (text, description) => {
    dispatch(copyText(text));
    showToast({ message: `Copied ${description}` });
  };
}
