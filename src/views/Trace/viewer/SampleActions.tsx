import type { ReactNode } from 'react';

import { Button } from '../../../component/Button';
import { useShowToast } from '../../../component/overlay/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { setRegisterValue } from '../../../redux/layout/valueThunks';
import { selectCursorIndex } from '../../../redux/trace/traceSelectors';
import { formatHex } from '../../../utils/bits/formatValue';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import { getSampleValue } from '../../../utils/trace/trace';
import { useAppNavigation } from '../../navigation/routes';

type SampleActionsProps = { projectId: string; analysis: TraceAnalysis; isCompact: boolean };

/** The two buttons that act on the sample under the cursor. */
export function SampleActions({ projectId, analysis, isCompact }: SampleActionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const registerValue = getSampleValue(analysis.trace, useAppSelector(selectCursorIndex));
  const size = isCompact ? 'small' : 'regular';

  function applyToCanvas(): void {
    dispatch(setRegisterValue(projectId, registerValue));
    showToast({ message: `Canvas set to ${formatHex(registerValue, analysis.layout.width)}` });
  }

  return (
    <>
      <Button
        label="Save reference"
        variant="secondary"
        size={size}
        isExpanded
        onPress={() =>
          navigation.navigate('ReferenceEditor', { projectId, rawValue: formatHex(registerValue) })
        }
      />
      <Button label="Apply to canvas" size={size} isExpanded onPress={applyToCanvas} />
    </>
  );
}
