import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';

type ListProps<Item> = Pick<FlashListProps<Item>, 'getItemType'> & {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  /** Rows are recycled, so a row must not keep state that belongs to its item. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** `grouped` draws the rows as one card, `spaced` leaves a gap between them, and `plain` does neither. */
  variant?: 'grouped' | 'spaced' | 'plain';
  /** In a `grouped` list, a heading is drawn outside the card and starts a new one. */
  isHeading?: (item: Item) => boolean;
  header?: ReactElement;
  footer?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
};

// By default FlashList anchors the visible rows, which would hide a row that is added at the top.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list with the screen's margins. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  variant = 'grouped',
  isHeading,
  header,
  footer,
  ...listProps
}: ListProps<Item>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInCard = (item: Item | undefined): boolean =>
    variant === 'grouped' && item !== undefined && !isHeading?.(item);
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            !isHeading?.(item) && styles[variant],
            isInCard(item) && !isInCard(items[index - 1]) && styles.firstInGroup,
            isInCard(item) && !isInCard(items[index + 1]) && styles.lastInGroup,
          ]}
        >
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: SCREEN_MARGIN + insets.bottom,
      }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grouped: {
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstInGroup: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastInGroup: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  spaced: { paddingBottom: SPACING.md },
  plain: {},
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
}));
