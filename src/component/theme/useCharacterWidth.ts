import { MONO_CHARACTER_WIDTH_EM, TEXT_VARIANTS, type TextVariant } from './typography';
import { useFontScale } from './useFontScale';

/** Returns the width of a monospace character at the size of `variant` and the system's text scale. */
export function useCharacterWidth(variant: TextVariant, maxFontScale?: number): number {
  return TEXT_VARIANTS[variant].fontSize * MONO_CHARACTER_WIDTH_EM * useFontScale(maxFontScale);
}
