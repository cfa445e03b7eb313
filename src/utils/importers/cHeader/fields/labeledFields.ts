import { ACCESS_KINDS } from '../../../model/access';
import { getCommentText } from '../commentText';
import { takeFollowingConstants, type Constant } from '../constant';
import { hasPrefix } from '../macroNames';
import { resolveFamilyMask } from './familyMask';
import { createHeaderField, getFirstDefinition, type FieldProperties, type HeaderField } from './headerField';

/** The first line of a field's comment in a generated header: "MODE [6:4] RW". */
const FIELD_LABEL_PATTERN = new RegExp(
  String.raw`^[\s*]*(\w+) \[\d+(?::\d+)?\] (${ACCESS_KINDS.join('|')})\b`,
);

const SHIFT_SUFFIX = '_SHIFT';

/**
 * Reads the field that starts at `position`, if its comment labels it. The label states where the register's
 * prefix ends, and the next comment where the choices end, so no name is ambiguous.
 */
export function readLabeledField(position: Constant, constants: readonly Constant[]): HeaderField | null {
  if (!position.name.endsWith(SHIFT_SUFFIX)) return null;
  const name = FIELD_LABEL_PATTERN.exec(position.macro.line.leadingComment)?.[1];
  const stem = position.name.slice(0, -SHIFT_SUFFIX.length);
  if (!name || !stem.endsWith(`_${name}`)) return null;

  const [width, mask, ...members] = takeFollowingConstants(
    position,
    constants,
    (next) => next.macro.precedingComments.length === 0 && hasPrefix(next.name, stem),
  );
  if (!width?.name.startsWith(`${stem}_WIDTH`) || mask?.name !== `${stem}_MASK`) return null;
  const result = resolveFamilyMask({ position, mask, width });
  return { ...createHeaderField('labeled', stem, [mask, position, width], result), name, members };
}

/** A choice's comment is its label, where the macro's name could not spell it. */
export function readLabeledProperties(field: HeaderField): FieldProperties {
  const { leadingComment } = getFirstDefinition(field).macro.line;
  const [label = '', , accessText = null] = FIELD_LABEL_PATTERN.exec(leadingComment) ?? [];
  const description = getCommentText(leadingComment.slice(label.length));
  const properties: FieldProperties = { description, accessText, resetValue: null, choices: [] };
  for (const { name, value, macro } of field.members) {
    const suffix = name.slice(field.stem.length + 1);
    if (suffix === 'RESET') properties.resetValue = value;
    else if (value !== null)
      properties.choices.push({ value, label: macro.line.trailingComment.trim() || suffix });
  }
  return properties;
}
