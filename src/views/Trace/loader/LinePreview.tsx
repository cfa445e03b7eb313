import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../component/AppText';
import { CARD_PADDING, RowGroup } from '../../../component/layout/Card';
import { Section } from '../../../component/layout/Section';
import { SPACING } from '../../../component/theme/tokens';
import { formatHex } from '../../../utils/bits/formatValue';
import type { FormatSelection } from '../../../utils/trace/reader/formatOptions';
import { previewTrace } from '../../../utils/trace/reader/previewTrace';
import { describeSkipReason, isExpectedSkip } from '../../../utils/trace/skippedLines';

type LinePreviewProps = { text: string; width: number; selection: FormatSelection };

export function LinePreview({ text, width, selection }: LinePreviewProps): ReactNode {
  const decodedLines = useMemo(() => previewTrace(text, selection, width), [text, selection, width]);
  return (
    <View style={styles.preview}>
      <Section title="First lines">
        <RowGroup>
          {decodedLines.map(({ line, values, skipReason }) => (
            <View key={line.offset} accessible style={styles.row}>
              <AppText variant="monoTiny" color={selection.format ? 'textMuted' : 'text'} numberOfLines={3}>
                {line.text.trim()}
              </AppText>
              {values.length > 0 && (
                <AppText variant="monoSmallStrong" numberOfLines={2}>
                  {values.map((value) => formatHex(value, width)).join(' ')}
                </AppText>
              )}
              {skipReason && (
                <AppText variant="smallStrong" color={isExpectedSkip(skipReason) ? 'textMuted' : 'warning'}>
                  Skipped · {describeSkipReason(skipReason, width)}
                </AppText>
              )}
            </View>
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingBottom: SPACING.xs },
  row: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: 7 },
});
