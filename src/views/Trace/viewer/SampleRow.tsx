import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../component/AppText';
import { Badge } from '../../../component/Badge';
import { Icon } from '../../../component/Icon';
import { CARD_PADDING } from '../../../component/layout/Card';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../../component/theme/tokens';
import { useCharacterWidth } from '../../../component/theme/useCharacterWidth';
import { useFontScale } from '../../../component/theme/useFontScale';
import { Touchable } from '../../../component/Touchable';
import { formatHex } from '../../../utils/bits/formatValue';
import type { Field } from '../../../utils/model/field';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import { describeSample, getSampleNotes, type SampleNote } from '../../../utils/trace/describeSample';
import { CompactText } from './CompactText';

type SampleRowProps = {
  analysis: TraceAnalysis;
  sampleIndex: number;
  filteredField: Field | undefined;
  rowWidth: number;
  isSelected: boolean;
  onPress: (sampleIndex: number, isSelected: boolean) => void;
};

export const SAMPLE_ROW_HEIGHT = 52;

const BADGE_CHARACTER_WIDTH = 7.4;
/** Padding and the gap to the next badge. */
const BADGE_SPACING = 2 * SPACING.sm + SPACING.xs;
const BADGE_ICON_WIDTH = 17;
const OVERFLOW_LABEL_WIDTH = 28;

/** The row has a fixed height, so it shows the notes that fit, or else the short label of the first. */
function fitNotes(notes: SampleNote[], availableWidth: number, fontScale: number): SampleNote[] {
  let usedWidth = 0;
  const overflowIndex = notes.findIndex(({ label, isAnomaly }, index) => {
    usedWidth +=
      label.length * BADGE_CHARACTER_WIDTH * fontScale + BADGE_SPACING + (isAnomaly ? BADGE_ICON_WIDTH : 0);
    return usedWidth + (index < notes.length - 1 ? OVERFLOW_LABEL_WIDTH * fontScale : 0) > availableWidth;
  });
  if (overflowIndex === 0) return notes.slice(0, 1).map((note) => ({ ...note, label: note.shortLabel }));
  return overflowIndex === -1 ? notes : notes.slice(0, overflowIndex);
}

export const SampleRow = memo(function SampleRow(props: SampleRowProps): ReactNode {
  const { analysis, sampleIndex, filteredField, rowWidth, isSelected, onPress } = props;
  const styles = useStyles();
  const fontScale = useFontScale();
  const sample = describeSample(analysis, sampleIndex);
  const notes = getSampleNotes(sample, filteredField);

  const valueText = formatHex(sample.registerValue, analysis.layout.width);
  const valueVariant = analysis.layout.width === 64 ? 'monoSmallStrong' : 'monoStrong';
  const lineText = `line ${sample.lineNumber}`;
  const textWidth = Math.max(
    valueText.length * useCharacterWidth(valueVariant, MAX_COMPACT_FONT_SCALE),
    lineText.length * useCharacterWidth('monoSmall', MAX_COMPACT_FONT_SCALE),
  );
  const shownNotes = fitNotes(notes, rowWidth - 2 * CARD_PADDING - textWidth, fontScale);

  return (
    <Touchable
      aria-label={[
        `Line ${sample.lineNumber}`,
        valueText,
        ...notes.map(({ description }) => description),
      ].join(', ')}
      accessibilityHint={isSelected ? 'Shows every field' : 'Moves the cursor here'}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(sampleIndex, isSelected)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={styles.value}>
        <CompactText variant={valueVariant}>{valueText}</CompactText>
        <CompactText variant="monoSmall" color="textMuted">
          {lineText}
        </CompactText>
      </View>
      {shownNotes.map(({ label, field, isAnomaly }) =>
        isAnomaly ? (
          <Badge key={label} label={label} numberOfLines={1} tone="warning" icon="alert-outline" />
        ) : (
          <Badge key={label} label={label} numberOfLines={1} field={field} />
        ),
      )}
      {shownNotes.length < notes.length && (
        <AppText variant="smallStrong" color="textMuted">
          +{notes.length - shownNotes.length}
        </AppText>
      )}
      {isSelected && (
        <Icon name="chevron-right" size={CARD_PADDING} color="textMuted" style={styles.chevron} />
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: SAMPLE_ROW_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  selectedRow: { backgroundColor: colors.surfaceRaised },
  value: { flexGrow: 1 },
  chevron: { position: 'absolute', right: 0 },
}));
