import { isDeviceName } from '../files/fileName';
import type { Register } from '../model/register';

/** Leaves room for the longest suffix, "_references", within the length limit of a file name. */
const MAX_STEM_LENGTH = 64;

/** Not usable after Python's `import` or Rust's `mod`. */
const KEYWORDS =
  'abstract and as assert async await become box break class const continue crate def del do dyn elif else ' +
  'enum except extern false final finally fn for from gen global if impl import in is lambda let lib loop ' +
  'macro main match mod move mut nonlocal not or override pass priv pub raise ref return self static struct ' +
  'super trait true try type typeof unsafe unsized use virtual where while with yield';

/** A header with one of these names would hide the C library's on the include path. */
const STANDARD_HEADERS =
  'complex ctype errno features fenv float inttypes limits locale math setjmp signal stdarg stdbool stddef ' +
  'stdint stdio stdlib string threads time wchar';

/** pySerial, and the modules of Python's standard library whose names are plausible register names. */
const PYTHON_MODULES =
  'array cmd code io keyword os platform queue random select serial socket stat sys token trace types';

const RESERVED_STEMS = new Set(`${KEYWORDS} ${STANDARD_HEADERS} ${PYTHON_MODULES}`.split(' '));

/** Derived from the symbol prefix, so that renaming a project breaks no `#include` or `import`. */
export function getFileStem({ symbolPrefix }: Pick<Register, 'symbolPrefix'>): string {
  const stem = symbolPrefix.toLowerCase().slice(0, MAX_STEM_LENGTH);
  return RESERVED_STEMS.has(stem) || isDeviceName(stem) ? `${stem}_reg` : stem;
}
