import type { PickedFile } from '../../api/filePicker';
import {
  assertSourceFileSize,
  parseRegisterSource,
  type ParsedSource,
  type SourceOptions,
} from '../../utils/importers/parseRegisterSource';
import { runTask, type TaskOptions, type TaskOutcome } from '../../utils/tasks/runTask';
import type { AppThunk } from '../types';

export type RegisterSource = PickedFile | { name: string; text: string };

/** Reads and parses `source`. It writes nothing, and does not read a file that is over the size limit. */
export function readRegisterSource(
  source: RegisterSource,
  sourceOptions: SourceOptions,
  taskOptions: TaskOptions,
): AppThunk<Promise<TaskOutcome<ParsedSource>>> {
  return async (_dispatch, _getState, { filePicker }) => {
    if ('text' in source) return runTask(parseRegisterSource(source.text, sourceOptions), taskOptions);

    if (source.sizeBytes !== null) assertSourceFileSize(source.name, source.sizeBytes);
    const text = await filePicker.readText(source);
    const defaultRegisterName = source.name.replace(/\.\w+$/, '');
    return runTask(parseRegisterSource(text, { ...sourceOptions, defaultRegisterName }), taskOptions);
  };
}
