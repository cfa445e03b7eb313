import { FlashList } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import { memo, useMemo, type ReactNode } from 'react';
import { Text } from 'react-native';

import { highlightLine } from '../../utils/preview/highlightLine';
import { AppText } from '../AppText';
import { CARD_PADDING } from '../layout/Card';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/tokens';
import { useCharacterWidth } from '../theme/useCharacterWidth';
import { HorizontalScroll } from './HorizontalScroll';

type CodePreviewProps = { lines: string[]; extension: string };

/** Allows for glyph widths that are rounded to whole pixels. */
const LINE_WIDTH_FACTOR = 1.05;

/** FlashList lays out its first screen in synchronous passes of a few items each, so an item is many lines. */
const BLOCK_LINE_COUNT = 20;

const CodeBlock = memo(function CodeBlock({ lines, extension }: CodePreviewProps): ReactNode {
  const styles = useStyles();
  return lines.map((line, lineIndex) => (
    <AppText key={lineIndex} variant="monoSmall">
      {highlightLine(line || ' ', extension).map(({ type, text }, index) =>
        type ? (
          <Text key={index} style={styles[type]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  ));
});

export function CodePreview({ lines, extension }: CodePreviewProps): ReactNode {
  const styles = useStyles();
  const blocks = useMemo(() => chunk(lines, BLOCK_LINE_COUNT), [lines]);
  const maxLineLength = useMemo(() => lines.reduce((max, { length }) => Math.max(max, length), 0), [lines]);
  const lineWidth = maxLineLength * useCharacterWidth('monoSmall') * LINE_WIDTH_FACTOR;
  return (
    <HorizontalScroll contentWidth={Math.ceil(lineWidth) + 2 * CARD_PADDING}>
      <FlashList
        data={blocks}
        renderItem={({ item }) => <CodeBlock lines={item} extension={extension} />}
        contentContainerStyle={styles.content}
      />
    </HorizontalScroll>
  );
}

const useStyles = createThemedStyles(({ colors, fieldColors: [, teal, orange, violet] }) => ({
  content: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.sm },
  comment: { color: colors.textMuted },
  keyword: { color: violet },
  string: { color: orange },
  number: { color: teal },
}));
