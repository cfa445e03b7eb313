import type { TextStyle } from 'react-native';

// Each weight is its own family. With `fontWeight`, Android would fall back to the system font.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
  monoMedium: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
} as const;

/** The advance width of every JetBrains Mono glyph, as a fraction of the font size. */
export const MONO_CHARACTER_WIDTH_EM = 0.6;

export const TEXT_VARIANTS = {
  largeTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14 },
  monoLarge: { fontFamily: FONT_FAMILIES.monoMedium, fontSize: 17, lineHeight: 22 },
  mono: { fontFamily: FONT_FAMILIES.mono, fontSize: 15, lineHeight: 20 },
  monoStrong: { fontFamily: FONT_FAMILIES.monoBold, fontSize: 15, lineHeight: 20 },
  monoCaption: { fontFamily: FONT_FAMILIES.mono, fontSize: 13, lineHeight: 18 },
  monoSmall: { fontFamily: FONT_FAMILIES.mono, fontSize: 12, lineHeight: 17 },
  monoSmallStrong: { fontFamily: FONT_FAMILIES.monoBold, fontSize: 12, lineHeight: 17 },
  monoTiny: { fontFamily: FONT_FAMILIES.mono, fontSize: 11, lineHeight: 14 },
  monoTinyStrong: { fontFamily: FONT_FAMILIES.monoBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
