import { Platform, type KeyboardTypeOptions } from 'react-native';

// The default types exist only on iOS. Android's `visible-password` has Latin letters and no word composition.
// Its numeric types have no keys for a 0x prefix or an exponent.

export const HEX_KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  android: 'visible-password',
  default: 'ascii-capable',
});

export const DECIMAL_KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  android: 'visible-password',
  default: 'numbers-and-punctuation',
});
