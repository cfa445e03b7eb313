import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { BottomBar } from '../../component/layout/BottomBar';
import { CARD_PADDING } from '../../component/layout/Card';
import { List } from '../../component/layout/List';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../redux/hooks';
import { selectLoadedTrace } from '../../redux/trace/traceSelectors';
import type { LoadedTrace } from '../../redux/trace/traceSlice';
import { formatCount } from '../../utils/text/formatCount';
import { getLineText, MAX_LINE_LENGTH } from '../../utils/trace/reader/sourceLines';
import {
  countSkippedLines,
  describeSkipReason,
  listSkippedLines,
  type SkippedLineRow,
} from '../../utils/trace/skippedLines';
import { getLineNumber, type SkipReason } from '../../utils/trace/trace';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';

const LINES_PER_PAGE = 500;

const EXPLANATIONS: Record<SkipReason, string> = {
  too_wide: 'These values don’t fit. Check the radix and the register’s width.',
  invalid_number: 'These numbers are garbled, negative, fractional, in another radix or part of a message.',
  missing_digits: 'This log pads its values with zeros. These are shorter, so characters were lost.',
  no_prefix: 'Other values in this log start with 0x, so the radix of these is unknown.',
  extra_numbers: 'Only a part of each line was read. Two lines may have run together.',
  incomplete_value: 'The last bytes of these lines don’t fill a whole value.',
  line_too_long: `A line holds at most ${formatCount(MAX_LINE_LENGTH, 'character')}. Add line breaks.`,
  other_origin:
    'These lines name another peripheral, address or message. To read them, use Change format and choose another source.',
  no_value: 'These lines don’t have the number that you chose.',
  filtered: 'These lines don’t contain the text that you asked for.',
};

function SkippedLines({ sourceName, trace, width }: LoadedTrace): ReactNode {
  const [startIndex, setStartIndex] = useState(0);
  const lineCount = countSkippedLines(trace);
  const endIndex = startIndex + LINES_PER_PAGE;
  const rows = useMemo(() => listSkippedLines(trace, startIndex, endIndex), [trace, startIndex, endIndex]);

  function renderRow({ reason, index }: SkippedLineRow): ReactNode {
    const lines = trace.skippedLines[reason];
    return index === null ? (
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyStrong">
          {describeSkipReason(reason, width)} · {formatCount(lines.lineNumbers.length, 'line')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {EXPLANATIONS[reason]}
        </AppText>
      </View>
    ) : (
      <View accessible style={styles.row}>
        <AppText variant="monoTiny" color="textMuted">
          line {getLineNumber(lines, index)}
        </AppText>
        <AppText variant="monoSmall" numberOfLines={6}>
          {getLineText(trace.text, lines, index).trim()}
        </AppText>
      </View>
    );
  }

  const pageButtons = (
    <BottomBar>
      <Button
        label="Previous page"
        variant="secondary"
        isExpanded
        isDisabled={startIndex === 0}
        onPress={() => setStartIndex(startIndex - LINES_PER_PAGE)}
      />
      <Button
        label="Next page"
        variant="secondary"
        isExpanded
        isDisabled={endIndex >= lineCount}
        onPress={() => setStartIndex(endIndex)}
      />
    </BottomBar>
  );

  return (
    <AppScreen title="Skipped lines" subtitle={sourceName} footer={lineCount > LINES_PER_PAGE && pageButtons}>
      <List
        key={startIndex}
        items={rows}
        getKey={({ reason, index }) => `${reason}:${index}`}
        isHeading={({ index }) => index === null}
        renderItem={renderRow}
      />
    </AppScreen>
  );
}

export function SkippedLinesScreen({ route }: RouteProps<'SkippedLines'>): ReactNode {
  const loadedTrace = useAppSelector((state) => selectLoadedTrace(state, route.params.projectId));
  return loadedTrace && <SkippedLines {...loadedTrace} />;
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.sm },
});
