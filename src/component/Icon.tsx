import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName; style?: StyleProp<TextStyle> };

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
