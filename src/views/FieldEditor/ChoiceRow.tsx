import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { IconButton } from '../../component/IconButton';
import { AppTextInput, NO_AUTOCORRECT_PROPS } from '../../component/inputs/AppTextInput';
import { InlineError } from '../../component/inputs/InlineError';
import { RadixChoice } from '../../component/inputs/RadixChoice';
import { useLengthLimit } from '../../component/inputs/useLengthLimit';
import { HEX_KEYBOARD_TYPE } from '../../component/keyboard/keyboardTypes';
import { CARD_PADDING } from '../../component/layout/Card';
import { MIN_TOUCH_SIZE, SPACING } from '../../component/theme/tokens';
import { MONO_CHARACTER_WIDTH_EM, TEXT_VARIANTS } from '../../component/theme/typography';
import { formatDigits } from '../../utils/bits/formatValue';
import { MAX_VALUE_TEXT_LENGTH, parseHexValue } from '../../utils/bits/parseValue';
import type { ChoiceForm } from '../../utils/forms/choicesForm';
import { MAX_CHOICE_LABEL_LENGTH, MAX_REGISTER_WIDTH } from '../../utils/model/limits';

type ChoiceRowProps = {
  choice: ChoiceForm;
  choiceNumber: number;
  error: string | undefined;
  isAutoFocused: boolean;
  onChange: (choice: ChoiceForm) => void;
  onRemove: (choice: ChoiceForm) => void;
};

const DIGIT_WIDTH = TEXT_VARIANTS.mono.fontSize * MONO_CHARACTER_WIDTH_EM;

export const ChoiceRow = memo(function ChoiceRow({
  choice,
  choiceNumber,
  error,
  isAutoFocused,
  onChange,
  onRemove,
}: ChoiceRowProps): ReactNode {
  const labelLimit = useLengthLimit(MAX_CHOICE_LABEL_LENGTH, (label) => onChange({ ...choice, label }));
  const valueResult = parseHexValue(choice.value, MAX_REGISTER_WIDTH);
  const message = labelLimit.error ?? error;

  return (
    <View>
      <View style={styles.row}>
        <AppText aria-hidden variant="mono" color="textMuted" allowFontScaling={false}>
          0x
        </AppText>
        <AppTextInput
          aria-label={`Choice ${choiceNumber} hex value`}
          isCode
          value={choice.value}
          onChangeText={(text) => onChange({ ...choice, value: text.replace(/^0x/i, '') })}
          maxLength={MAX_VALUE_TEXT_LENGTH}
          keyboardType={HEX_KEYBOARD_TYPE}
          selectTextOnFocus
          allowFontScaling={false}
          style={{ maxWidth: Math.max(MIN_TOUCH_SIZE, (choice.value.length + 2) * DIGIT_WIDTH) }}
        />
        <AppTextInput
          aria-label={`Choice ${choiceNumber} label`}
          placeholder="Label"
          value={choice.label}
          onChangeText={labelLimit.handleChangeText}
          onBlur={labelLimit.clearError}
          autoFocus={isAutoFocused}
          {...NO_AUTOCORRECT_PROPS}
        />
        <IconButton
          icon="minus-circle-outline"
          size={20}
          color="textMuted"
          accessibilityLabel={`Remove choice ${choiceNumber}`}
          onPress={() => onRemove(choice)}
        />
      </View>
      {message !== undefined && (
        <View style={styles.problem}>
          <InlineError message={message} />
          {valueResult.status === 'ambiguous' && (
            <RadixChoice
              ambiguousValue={valueResult}
              onChoose={(value) => onChange({ ...choice, value: formatDigits(value, 16) })}
            />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: CARD_PADDING, paddingRight: 2 },
  problem: { gap: SPACING.sm, paddingHorizontal: CARD_PADDING, paddingBottom: SPACING.sm },
});
