import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { MAX_FONT_SCALE } from './theme/tokens';
import { TEXT_VARIANTS, type TextVariant } from './theme/typography';

export type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName };

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
