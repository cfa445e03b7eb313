import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFieldWidth } from '../../utils/bits/bitRange';
import { formatFieldValue, getValueLabel } from '../../utils/layout/decodeField';
import { isReserved, type Field } from '../../utils/model/field';
import { AppText } from '../AppText';
import { getFieldColor } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MONO_CHARACTER_WIDTH_EM, TEXT_VARIANTS } from '../theme/typography';
import { Touchable } from '../Touchable';
import type { Frame } from './canvasGeometry';

type FieldTrackProps = Frame & { field: Field; fieldValue: bigint | null; onPress?: (field: Field) => void };

const CHARACTER_WIDTH = TEXT_VARIANTS.monoTiny.fontSize * MONO_CHARACTER_WIDTH_EM;

/** Extends over the next row's index labels, not over cells: a near miss must not toggle a bit. */
const HIT_SLOP = { bottom: 20 };

/** A flag's value is its one cell, and reserved bits have no value to read. */
export function isValueShownOnTrack(field: Field): boolean {
  return getFieldWidth(field) > 1 && !isReserved(field);
}

function getValueText(field: Field, fieldValue: bigint | null, maxLength: number): string | undefined {
  if (fieldValue === null) return undefined;
  const candidates = [getValueLabel(field, fieldValue), formatFieldValue(field, fieldValue)];
  return candidates.find((text): text is string => text !== null && text.length <= maxLength);
}

/** The colored line under a field's bits, with its name, and its value where there is room. */
export const FieldTrack = memo(function FieldTrack({
  field,
  fieldValue,
  onPress,
  ...frame
}: FieldTrackProps): ReactNode {
  const color = getFieldColor(useTheme(), field);
  const maxLength = Math.floor(frame.width / CHARACTER_WIDTH);
  const name = isReserved(field) ? 'RSVD' : field.name;
  const valueText = getValueText(field, fieldValue, maxLength - name.length - 1);
  const isLabelShown = !isReserved(field) || name.length <= maxLength;

  const content = (
    <>
      <View style={[styles.line, { backgroundColor: color }, isReserved(field) && styles.reservedLine]} />
      {isLabelShown && (
        <AppText
          variant={isReserved(field) ? 'monoTiny' : 'monoTinyStrong'}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.label, { color }]}
        >
          {name}
          {valueText !== undefined && (
            <AppText variant="monoTiny" allowFontScaling={false} style={{ color }}>
              {` ${valueText}`}
            </AppText>
          )}
        </AppText>
      )}
    </>
  );

  if (!onPress) return <View style={[styles.track, frame]}>{content}</View>;
  return (
    <Touchable
      aria-label={`Select ${field.name}`}
      hitSlop={HIT_SLOP}
      onPress={() => onPress(field)}
      style={[styles.track, frame]}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  track: { position: 'absolute', paddingTop: 4 },
  line: { height: 3, borderRadius: 1 },
  reservedLine: { opacity: 0.35 },
  label: { marginTop: 1, textAlign: 'center' },
});
