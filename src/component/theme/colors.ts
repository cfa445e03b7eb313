import { FIELD_COLORS, type FieldColor } from '../../utils/layout/fieldColors';
import { isReserved, type Field } from '../../utils/model/field';

const LIGHT_COLORS = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceRaised: '#EBEDF1',
  border: '#DDE0E6',
  outline: '#9BA2AE',
  text: '#14171C',
  textMuted: '#5B6370',
  textOnFill: '#FFFFFF',
  error: '#C02535',
  warning: '#8F5A00',
  success: '#12733F',
  backdrop: '#0D0F1373',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** In the order of `FIELD_COLORS`. */
  fieldColors: readonly string[];
};

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS, fieldColors: FIELD_COLORS };

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#0D0F13',
    surface: '#171A20',
    surfaceRaised: '#22262E',
    border: '#2C313A',
    outline: '#555D6A',
    text: '#F1F3F6',
    textMuted: '#9AA3B1',
    textOnFill: '#0D0F13',
    error: '#FF7A85',
    warning: '#F5B942',
    success: '#4ED48A',
    backdrop: '#000000A6',
  },
  fieldColors: ['#6EA8FF', '#3DD6C0', '#FFA057', '#B794FF', '#FF85B8', '#A6D95B', '#5CCDF5', '#EBCB57'],
};

const TINT_RATIO = 0.13;
const CHANNEL_OFFSETS = [1, 3, 5];

/** A color outside the palette, from an edited backup, has unknown contrast and is drawn in the text color. */
export function getFieldColor(theme: Theme, field: Pick<Field, 'color' | 'access'>): string {
  if (isReserved(field)) return theme.colors.textMuted;
  const paletteIndex = FIELD_COLORS.indexOf(field.color.toUpperCase() as FieldColor);
  return theme.fieldColors[paletteIndex] ?? theme.colors.text;
}

/** Mixes `color` into the surface color. The result is opaque, so its contrast is the same on any background. */
export function getTintColor(theme: Theme, color: string): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const readChannel = (hexColor: string): number => parseInt(hexColor.slice(offset, offset + 2), 16);
    const channel = readChannel(color) * TINT_RATIO + readChannel(theme.colors.surface) * (1 - TINT_RATIO);
    return Math.round(channel).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
