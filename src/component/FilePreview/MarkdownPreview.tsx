import { FlashList } from '@shopify/flash-list';
import sum from 'lodash/sum';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import {
  lexMarkdownBlock,
  type MarkdownListItem,
  type MarkdownNode,
} from '../../utils/preview/lexMarkdownBlock';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { CARD_PADDING } from '../layout/Card';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import { useCharacterWidth } from '../theme/useCharacterWidth';
import { HorizontalScroll } from './HorizontalScroll';
import { SpanText } from './SpanText';
import { CELL_TEXT_VARIANT, getColumnWidths, TableRow } from './TableRow';

const HEADING_VARIANTS: readonly TextVariant[] = ['title', 'headline', 'bodyStrong'];

function ListItem({ spans, isChecked }: MarkdownListItem): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.listItem}>
      {isChecked === undefined ? (
        <AppText aria-hidden>•</AppText>
      ) : (
        <View accessible role="img" aria-label={isChecked ? 'Done' : 'Not done'}>
          <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={20} color="textMuted" />
        </View>
      )}
      <SpanText spans={spans} style={styles.listItemText} />
    </View>
  );
}

function MarkdownElement({ node }: { node: MarkdownNode }): ReactNode {
  const styles = useStyles();
  const characterWidth = useCharacterWidth(CELL_TEXT_VARIANT);
  switch (node.type) {
    case 'heading': {
      const variant = HEADING_VARIANTS[node.depth - 1];
      return <SpanText role="heading" spans={node.spans} variant={variant} style={styles.heading} />;
    }
    case 'paragraph':
      return <SpanText spans={node.spans} />;
    case 'list':
      return node.items.map((item, index) => <ListItem key={index} {...item} />);
    case 'code':
      return (
        <ScrollView horizontal style={styles.frame} contentContainerStyle={styles.code}>
          <AppText variant="monoTiny">{node.text}</AppText>
        </ScrollView>
      );
    case 'table': {
      const rows = [node.titles, ...node.rows];
      const columnWidths = getColumnWidths(rows, characterWidth);
      return (
        <View role="table" style={[styles.frame, styles.table]}>
          <HorizontalScroll contentWidth={sum(columnWidths)}>
            {rows.map((cells, index) => (
              <TableRow key={index} cells={cells} columnWidths={columnWidths} isHeader={index === 0} />
            ))}
          </HorizontalScroll>
        </View>
      );
    }
  }
}

const MarkdownBlock = memo(function MarkdownBlock({ markdown }: { markdown: string }): ReactNode {
  return (
    <View style={useStyles().block}>
      <MarkdownElement node={lexMarkdownBlock(markdown)} />
    </View>
  );
});

export function MarkdownPreview({ blocks }: { blocks: string[] }): ReactNode {
  return (
    <FlashList
      data={blocks}
      // The key keeps a recycled row from inheriting another table's scroll position.
      renderItem={({ item, index }) => <MarkdownBlock key={index} markdown={item} />}
      contentContainerStyle={useStyles().content}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.xs },
  block: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  heading: { paddingTop: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listItemText: { flex: 1 },
  frame: { borderWidth: 1, borderColor: colors.border, borderRadius: RADIUS.badge },
  code: { padding: SPACING.sm },
  table: { borderBottomWidth: 0, overflow: 'hidden' },
}));
