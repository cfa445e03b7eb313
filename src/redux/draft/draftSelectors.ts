import type { Draft } from '../../utils/model/draft';
import type { RootState } from '../types';

export function selectDraft(state: RootState): Draft | null {
  return state.workspace.draft;
}
