import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { createThemedStyles } from './theme/createThemedStyles';
import { MAX_FONT_SCALE } from './theme/tokens';
import { TEXT_VARIANTS, type TextVariant } from './theme/typography';

export type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName };

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
const useColorStyles = createThemedStyles(({ colors }) => mapValues(colors, (color) => ({ color })));
