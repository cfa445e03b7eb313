import type { PickedFile } from '../../api/filePicker';
import { UserFacingError } from '../../utils/errors/UserFacingError';
import { MAX_TEXT_SIZE_BYTES } from '../../utils/model/limits';
import { runTask, type TaskOptions, type TaskOutcome } from '../../utils/tasks/runTask';
import { assertWithinTextLimit, createTextLimitError } from '../../utils/text/textSizeLimit';
import type { FormatAnswers } from '../../utils/trace/reader/formatOptions';
import { parseTrace } from '../../utils/trace/reader/parseTrace';
import type { TraceFormat } from '../../utils/trace/reader/traceFormat';
import type { Trace } from '../../utils/trace/trace';
import { selectWidth } from '../layout/layoutSelectors';
import type { AppThunk } from '../types';
import { traceLoaded } from './traceSlice';

export type TraceSource = { name: string; text: string };

export type TraceRequest = {
  projectId: string;
  source: TraceSource;
  answers: FormatAnswers;
  format: TraceFormat;
};

function createSource(name: string, text: string, emptyMessage: string): TraceSource {
  assertWithinTextLimit(text, 'log');
  if (!/\S/.test(text)) throw new UserFacingError(`text of ${name} must not be blank`, emptyMessage);
  return { name, text };
}

export function pasteTraceSource(): AppThunk<Promise<TraceSource>> {
  return async (_dispatch, _getState, { clipboard }) =>
    createSource('Pasted log', await clipboard.getText(), 'The clipboard has no text. Copy a log first.');
}

export function readTraceFile(file: PickedFile): AppThunk<Promise<TraceSource>> {
  return async (_dispatch, _getState, { filePicker }) => {
    if ((file.sizeBytes ?? 0) > MAX_TEXT_SIZE_BYTES) throw createTextLimitError('log');
    return createSource(file.name, await filePicker.readText(file), `${file.name} is empty.`);
  };
}

function createEmptyTraceError({ skippedLines }: Trace, width: number): UserFacingError {
  const userMessage =
    skippedLines.too_wide.lineNumbers.length > 0
      ? `The values are wider than ${width} bits. Choose other numbers or another radix, or widen the register.`
      : 'No line has a value in this format. Choose other numbers or another radix.';
  return new UserFacingError('sampleCount must be at least 1, received 0', userMessage);
}

/** A cancelled or failed read keeps the previous trace. */
export function loadTrace(
  request: TraceRequest,
  options: TaskOptions,
): AppThunk<Promise<TaskOutcome<Trace>>> {
  return async (dispatch, getState) => {
    const { projectId, source, answers, format } = request;
    const width = selectWidth(getState(), projectId);
    const outcome = await runTask(parseTrace(source.text, format, width), options);
    if (outcome.status === 'cancelled') return outcome;
    if (outcome.result.sampleCount === 0) throw createEmptyTraceError(outcome.result, width);
    dispatch(traceLoaded({ projectId, sourceName: source.name, answers, width, trace: outcome.result }));
    return outcome;
  };
}
