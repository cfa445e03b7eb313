import { formatInteger } from '../text/formatCount';
import { truncateText } from '../text/truncateText';
import type { ReportAdjustment } from './rawRegister';

const MAX_QUOTE_LENGTH = 120;

function ellipsizeText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${truncateText(text, maxLength - 1)}…`;
}

/** Keeps both ends, because the end of a long register name tells it from its neighbors. */
export function ellipsizeMiddle(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = ellipsizeText(text, Math.floor(maxLength / 3));
  return prefix + text.slice(prefix.length - maxLength).replace(/^[\uDC00-\uDFFF]/, '');
}

/** Quotes source text in a message, whose length must not depend on the input. */
export function quoteText(text: string): string {
  return `“${ellipsizeText(text, MAX_QUOTE_LENGTH)}”`;
}

/** `subject` starts the adjustment's message: "Description shortened from 612 to 500 characters." */
export function shortenText(
  text: string,
  maxLength: number,
  subject: string,
  report: ReportAdjustment,
): string {
  if (text.length > maxLength) {
    report(`${subject} shortened from ${formatInteger(text.length)} to ${maxLength} characters.`);
  }
  return ellipsizeText(text, maxLength);
}
