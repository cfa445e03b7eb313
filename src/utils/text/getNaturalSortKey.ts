/** Holds any 64-bit decimal number. */
const PADDED_DIGIT_COUNT = 20;

/** Returns a key that ignores letter case and orders numbers by value, so that TIM2 precedes TIM10. */
export function getNaturalSortKey(name: string): string {
  return name.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}
