import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../component/AppText';
import { CARD_PADDING, RowGroup } from '../../../component/layout/Card';
import { Section } from '../../../component/layout/Section';
import { formatHex } from '../../../utils/bits/formatValue';
import type { FormatSelection } from '../../../utils/trace/reader/formatOptions';
import { previewTrace } from '../../../utils/trace/reader/previewTrace';
import { describeSkipReason } from '../../../utils/trace/skippedLines';

type LinePreviewProps = { text: string; width: number; selection: FormatSelection };

export function LinePreview({ text, width, selection }: LinePreviewProps): ReactNode {
  const decodedLines = useMemo(() => previewTrace(text, selection, width), [text, selection, width]);
  return (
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
              <AppText variant="smallStrong" color="warning">
                Skipped · {describeSkipReason(skipReason, width)}
              </AppText>
            )}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: 7 },
});
