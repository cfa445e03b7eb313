import type { IconName } from '../Icon';
import type { ColorName } from './colors';

export type Tone = 'neutral' | 'error' | 'warning' | 'success';

export const TONE_COLORS: Record<Tone, ColorName> = {
  neutral: 'textMuted',
  error: 'error',
  warning: 'warning',
  success: 'success',
};

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  error: 'alert-circle',
  warning: 'alert',
  success: 'check-circle',
};
