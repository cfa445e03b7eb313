import escape from 'lodash/escape';

import { flattenText } from './plainText';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** Escapes user text as one line of XML character data. */
export function escapeXml(text: string): string {
  return escape(flattenText(text));
}
