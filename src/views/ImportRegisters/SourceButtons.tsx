import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { BottomBar } from '../../component/layout/BottomBar';
import { useShowToast } from '../../component/overlay/ToastProvider';
import { readClipboardText } from '../../redux/clipboardThunks';
import { useAppDispatch } from '../../redux/hooks';
import type { RegisterSource } from '../../redux/imports/readRegisterSource';
import { usePickFile } from '../shared/usePickFile';
import { useShowError } from '../shared/useShowError';

export type SourceButtonsProps = { onSelectSource: (source: RegisterSource) => void };

export function SourceButtons({ onSelectSource }: SourceButtonsProps): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const chooseFile = usePickFile(onSelectSource);

  function pasteText(): void {
    dispatch(readClipboardText()).then(
      (text) => {
        if (/\S/.test(text)) onSelectSource({ name: 'Pasted text', text });
        else
          showToast({ tone: 'error', message: 'There’s no text to paste. Copy macros or table rows first.' });
      },
      (error: unknown) => showError(error, 'The clipboard couldn’t be read. Try again.'),
    );
  }

  return (
    <BottomBar>
      <Button label="Paste" icon="content-paste" variant="secondary" isExpanded onPress={pasteText} />
      <Button label="Choose file" icon="folder-open-outline" isExpanded onPress={chooseFile} />
    </BottomBar>
  );
}
