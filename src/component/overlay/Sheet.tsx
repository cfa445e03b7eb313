import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useIsViewportShort } from '../keyboard/KeyboardProvider';
import { CARD_PADDING } from '../layout/Card';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { DismissOverlayContext } from './OverlayFrame';
import { OverlayTitle } from './OverlayTitle';

type SheetFrameProps = {
  title: string;
  subtitle?: string;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
};

type SheetProps = PropsWithChildren<SheetFrameProps> & {
  /** The children are `ListRow`s, which bring their own padding. */
  isList?: boolean;
};

type ListSheetProps<Item> = SheetFrameProps & {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
};

const SCROLL_PROPS = { alwaysBounceVertical: false, keyboardShouldPersistTaps: 'handled' } as const;

/** Fills a tablet's height, so that the sheet does not grow after it has opened. */
const INITIAL_ROW_COUNT = 24;

function SheetFrame({ title, subtitle, footer, children }: PropsWithChildren<SheetFrameProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismissOverlay = useContext(DismissOverlayContext);
  const isViewportShort = useIsViewportShort();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
    >
      {!isViewportShort && (
        <View style={styles.header}>
          <View style={styles.titles}>
            <OverlayTitle title={title} numberOfLines={2} />
            {Boolean(subtitle) && (
              <AppText variant="caption" color="textMuted" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton
            icon="close"
            size={22}
            color="textMuted"
            accessibilityLabel="Close"
            onPress={dismissOverlay}
          />
        </View>
      )}
      {children}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** The content of `overlay.showSheet`. */
export function Sheet({ isList = false, children, ...frameProps }: SheetProps): ReactNode {
  const styles = useStyles();
  return (
    <SheetFrame {...frameProps}>
      <ScrollView
        {...SCROLL_PROPS}
        style={styles.scrollView}
        contentContainerStyle={isList ? styles.listContent : styles.content}
      >
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

/** A sheet with any number of `ListRow`s. It uses `FlatList` because `FlashList` cannot size itself to its rows. */
export function ListSheet<Item>({ items, renderItem, ...frameProps }: ListSheetProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <SheetFrame {...frameProps}>
      <FlatList
        {...SCROLL_PROPS}
        data={items}
        renderItem={({ item, index }) => renderItem(item, index)}
        initialNumToRender={INITIAL_ROW_COUNT}
        style={[styles.scrollView, Boolean(frameProps.footer) && items.length > 0 && styles.listAboveFooter]}
        contentContainerStyle={styles.listContent}
      />
    </SheetFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1 },
  scrollView: { flexGrow: 0 },
  listAboveFooter: { borderBottomWidth: 1, borderColor: colors.border },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  listContent: { paddingHorizontal: SCREEN_MARGIN - CARD_PADDING },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
}));
