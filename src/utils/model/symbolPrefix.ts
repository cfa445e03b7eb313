import deburr from 'lodash/deburr';

import { MAX_SYMBOL_PREFIX_LENGTH } from './limits';

const FALLBACK_PREFIX = 'REG';

/** Derives the initial `symbolPrefix`: "DMA control" gives `DMA_CONTROL`, "8b/10b" gives `REG_8B_10B`. */
export function deriveSymbolPrefix(name: string): string {
  const words: string[] =
    deburr(name)
      .toUpperCase()
      .match(/[A-Z0-9]+/g) ?? [];
  const hasLeadingLetter = /^[A-Z]/.test(words[0] ?? '');
  const prefixWords = hasLeadingLetter ? words : [FALLBACK_PREFIX, ...words];
  return prefixWords.join('_').slice(0, MAX_SYMBOL_PREFIX_LENGTH);
}
