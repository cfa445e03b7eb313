import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../component/EmptyState';
import { SegmentedControl } from '../../component/inputs/SegmentedControl';
import { useIsViewportShort } from '../../component/keyboard/KeyboardProvider';
import { FixedContent } from '../../component/layout/FixedContent';
import { ScrollContent } from '../../component/layout/ScrollContent';
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks';
import { selectLayout, selectOwnerName, selectRegisterValue } from '../../redux/layout/layoutSelectors';
import { setRegisterValue } from '../../redux/layout/valueThunks';
import { getMaxValue } from '../../utils/bits/fieldMath';
import { formatHex } from '../../utils/bits/formatValue';
import { evaluateBytesForm, type BytesForm } from '../../utils/inspector/bytesForm';
import { evaluateOperation, type OperationForm } from '../../utils/inspector/operations';
import { listWritableFields, previewWrite, type WriteRequests } from '../../utils/inspector/previewWrite';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useGoBack } from '../shared/useGoBack';
import { BytesTab } from './BytesTab';
import { OperationsTab } from './OperationsTab';
import { ResultBar } from './ResultBar';
import { WriteTab } from './WriteTab';

const TABS = [
  { value: 'operations', label: 'Operations' },
  { value: 'bytes', label: 'Bytes' },
  { value: 'write', label: 'Write' },
] as const;

type Tab = (typeof TABS)[number]['value'];

export function InspectorScreen({ route }: RouteProps<'Inspector'>): ReactNode {
  const { ownerId } = route.params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isViewportShort = useIsViewportShort();
  const goBack = useGoBack();
  const ownerName = useAppSelector((state) => selectOwnerName(state, ownerId));
  const layout = useAppSelector((state) => selectLayout(state, ownerId));
  // Read once, so that a second tap on Apply during the exit animation cannot apply the operation twice.
  const [registerValue] = useState(() => selectRegisterValue(store.getState(), ownerId));

  const [tab, setTab] = useState<Tab>('operations');
  const [operationForm, setOperationForm] = useState<OperationForm>({
    operator: 'and',
    operandText: formatHex(getMaxValue(layout.width)),
    shiftText: '1',
  });
  const [bytesForm, setBytesForm] = useState<BytesForm>({
    byteOrder: 'LE',
    valueText: formatHex(registerValue, layout.width),
    decodeEntry: { input: 'bytes', text: '' },
  });
  const [writeRequests, setWriteRequests] = useState<WriteRequests>({});

  const operationResult = evaluateOperation(operationForm, registerValue, layout);
  const writePreview = previewWrite(layout, registerValue, writeRequests);
  const isWriteEmpty = tab === 'write' && listWritableFields(layout).length === 0;
  const resultValuesByTab: Record<Tab, bigint | null> = {
    operations: operationResult.status === 'valid' ? operationResult.value : null,
    bytes: evaluateBytesForm(bytesForm, layout.width).resultValue,
    write: writePreview.plan?.stateAfter ?? null,
  };
  const resultValue = resultValuesByTab[tab];

  function applyResult(): void {
    if (resultValue === null) return;
    dispatch(setRegisterValue(ownerId, resultValue));
    goBack();
  }

  const tabProps = { layout, registerValue };
  return (
    <AppScreen
      title="Inspector"
      subtitle={ownerName}
      footer={
        !isWriteEmpty && (
          <ResultBar
            width={layout.width}
            onApply={applyResult}
            {...(tab === 'write'
              ? {
                  label: 'Safe value to write',
                  value: writePreview.plan?.writeValue ?? null,
                  applyLabel: 'Simulate write',
                }
              : { label: 'Result', value: resultValue, applyLabel: 'Apply to canvas' })}
          />
        )
      }
    >
      {!isViewportShort && (
        <FixedContent>
          <SegmentedControl
            accessibilityLabel="Inspector"
            segmentRole="tab"
            segments={TABS}
            value={tab}
            onChange={setTab}
          />
        </FixedContent>
      )}
      {isWriteEmpty ? (
        <EmptyState
          icon="pencil-off-outline"
          title="Nothing to write"
          message="This layout has no writable field. Add one, or change a field’s access."
        />
      ) : (
        <ScrollContent key={tab}>
          {tab === 'operations' && (
            <OperationsTab
              {...tabProps}
              form={operationForm}
              result={operationResult}
              onChange={setOperationForm}
            />
          )}
          {tab === 'bytes' && <BytesTab {...tabProps} form={bytesForm} onChange={setBytesForm} />}
          {tab === 'write' && (
            <WriteTab
              {...tabProps}
              requests={writeRequests}
              preview={writePreview}
              onChange={setWriteRequests}
            />
          )}
        </ScrollContent>
      )}
    </AppScreen>
  );
}
