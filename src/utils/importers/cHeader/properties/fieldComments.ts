import { getNumberValue, parseNumber } from '../../notation/parseNumber';
import { getCommentLines, getTrailingDescription } from '../constants/commentText';
import type { Constant } from '../constants/constant';
import { getFirstDefinition, type HeaderField } from '../fields/headerField';

/** The description keeps its line breaks, which delimit listed choices. */
type CommentProperties = { description: string; accessText: string | null; resetValue: bigint | null };

/** ESP-IDF: "UART_CLK_EN : R/W; bitpos: [25]; default: 1'h0;" */
const PROPERTY_LINE_PATTERN = /^\w+ ?: ?([^;]*); ?bitpos ?:[^;]*; ?default ?:([^;]*);/;

const LABEL_PATTERN = /^(?:Field *:.*|Description *:|Bits? [\d.]+ :) */i;
const POSITION_WORDS_PATTERN = / (?:(?:bit|group) )?position\.?$/i;

/** The macro named as the stem describes the field. The others describe their role: "Timeout Position". */
function findTrailingDescription({ stem, definitions, members }: HeaderField): string {
  const stemMacro = definitions.find(({ name, macro }) => name === stem && !macro.parameters);
  const stemDescription = stemMacro ? getTrailingDescription(stemMacro.macro.line) : '';
  const isDefinedByChoices = members[0] === definitions[0];
  if (stemDescription !== '' || isDefinedByChoices) return stemDescription;

  const [maskDescription = '', positionDescription = ''] = definitions.map(({ macro }) =>
    getTrailingDescription(macro.line),
  );
  if (!POSITION_WORDS_PATTERN.test(positionDescription)) return maskDescription || positionDescription;
  return positionDescription.replace(POSITION_WORDS_PATTERN, '');
}

function hasOwnComment({ macro, heading }: Constant): boolean {
  return macro.line.leadingComment !== '' && macro.line.leadingComment !== heading?.comment;
}

function findLeadingComment(field: HeaderField): string {
  const { previous, macro, heading } = getFirstDefinition(field);
  // In the Pico SDK, the comment is above the reset value, which is above the mask.
  const constants =
    previous && field.members.includes(previous) ? [...field.definitions, previous] : field.definitions;
  const leadingComment = constants.find(hasOwnComment)?.macro.line.leadingComment;
  if (leadingComment) return leadingComment;
  // A blank line can separate a comment from its field, if the comment names the field.
  const lastComment = macro.precedingComments.at(-1) ?? '';
  return lastComment !== heading?.comment && lastComment.includes(`${field.stem} :`) ? lastComment : '';
}

export function readFieldComments(field: HeaderField): CommentProperties {
  const lines = getCommentLines(findLeadingComment(field)).filter((line) => line !== '');
  const properties = PROPERTY_LINE_PATTERN.exec(lines[0] ?? '');
  const leadingText = lines
    .slice(properties ? 1 : 0)
    .map((line) => line.replace(LABEL_PATTERN, ''))
    .join('\n');
  // NXP repeats the name: "SBNS - Stop Bit Number Select".
  const namePrefix = `${field.name} - `;
  const leadingDescription = leadingText.slice(leadingText.startsWith(namePrefix) ? namePrefix.length : 0);
  return {
    description: findTrailingDescription(field) || leadingDescription,
    accessText: properties?.[1]?.trim() || null,
    resetValue: properties?.[2] ? getNumberValue(parseNumber(properties[2]), 10) : null,
  };
}
