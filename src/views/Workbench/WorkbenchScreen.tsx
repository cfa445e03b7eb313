import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { BottomBar } from '../../component/layout/BottomBar';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOwnerName, selectWidth } from '../../redux/layout/layoutSelectors';
import { toggleBit } from '../../redux/layout/valueThunks';
import { createBitRange, type BitRange } from '../../utils/bits/bitRange';
import type { Field } from '../../utils/model/field';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useGoBack } from '../shared/useGoBack';
import { useHardwareBack } from '../shared/useHardwareBack';
import { EditableCanvas } from './EditableCanvas';
import { FieldList } from './FieldList';
import { FieldListHeader } from './FieldListHeader';
import { HistoryButtons } from './HistoryButtons';
import { Keypad } from './Keypad/Keypad';
import { SelectBitsSheet } from './SelectBitsSheet';
import { SelectionPanel, type Selection } from './SelectionPanel';
import { useValueEntry } from './useValueEntry';
import { ValueCard } from './ValueCard/ValueCard';
import { WorkbenchPanes } from './WorkbenchPanes';
import { WorkbenchSubtitle } from './WorkbenchSubtitle';
import { WorkbenchToolbar } from './WorkbenchToolbar';
import { getDefaultZoom } from './zoom';

const MIN_SIDE_BY_SIDE_WIDTH = 560;

export function WorkbenchScreen({ navigation, route }: RouteProps<'Workbench'>): ReactNode {
  const { ownerId } = route.params;
  const dispatch = useAppDispatch();
  const overlay = useOverlay();
  const goBack = useGoBack();
  const isSideBySide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const ownerName = useAppSelector((state) => selectOwnerName(state, ownerId));
  const width = useAppSelector((state) => selectWidth(state, ownerId));

  const [chosenZoom, setChosenZoom] = useState<number | null>(null);
  const zoom = chosenZoom ?? getDefaultZoom(width);
  const [selection, setSelection] = useState<Selection | null>(null);
  const valueEntry = useValueEntry(ownerId);
  const { session, closeSession } = valueEntry;

  const closePanels = useCallback(() => {
    closeSession();
    setSelection(null);
  }, [closeSession]);

  const selectRange = useCallback(
    (bitRange: BitRange, field?: Field) => {
      closeSession();
      // A drag reports the same range for many frames.
      setSelection((current) => (isEqual(current, { bitRange, field }) ? current : { bitRange, field }));
    },
    [closeSession],
  );

  const selectField = useCallback(
    (field: Field) => selectRange(createBitRange(field.lsb, field.msb), field),
    [selectRange],
  );

  const handleBitPress = useCallback(
    (bitIndex: number) => {
      closeSession();
      dispatch(toggleBit(ownerId, bitIndex));
    },
    [closeSession, dispatch, ownerId],
  );

  async function promptSelection(): Promise<void> {
    const bitRange = await overlay.showSheet<BitRange>((close) => (
      <SelectBitsSheet width={width} onSubmit={close} />
    ));
    if (bitRange) selectRange(bitRange);
  }

  const hasOpenPanel = session !== null || selection !== null;
  useHardwareBack(hasOpenPanel, closePanels);
  useEffect(() => navigation.addListener('blur', closePanels), [closePanels, navigation]);

  const keypad = session && <Keypad session={session} controller={valueEntry} />;
  const inputPanel =
    keypad ?? (selection && <SelectionPanel ownerId={ownerId} selection={selection} onClose={closePanels} />);
  const fieldPanel = (
    <>
      <FieldListHeader
        zoom={zoom}
        onZoomChange={setChosenZoom}
        onAddField={() => navigation.navigate('FieldEditor', { ownerId, bitRange: selection?.bitRange })}
      />
      <FieldList ownerId={ownerId} onValueSheetOpen={closePanels} />
    </>
  );

  function renderFooter(): ReactNode {
    if (inputPanel) return !isSideBySide && <BottomBar variant="panel">{inputPanel}</BottomBar>;
    return <WorkbenchToolbar ownerId={ownerId} onSelectBits={() => void promptSelection()} />;
  }

  return (
    <AppScreen
      isFullWidth
      title={ownerName}
      subtitle={<WorkbenchSubtitle ownerId={ownerId} />}
      onBack={hasOpenPanel ? closePanels : goBack}
      actions={<HistoryButtons ownerId={ownerId} onBeforeStep={closePanels} />}
      footer={renderFooter()}
    >
      <WorkbenchPanes
        isSideBySide={isSideBySide}
        valueCard={<ValueCard ownerId={ownerId} controller={valueEntry} />}
        canvas={
          <EditableCanvas
            ownerId={ownerId}
            zoom={zoom}
            selectedRange={selection?.bitRange}
            onZoomChange={setChosenZoom}
            onBitPress={handleBitPress}
            onRangeSelect={selectRange}
            onFieldPress={selectField}
          />
        }
        sidePanel={fieldPanel}
        inputPanel={inputPanel}
      />
    </AppScreen>
  );
}
