import { useState } from 'react';

import { formatInteger } from '../../utils/text/formatCount';

type LengthLimit = {
  error: string | undefined;
  handleChangeText: (text: string) => void;
  clearError: () => void;
};

/** Refuses an edit past `maxLength` and says so. The native `maxLength` would truncate pasted text silently. */
export function useLengthLimit(maxLength: number, onChangeText: (text: string) => void): LengthLimit {
  const [isEditRefused, setIsEditRefused] = useState(false);

  function handleChangeText(text: string): void {
    const isTooLong = text.length > maxLength;
    setIsEditRefused(isTooLong);
    if (!isTooLong) onChangeText(text);
  }

  const error = isEditRefused ? `The limit is ${formatInteger(maxLength)} characters.` : undefined;
  return { error, handleChangeText, clearError: () => setIsEditRefused(false) };
}
