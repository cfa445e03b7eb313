import range from 'lodash/range';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { SelectField } from '../../component/inputs/SelectField';
import { BottomBar } from '../../component/layout/BottomBar';
import { CARD_PADDING } from '../../component/layout/Card';
import { List } from '../../component/layout/List';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../redux/hooks';
import { selectLoadedTrace } from '../../redux/trace/traceSelectors';
import type { LoadedTrace } from '../../redux/trace/traceSlice';
import { formatCount, formatInteger } from '../../utils/text/formatCount';
import { getLineText, MAX_LINE_LENGTH } from '../../utils/trace/reader/sourceLines';
import { describeSkipReason, getLineNumber, SKIP_REASONS, type SkipReason } from '../../utils/trace/trace';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';

const LINES_PER_PAGE = 500;

const EXPLANATIONS: Record<SkipReason, string> = {
  too_wide: 'These values don’t fit. Check the radix and the register’s width.',
  invalid_number: 'These numbers are garbled, negative, fractional or in another radix.',
  no_prefix: 'Other values in this log start with 0x, so the radix of these is unknown.',
  extra_numbers: 'Other lines have one number here. Of these lines, only the first was read.',
  incomplete_value: 'The last bytes of these lines don’t fill a whole value.',
  line_too_long: `A line holds at most ${formatCount(MAX_LINE_LENGTH, 'character')}. Add line breaks.`,
  no_value: 'These lines don’t have the number that you chose.',
  filtered: 'These lines don’t contain the text that you asked for.',
};

function SkippedLines({
  loadedTrace: { sourceName, trace, width },
}: {
  loadedTrace: LoadedTrace;
}): ReactNode {
  const countLines = (reason: SkipReason): number => trace.skippedLines[reason].lineNumbers.length;
  const reasons = SKIP_REASONS.filter((reason) => countLines(reason) > 0);
  const [{ reason, startIndex }, setPage] = useState({ reason: reasons[0] ?? 'no_value', startIndex: 0 });
  const lines = trace.skippedLines[reason];
  const endIndex = Math.min(startIndex + LINES_PER_PAGE, countLines(reason));
  const indexes = useMemo(() => range(startIndex, endIndex), [startIndex, endIndex]);

  const pageButtons = (
    <BottomBar>
      <Button
        label="Earlier lines"
        variant="secondary"
        isExpanded
        isDisabled={startIndex === 0}
        onPress={() => setPage({ reason, startIndex: startIndex - LINES_PER_PAGE })}
      />
      <Button
        label="Later lines"
        variant="secondary"
        isExpanded
        isDisabled={endIndex === countLines(reason)}
        onPress={() => setPage({ reason, startIndex: endIndex })}
      />
    </BottomBar>
  );

  return (
    <AppScreen
      title="Skipped lines"
      subtitle={sourceName}
      footer={countLines(reason) > LINES_PER_PAGE && pageButtons}
    >
      <List
        key={startIndex}
        items={indexes}
        getKey={String}
        header={
          <>
            <SelectField
              label="Reason"
              options={reasons.map((value) => ({
                value,
                label: `${describeSkipReason(value, width)} · ${formatInteger(countLines(value))}`,
              }))}
              value={reason}
              onChange={(value) => setPage({ reason: value, startIndex: 0 })}
            />
            <AppText variant="caption" color="textMuted">
              {EXPLANATIONS[reason]}
            </AppText>
          </>
        }
        renderItem={(index) => (
          <View accessible style={styles.row}>
            <AppText variant="monoTiny" color="textMuted">
              line {getLineNumber(lines, index)}
            </AppText>
            <AppText variant="monoSmall" numberOfLines={6}>
              {getLineText(trace.text, lines, index).trim()}
            </AppText>
          </View>
        )}
      />
    </AppScreen>
  );
}

export function SkippedLinesScreen({ route }: RouteProps<'SkippedLines'>): ReactNode {
  const loadedTrace = useAppSelector((state) => selectLoadedTrace(state, route.params.projectId));
  return loadedTrace && <SkippedLines loadedTrace={loadedTrace} />;
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.sm },
});
