import uniqueId from 'lodash/uniqueId';
import { useCallback, useRef, useState } from 'react';

import { readClipboardText } from '../../redux/clipboardThunks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks';
import { selectRegisterValue, selectWidth } from '../../redux/layout/layoutSelectors';
import { setRegisterValue } from '../../redux/layout/valueThunks';
import type { Radix } from '../../utils/bits/formatValue';
import { parseValue, type ValueParseResult } from '../../utils/bits/parseValue';
import { parseEntryText, type ValueEntry } from '../../utils/bits/valueEntry';

/** One use of the keypad. It is one undo step. */
export type EntrySession = ValueEntry & {
  undoGroupId: string;
  /** Restored while the typed text is invalid, so an out-of-range number leaves no part of itself behind. */
  fallbackValue: bigint;
  problem: Exclude<ValueParseResult, { status: 'valid' }> | null;
};

type TextEdit = (entry: ValueEntry, registerValue: bigint) => string;

export type ValueEntryController = {
  session: EntrySession | null;
  selectRadix: (radix: Radix) => void;
  /** Applies text that is still being typed. */
  editText: (getText: TextEdit) => void;
  /** Applies a complete value and ends the session. If it is invalid, the value stays as it is. */
  replaceValue: (text: string) => void;
  pasteValue: () => Promise<void>;
  closeSession: () => void;
};

export function useValueEntry(ownerId: string): ValueEntryController {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const width = useAppSelector((state) => selectWidth(state, ownerId));
  const [renderedSession, setRenderedSession] = useState<EntrySession | null>(null);
  // Keys that are pressed while JavaScript is busy arrive together, with no render between them.
  const sessionRef = useRef(renderedSession);
  const setSession = useCallback((session: EntrySession | null) => {
    sessionRef.current = session;
    setRenderedSession(session);
  }, []);

  // Read on demand: a subscription would render the whole Workbench on every toggle.
  const getRegisterValue = (): bigint => selectRegisterValue(store.getState(), ownerId);

  function selectRadix(radix: Radix): void {
    const undoGroupId = sessionRef.current?.undoGroupId ?? uniqueId();
    setSession({ radix, text: null, undoGroupId, fallbackValue: getRegisterValue(), problem: null });
  }

  function editText(getText: TextEdit): void {
    const session = sessionRef.current;
    if (!session) return;
    const text = getText(session, getRegisterValue());
    const result = parseEntryText(text, session.radix, width);
    const isValid = result.status === 'valid';
    setSession({ ...session, text, problem: isValid ? null : result });
    dispatch(setRegisterValue(ownerId, isValid ? result.value : session.fallbackValue, session.undoGroupId));
  }

  function replaceValue(text: string): void {
    const session = sessionRef.current;
    if (!session) return;
    const result = parseValue(text, session.radix, width);
    if (result.status !== 'valid') return setSession({ ...session, text: null, problem: result });
    setSession(null);
    dispatch(setRegisterValue(ownerId, result.value, session.undoGroupId));
  }

  async function pasteValue(): Promise<void> {
    const text = await dispatch(readClipboardText());
    const session = sessionRef.current;
    if (text.trim() !== '') replaceValue(text);
    else if (session)
      setSession({ ...session, problem: { status: 'invalid', message: 'The clipboard has no text.' } });
  }

  const closeSession = useCallback(() => setSession(null), [setSession]);

  return { session: renderedSession, selectRadix, editText, replaceValue, pasteValue, closeSession };
}
