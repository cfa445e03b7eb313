import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../component/IconButton';
import { CheckboxRow } from '../../component/inputs/Checkbox';
import { TextField } from '../../component/inputs/TextField';
import { SPACING } from '../../component/theme/tokens';
import { useAppDispatch } from '../../redux/hooks';
import { editChecklistItem } from '../../redux/reviews/reviewThunks';
import { MAX_CHECKLIST_ITEM_LENGTH } from '../../utils/model/limits';
import { isBlankItem, type ChecklistItem } from '../../utils/model/review';

type ItemProps = { reviewId: string; item: ChecklistItem; index: number };

export const ChecklistItemRow = memo(function ChecklistItemRow({
  reviewId,
  item,
  index,
  onEdit,
}: ItemProps & { onEdit: (index: number) => void }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <CheckboxRow
      title={isBlankItem(item) ? 'Empty item' : item.text}
      titleColor={item.done || isBlankItem(item) ? 'textMuted' : 'text'}
      isChecked={item.done}
      onChange={(done) => dispatch(editChecklistItem(reviewId, index, { done }))}
      action={
        <IconButton
          icon="pencil-outline"
          size={20}
          color="textMuted"
          accessibilityLabel={`Edit item ${index + 1}`}
          onPress={() => onEdit(index)}
        />
      }
    />
  );
});

export function ChecklistItemInput({
  reviewId,
  item,
  index,
  onSubmit,
  onRemove,
  onDone,
}: ItemProps & { onSubmit: () => void; onRemove: () => void; onDone: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.inputRow}>
      <View style={styles.input}>
        <TextField
          label={`Checklist item ${index + 1}`}
          isLabelHidden
          placeholder="What to check"
          value={item.text}
          onChangeText={(text) => dispatch(editChecklistItem(reviewId, index, { text }))}
          maxLength={MAX_CHECKLIST_ITEM_LENGTH}
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
        />
      </View>
      <IconButton
        icon="minus-circle-outline"
        size={20}
        color="textMuted"
        accessibilityLabel={`Remove item ${index + 1}`}
        onPress={onRemove}
      />
      <IconButton icon="check" size={22} accessibilityLabel={`Finish item ${index + 1}`} onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', padding: SPACING.sm, paddingRight: SPACING.xs },
  input: { flex: 1 },
});
