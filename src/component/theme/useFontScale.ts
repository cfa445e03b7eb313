import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

/** Returns the scale at which text with a `maxFontSizeMultiplier` of `maxFontScale` is drawn. */
export function useFontScale(maxFontScale = MAX_FONT_SCALE): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}
