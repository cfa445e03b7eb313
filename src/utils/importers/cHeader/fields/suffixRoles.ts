import { MAX_REGISTER_WIDTH } from '../../../model/limits';
import { isPicoHexLiteral, type Constant } from '../constants/constant';
import { getLowestBit, isContiguousMask } from '../masks';

/** The macros that share a stem, keyed by upper-case suffix. The macro named as the stem has the key ''. */
export type Family = Map<string, Constant>;

/** The macros of one field, by what they state. */
export type Roles = { position?: Constant; mask?: Constant; width?: Constant; msb?: Constant };

// Each list is in order of precedence. A weak suffix is also a common last word of a field, choice or
// address, so it counts only beside a macro in another role.
const POSITION_SUFFIXES = ['POS', 'SHIFT', 'SHFT', 'SFT', 'POSN', 'POSITION', 'BITPOS', 'BP', 'GP'];
const WEAK_POSITION_SUFFIXES = ['S', 'SH', 'LSB', 'OFS', 'OFFSET', 'BIT', 'OFF', 'START'];
const MASK_SUFFIXES = ['MSK', 'M', 'MASK', 'BMSK', 'BITMASK', 'BM', 'GM'];
const WEAK_MASK_SUFFIXES = ['V', 'BITS'];
const WIDTH_SUFFIXES = ['WIDTH', 'W'];
const WEAK_WIDTH_SUFFIXES = ['LEN', 'LENGTH', 'SIZE', 'BITS'];

export const ROLE_SUFFIXES: ReadonlySet<string> = new Set([
  ...POSITION_SUFFIXES,
  ...WEAK_POSITION_SUFFIXES,
  ...MASK_SUFFIXES,
  ...WEAK_MASK_SUFFIXES,
  ...WIDTH_SUFFIXES,
  ...WEAK_WIDTH_SUFFIXES,
  'MSB',
]);

function findRole(
  family: Family,
  suffixes: readonly string[],
  isValid: (constant: Constant, suffix: string) => boolean,
): Constant | undefined {
  for (const suffix of suffixes) {
    const constant = family.get(suffix);
    if (constant && !constant.isUsed && isValid(constant, suffix)) return constant;
  }
  return undefined;
}

function isBitCount({ value, notation }: Constant): boolean {
  return value !== null && value <= MAX_REGISTER_WIDTH && notation === 'decimal';
}

/** Alone, `CTRL_SHIFT BIT(3)` is a flag and `GAIN_SHIFT 0x10` is an address. */
function findStrongPosition(family: Family, mask: Constant | undefined): Constant | undefined {
  return findRole(family, POSITION_SUFFIXES, ({ name, notation, macro }) => {
    if (notation === 'decimal' || name.endsWith('_Pos')) return true;
    return notation === 'hex' ? family.size > 1 : mask !== undefined && !/BIT|GENMASK/.test(macro.body);
  });
}

function findWeakPosition(family: Family, mask: Constant | undefined): Constant | undefined {
  return findRole(family, WEAK_POSITION_SUFFIXES, (constant, suffix) => {
    const { value, notation } = constant;
    // These two are choices, unless the mask cannot hold their value.
    if (suffix === 'OFF' || suffix === 'START')
      return isBitCount(constant) && (value ?? 0n) > (mask?.value ?? value ?? 0n);
    if (suffix === 'OFFSET' || suffix === 'BIT' || !(mask ?? family.get('V'))) return isBitCount(constant);
    return notation !== 'shift' && (value === null || value <= MAX_REGISTER_WIDTH);
  });
}

/** Returns a macro that would shift a lone mask if it were read as its position. */
export function findDoubtfulPosition(family: Family, { value: mask }: Constant): Constant | undefined {
  if (mask === null || getLowestBit(mask) !== 1n) return undefined;
  return findRole(
    family,
    WEAK_POSITION_SUFFIXES,
    ({ value, notation }) =>
      notation !== 'shift' && (value === null || (value > 0n && value < MAX_REGISTER_WIDTH)),
  );
}

/**
 * The macro named as the stem is the mask if it starts at the position, as `1 << CTRL_EN_SHIFT` does. ESP-IDF
 * and libopencm3 write it unshifted, the latter directly below the `_SHIFT` macro.
 */
function findWeakMask(family: Family, position: Constant): Constant | undefined {
  const lsb = position.value;
  if (lsb === null || lsb >= MAX_REGISTER_WIDTH) return undefined;
  return findRole(family, [...WEAK_MASK_SUFFIXES, ''], ({ value, notation, previous }, suffix) => {
    if (value === null || !isContiguousMask(value)) return false;
    const isUnshifted = getLowestBit(value) === 1n;
    if (isUnshifted && family.has('S')) return true;
    if (isUnshifted && suffix === '' && previous === family.get('SHIFT')) return true;
    return (
      suffix !== 'V' && (notation === 'hex' || notation === 'shift') && getLowestBit(value) === 1n << lsb
    );
  });
}

/** In the Pico SDK, `_BITS` is always a mask. Beside `_OFFSET`, it is that of a whole register. */
function findPicoMask(family: Family): Constant | undefined {
  return family.has('OFFSET') ? undefined : findRole(family, ['BITS'], isPicoHexLiteral);
}

/** Beside a mask, `_LEN` is a width only if it agrees. Otherwise it is a choice or another field. */
function findWidth(family: Family, mask: Constant | undefined): Constant | undefined {
  return (
    findRole(family, WIDTH_SUFFIXES, isBitCount) ??
    findRole(family, WEAK_WIDTH_SUFFIXES, (constant) => {
      const maskBitCount = mask?.value?.toString(2).replace(/0/g, '').length;
      return isBitCount(constant) && (maskBitCount === undefined || BigInt(maskBitCount) === constant.value);
    })
  );
}

/** Returns no roles if the suffixes of `family` do not describe a field. */
export function assignRoles(family: Family): Roles {
  const strongMask = findRole(
    family,
    MASK_SUFFIXES,
    ({ notation }) => notation !== 'address' && notation !== 'pointer',
  );
  const strongPosition = findStrongPosition(family, strongMask);
  const position = strongPosition ?? findWeakPosition(family, strongMask);
  if (!position) return { mask: strongMask ?? findPicoMask(family) };

  const mask = strongMask?.failure === null ? strongMask : (findWeakMask(family, position) ?? strongMask);
  const width = findWidth(family, mask);
  const msb = position === family.get('LSB') ? findRole(family, ['MSB'], isBitCount) : undefined;
  // `CTRL_EN_BIT` is a position, but `CTRL_SIZE_16_BIT` is a choice.
  const isBitNumber = position === family.get('BIT') && !/_\d+_BIT$/i.test(position.name);
  return strongPosition || isBitNumber || mask || width || msb ? { position, mask, width, msb } : {};
}
