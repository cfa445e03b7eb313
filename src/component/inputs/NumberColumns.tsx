import type { PropsWithChildren, ReactNode } from 'react';

import { Columns } from '../layout/Columns';
import { useCharacterWidth } from '../theme/useCharacterWidth';

/** An input's padding, border and caret, and the gap before its radix or unit. */
const INPUT_SPACING = 36;
const SUFFIX_CHARACTER_COUNT = 2.5;

type NumberColumnsProps = PropsWithChildren<{ texts: string[]; minColumnWidth?: number }>;

/** Side-by-side number inputs that are stacked when one of their `texts` would be cut off. */
export function NumberColumns({ texts, minColumnWidth = 0, children }: NumberColumnsProps): ReactNode {
  const characterWidth = useCharacterWidth('mono');
  const characterCount = Math.max(...texts.map((text) => text.length)) + SUFFIX_CHARACTER_COUNT;
  const inputWidth = characterCount * characterWidth + INPUT_SPACING;
  return <Columns minColumnWidth={Math.max(minColumnWidth, inputWidth)}>{children}</Columns>;
}
