import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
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

function CodeLine({ line, extension }: { line: string; extension: string }): ReactNode {
  const styles = useStyles();
  return (
    <AppText variant="monoSmall">
      {highlightLine(line || ' ', extension).map(({ type, text }, index) => (
        <Text key={index} style={type && styles[type]}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

export function CodePreview({ lines, extension }: CodePreviewProps): ReactNode {
  const styles = useStyles();
  const maxLineLength = useMemo(() => lines.reduce((max, { length }) => Math.max(max, length), 0), [lines]);
  const lineWidth = maxLineLength * useCharacterWidth('monoSmall') * LINE_WIDTH_FACTOR;
  return (
    <HorizontalScroll contentWidth={Math.ceil(lineWidth) + 2 * CARD_PADDING}>
      <FlashList
        data={lines}
        renderItem={({ item }) => <CodeLine line={item} extension={extension} />}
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
