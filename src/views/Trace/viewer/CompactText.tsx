import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '../../../component/AppText';
import { MAX_COMPACT_FONT_SCALE } from '../../../component/theme/tokens';

/** Android scales `lineHeight` beyond `maxFontSizeMultiplier`, so the text uses the font's own. */
const FONT_LINE_HEIGHT = { lineHeight: undefined };

/** One line of text in a row whose height is fixed. */
export function CompactText({ style, ...textProps }: AppTextProps): ReactNode {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={[FONT_LINE_HEIGHT, style]}
      {...textProps}
    />
  );
}
