import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme/tokens';
import { MONO_CHARACTER_WIDTH_EM, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

/** Returns the width of a monospace character at the size of `variant` and the system's text scale. */
export function useCharacterWidth(variant: TextVariant): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return TEXT_VARIANTS[variant].fontSize * MONO_CHARACTER_WIDTH_EM * fontScale;
}
