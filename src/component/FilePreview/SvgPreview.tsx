import unescape from 'lodash/unescape';
import { useMemo, useState, type ReactNode } from 'react';
import { PixelRatio, ScrollView, View } from 'react-native';
import { parse, SvgAst, type JsxAST, type XmlAST } from 'react-native-svg';

import { SVG_COLORS } from '../../utils/exporters/diagram/svgElements';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/tokens';
import { FONT_FAMILIES } from '../theme/typography';

/** Android draws a whole SVG into one bitmap of 4 bytes a pixel, and crashes on a bitmap over 100 MB. */
const MAX_PIXEL_COUNT = 16_000_000;

/**
 * The library's parser leaves character references such as `&amp;` in text nodes. Each group gets the font,
 * because the native `Svg` does not pass `fontFamily` on to its children.
 */
function prepareElement(element: XmlAST): XmlAST {
  const children = element.children.map((child) =>
    typeof child === 'string' ? unescape(child) : prepareElement(child),
  );
  const props = element.tag === 'g' ? { ...element.props, fontFamily: FONT_FAMILIES.mono } : element.props;
  return { ...element, props, children };
}

function parseSvg(xml: string): JsxAST | null {
  try {
    return parse(xml, prepareElement);
  } catch {
    return null;
  }
}

export function SvgPreview({ xml }: { xml: string }): ReactNode {
  const styles = useStyles();
  const [availableWidth, handleLayout] = useMeasuredWidth();
  const [isActualSize, setIsActualSize] = useState(false);
  const syntaxTree = useMemo(() => parseSvg(xml), [xml]);
  if (!syntaxTree) return <EmptyState title="No preview" message="This file is damaged. Export it again." />;

  const actualWidth = Number(syntaxTree.props.width);
  const aspectRatio = actualWidth / Number(syntaxTree.props.height);
  const maxWidth = Math.min(actualWidth, Math.sqrt(MAX_PIXEL_COUNT * aspectRatio) / PixelRatio.get());
  const width = isActualSize ? maxWidth : Math.min(maxWidth, availableWidth);
  const height = width / aspectRatio;
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <ScrollView style={styles.paper}>
        <ScrollView horizontal bounces={false} contentContainerStyle={styles.content}>
          <View accessible role="img" aria-label="Diagram of the register layout">
            <SvgAst ast={syntaxTree} override={{ width, height }} />
          </View>
        </ScrollView>
      </ScrollView>
      {maxWidth > availableWidth && (
        <View style={styles.toolbar}>
          <Button
            label={isActualSize ? 'Fit to width' : 'Actual size'}
            icon={isActualSize ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            variant="plain"
            size="small"
            onPress={() => setIsActualSize(!isActualSize)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  paper: { backgroundColor: SVG_COLORS.paper },
  content: { flexGrow: 1, justifyContent: 'center' },
  toolbar: { padding: SPACING.xs, borderTopWidth: 1, borderColor: colors.border },
}));
