import { useShowToast } from '../../component/overlay/ToastProvider';
import { useAppDispatch } from '../../redux/hooks';
import { recheckReferences } from '../../redux/references/referenceThunks';
import { formatInteger } from '../../utils/text/formatCount';

/** Returns a function that rechecks the project's references and reports the result in a toast. */
export function useRecheckAll(projectId: string): () => void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return function recheckAll() {
    const { pass, fail } = dispatch(recheckReferences(projectId));
    showToast({
      tone: fail > 0 ? 'warning' : 'success',
      message: `${formatInteger(pass)} passed, ${formatInteger(fail)} failed`,
    });
  };
}
