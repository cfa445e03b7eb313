import { useState, type ReactNode } from 'react';

import type { ParseResult } from '../../utils/errors/parseResult';
import { MAX_NAME_LENGTH } from '../../utils/model/limits';
import { parseName } from '../../utils/text/names';
import { Button } from '../Button';
import { TextField } from '../inputs/TextField';
import { Dialog } from './Dialog';

export type NameOptions = {
  title: string;
  message?: string;
  initialName: string;
  confirmLabel: string;
  /** These three default to the rules for the name of a project. */
  parseText?: (text: string) => ParseResult<string>;
  maxLength?: number;
  isCode?: boolean;
};

type NameDialogProps = NameOptions & { onClose: (name?: string) => void };

export function NameDialog({
  title,
  message,
  initialName,
  confirmLabel,
  parseText = parseName,
  maxLength = MAX_NAME_LENGTH,
  isCode,
  onClose,
}: NameDialogProps): ReactNode {
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = parseText(text);

  function submitName(): void {
    setHasSubmitted(true);
    if (result.status === 'valid') onClose(result.value);
  }

  return (
    <Dialog
      title={title}
      message={message}
      actions={
        <>
          <Button label="Cancel" variant="secondary" isExpanded onPress={() => onClose()} />
          <Button label={confirmLabel} isExpanded onPress={submitName} />
        </>
      }
    >
      <TextField
        label="Name"
        value={text}
        onChangeText={setText}
        error={hasSubmitted && result.status === 'invalid' ? result.message : null}
        maxLength={maxLength}
        hasCounter
        isCode={isCode}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
