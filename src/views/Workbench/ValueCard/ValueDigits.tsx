import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';

import { AppText } from '../../../component/AppText';
import { MAX_COMPACT_FONT_SCALE } from '../../../component/theme/tokens';
import { MONO_CHARACTER_WIDTH_EM } from '../../../component/theme/typography';
import { useFontScale } from '../../../component/theme/useFontScale';
import { groupDigits, type Radix } from '../../../utils/bits/formatValue';

type ValueDigitsProps = { digits: string; radix: Radix; availableWidth: number };

const MAX_FONT_SIZES: Record<Radix, number> = { 16: 28, 10: 15, 2: 13 };
const GROUPS_PER_LINE = 8;
const LINE_HEIGHT_EM = 1.3;

function splitIntoLines(digits: string, radix: Radix): string[] {
  if (radix === 10) return [digits];
  return chunk(groupDigits(digits).split(' '), GROUPS_PER_LINE).map((groups) => groups.join(' '));
}

/** Draws a number in groups of four digits, at the largest half-point size at which none is cut off. */
export function ValueDigits({ digits, radix, availableWidth }: ValueDigitsProps): ReactNode {
  const prefix = radix === 16 ? '0x' : '';
  const lines = splitIntoLines(digits, radix);
  const lineWidthEm = (prefix + lines[0]).length * MONO_CHARACTER_WIDTH_EM;
  const maxFontSize = MAX_FONT_SIZES[radix] * useFontScale(MAX_COMPACT_FONT_SCALE);
  const fontSize = Math.min(maxFontSize, Math.floor((2 * availableWidth) / lineWidthEm) / 2);
  const sizeStyle = { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM) };

  return (
    <AppText variant={radix === 16 ? 'monoStrong' : 'mono'} allowFontScaling={false} style={sizeStyle}>
      {prefix !== '' && (
        <AppText variant="mono" color="textMuted" allowFontScaling={false} style={sizeStyle}>
          {prefix}
        </AppText>
      )}
      {lines.join('\n')}
    </AppText>
  );
}
