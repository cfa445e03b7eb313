import { memo, useCallback, useDeferredValue, type ReactNode } from 'react';

import { FieldValueSheet } from '../../component/fields/FieldValueSheet';
import { RowGroup } from '../../component/layout/Card';
import { Notice } from '../../component/Notice';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLayout } from '../../redux/layout/layoutSelectors';
import { setFieldValue } from '../../redux/layout/valueThunks';
import { sortFields } from '../../utils/layout/sortFields';
import type { Field } from '../../utils/model/field';
import { useAppNavigation } from '../navigation/routes';
import { DecodedFieldRow } from './DecodedFieldRow';

type FieldListProps = { ownerId: string; onValueSheetOpen: () => void };

/** The rows of the first frame. The others follow in a render that a touch can interrupt. */
const INITIAL_ROW_COUNT = 8;

export const FieldList = memo(function FieldList({ ownerId, onValueSheetOpen }: FieldListProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const overlay = useOverlay();
  const { width, fields } = useAppSelector((state) => selectLayout(state, ownerId));
  const maxRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  const editField = useCallback(
    (field: Field) => navigation.navigate('FieldEditor', { ownerId, fieldId: field.id }),
    [navigation, ownerId],
  );

  const editValue = useCallback(
    (field: Field, initialValue: bigint) => {
      onValueSheetOpen();
      void overlay
        .showSheet<bigint>((close) => (
          <FieldValueSheet field={field} initialValue={initialValue} onSubmit={close} />
        ))
        .then((fieldValue) => {
          if (fieldValue !== undefined) dispatch(setFieldValue(ownerId, field, fieldValue));
        });
    },
    [dispatch, onValueSheetOpen, overlay, ownerId],
  );

  if (fields.length === 0) {
    return (
      <Notice
        title="No fields yet"
        message="Drag across the bits to select a range and name it. Tap a bit to toggle it."
      />
    );
  }
  return (
    <RowGroup>
      {sortFields(fields)
        .slice(0, maxRowCount)
        .map((field) => (
          <DecodedFieldRow
            key={field.id}
            ownerId={ownerId}
            field={field}
            width={width}
            onFieldPress={editField}
            onValuePress={editValue}
          />
        ))}
    </RowGroup>
  );
});
