import type { MacroDefinition } from './macro';

function defineMacros(names: string, parameters: string[], body: string): [string, MacroDefinition][] {
  return names.split(' ').map((name) => [name, { name, parameters, body }]);
}

/** Helper macros that SDKs define in another file than their registers. */
const BUILT_IN_MACROS = new Map([
  ...defineMacros('BIT _BIT _BV _BITUL BIT32 NBIT', ['n'], '(1UL << (n))'),
  ...defineMacros('BIT_ULL _BITULL BIT64', ['n'], '(1ULL << (n))'),
  ...defineMacros(
    'GENMASK __GENMASK GENMASK_U8 GENMASK_U16 GENMASK_U32',
    ['h', 'l'],
    '((2UL << (h)) - 1 >> (l) << (l))',
  ),
  ...defineMacros(
    'GENMASK_ULL __GENMASK_ULL GENMASK_U64 GENMASK64',
    ['h', 'l'],
    '((2ULL << (h)) - 1 >> (l) << (l))',
  ),
  // Zephyr's meaning. Linux has a different BIT_MASK, for bitmaps and not for registers.
  ...defineMacros('BIT_MASK BIT64_MASK', ['n'], '((1ULL << (n)) - 1)'),
  ...defineMacros('FIELD_PREP FIELD_PREP_CONST', ['m', 'v'], '((v) * ((m) ^ (m) & (m) - 1) & (m))'),
  ...defineMacros('_u U _U _U_ UINT8_C UINT16_C UINT32_C', ['x'], '((x) | 0U)'),
  ...defineMacros('UL _UL _UL_', ['x'], '((x) | 0UL)'),
  ...defineMacros('ULL _ULL UINT64_C', ['x'], '((x) | 0ULL)'),
  ...defineMacros('_AC', ['x', 'suffix'], '(x##suffix)'),
  ...defineMacros('_AT', ['type', 'x'], '((type)(x))'),
  ...[8, 16, 32].flatMap((size) => [
    ...defineMacros(`_UINT${size}_`, ['x'], `((uint${size}_t)(x))`),
    ...defineMacros(`_SFR_MEM${size} MMIO${size}`, ['x'], `(*(uint${size}_t *)(x))`),
    // AVR maps its I/O space into data memory at 0x20.
    ...defineMacros(`_SFR_IO${size}`, ['x'], `(*(uint${size}_t *)((x) + 0x20))`),
  ]),
  ...Array.from({ length: 64 }, (_, bitIndex): [string, MacroDefinition] => {
    const name = `BIT${bitIndex}`;
    return [name, { name, parameters: null, body: `(1UL << ${bitIndex})` }];
  }),
]);

export function findBuiltInMacro(name: string): MacroDefinition | undefined {
  return BUILT_IN_MACROS.get(name);
}
