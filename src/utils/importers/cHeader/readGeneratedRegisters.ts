import { GENERATED_FILE_NOTICE } from '../../exporters/code/codeModel';
import { ACCESS_KINDS, type Access } from '../../model/access';
import type { Task } from '../../tasks/runTask';
import { visitItems } from '../../tasks/taskSteps';
import type { RawAdjustment, RawChoice, RawField, RawRegister } from '../rawRegister';
import { getCommentLines, getCommentText, joinCommentLines } from './constants/commentText';
import { takeNeighbors, type Constant } from './constants/constant';
import { MAX_HEADING_LENGTH } from './constants/headings';
import { hasPrefix } from './constants/macroNames';
import { createHeaderField, markMacrosAsUsed, type HeaderField } from './fields/headerField';
import { resolveMask } from './fields/resolveMask';
import { getContiguousRange } from './masks';
import { describeSkippedField } from './properties/createRawField';

// In a header that the app exported, comments state where each name ends, so nothing has to be inferred.

type GeneratedRegister = RawRegister & { fields: RawField[]; adjustments: RawAdjustment[] };
type Title = Pick<RawRegister, 'name' | 'width' | 'groupName' | 'description'>;
type LabeledField = { field: HeaderField; prefix: string; access: Access; description: string };

const TITLE_PATTERN = /^(.*): (\d+)-bit register(?: of (.*?))??(?: at 0x[\dA-F]+)?\.$/;

/** The first line of a field's comment: "MODE [6:4] RW". */
const FIELD_LABEL_PATTERN = new RegExp(
  String.raw`^[\s*]*(\w+) \[\d+(?::\d+)?\] (${ACCESS_KINDS.join('|')})\b`,
);

function parseTitle(comment: string): Title | null {
  const [titleText = '', ...paragraphs] = getCommentLines(comment)
    .join('\n')
    .trim()
    .split('\n\n')
    .map((paragraph) => joinCommentLines(paragraph.split('\n')));
  const [, name, width, groupName] = TITLE_PATTERN.exec(titleText.slice(0, MAX_HEADING_LENGTH)) ?? [];
  if (name === undefined) return null;
  const description = paragraphs
    .filter((paragraph) => paragraph !== GENERATED_FILE_NOTICE && !paragraph.startsWith('Overlap on bit'))
    .join('\n\n');
  return { name, width: Number(width), groupName, description };
}

/** Reads the field that starts at `position`, if its comment labels it. Its macros end at the next comment. */
function readLabeledField(position: Constant): LabeledField | null {
  const { leadingComment } = position.macro.line;
  const [label = '', name, access] = FIELD_LABEL_PATTERN.exec(leadingComment) ?? [];
  if (!name || !position.name.endsWith(`_${name}_SHIFT`)) return null;

  const stem = position.name.slice(0, -'_SHIFT'.length);
  const [width, mask, ...members] = takeNeighbors(
    position,
    'next',
    (next) => next.macro.precedingComments.length === 0 && hasPrefix(next.name, stem),
  );
  if (!width?.name.startsWith(`${stem}_WIDTH`) || mask?.name !== `${stem}_MASK`) return null;
  const field = createHeaderField(
    'position',
    stem,
    [mask, position, width],
    resolveMask(position, { mask, width }),
  );
  return {
    field: { ...field, name, members },
    prefix: stem.slice(0, -`_${name}`.length),
    access: access as Access,
    description: getCommentText(leadingComment.slice(label.length)),
  };
}

/** A choice's comment is its label, where the macro's name could not spell it. */
function createRawField({ field, access, description }: LabeledField): RawField {
  const { name, stem, mask, members, adjustmentMessages } = field;
  const choices: RawChoice[] = [];
  let resetValue: bigint | null = null;
  for (const { name: memberName, value, macro } of members) {
    const suffix = memberName.slice(stem.length + 1);
    if (suffix === 'RESET') resetValue = value;
    else if (value !== null) choices.push({ value, label: macro.line.trailingComment.trim() || suffix });
  }
  const { lsb, msb } = getContiguousRange(mask);
  return {
    name,
    lsb,
    msb,
    description,
    access,
    hasExactAccess: true,
    resetValue,
    choices,
    adjustmentMessages,
  };
}

/** The macros of the register itself are directly above `firstPosition`, the first macro of its first field. */
function createRegister(prefix: string, title: Title | null, firstPosition: Constant): GeneratedRegister {
  const macroNames = ['ADDRESS', 'RESET_VALUE', 'RESET_BITS'].map((suffix) => `${prefix}_${suffix}`);
  const macros = takeNeighbors(firstPosition, 'previous', ({ name }) => macroNames.includes(name));
  for (const constant of macros) constant.isUsed = true;
  const [address, value = null, knownMask = null] = macroNames.map(
    (macroName) => macros.find(({ name }) => name === macroName)?.value,
  );
  return {
    ...(title ?? { name: prefix, width: null }),
    symbolPrefix: prefix,
    address,
    reset: value === null || knownMask === null ? null : { value, knownMask },
    fields: [],
    adjustments: [],
  };
}

/** Reads and claims the macros of exported registers. An excerpt can omit the title. */
export function* readGeneratedRegisters(constants: readonly Constant[]): Task<RawRegister[]> {
  const registersByPrefix = new Map<string, GeneratedRegister>();
  let title: Title | null = null;

  yield* visitItems(constants, (constant) => {
    const { precedingComments } = constant.macro;
    if (precedingComments.length === 0) return;
    const titleComment = precedingComments.find((comment) => comment.includes(GENERATED_FILE_NOTICE));
    if (titleComment) title = parseTitle(titleComment);
    const labeledField = readLabeledField(constant);
    if (!labeledField) return;

    const { field, prefix } = labeledField;
    const register = registersByPrefix.get(prefix) ?? createRegister(prefix, title, constant);
    registersByPrefix.set(prefix, register);
    title = null;
    markMacrosAsUsed(field);
    if (field.mask === 0n) {
      register.adjustments.push(describeSkippedField(field));
      return;
    }
    register.fields.push(createRawField(labeledField));
    // A field has its own reset macro or no reset value. The register's only supplies the reserved bits.
    if (register.reset) register.reset.knownMask &= ~field.mask;
  });
  return Array.from(registersByPrefix.values());
}

/** Fields that were added to an exported header by hand join the register that has their prefix. */
export function mergeAddedFields(
  generatedRegisters: RawRegister[],
  otherRegisters: RawRegister[],
): RawRegister[] {
  const registersByPrefix = new Map(generatedRegisters.map((register) => [register.symbolPrefix, register]));
  const registers = [...generatedRegisters];
  for (const other of otherRegisters) {
    const register = registersByPrefix.get(other.symbolPrefix);
    if (!register) {
      registers.push(other);
      continue;
    }
    register.fields = register.fields.concat(other.fields);
    register.adjustments = register.adjustments?.concat(
      other.adjustments?.filter(({ isNote }) => !isNote) ?? [],
    );
  }
  return registers;
}
