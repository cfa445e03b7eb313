import type { AppThunk } from './types';

export function copyText(text: string): AppThunk {
  return (_dispatch, _getState, { clipboard }) => clipboard.setText(text);
}

export function readClipboardText(): AppThunk<Promise<string>> {
  return (_dispatch, _getState, { clipboard }) => clipboard.getText();
}
