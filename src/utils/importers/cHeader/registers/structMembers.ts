import type { Access } from '../../../model/access';
import type { Task } from '../../../tasks/runTask';
import { visitItems } from '../../../tasks/taskSteps';
import { getCommentText } from '../constants/commentText';
import { evaluateExpression } from '../expression/evaluateExpression';
import { parseIntegerType } from '../expression/integerTypes';
import { hasPrefix } from '../constants/macroNames';
import type { SourceLine } from '../preprocessor/readSourceLines';
import type { RegisterFacts } from '../registerFacts';

type Member = { name: string; facts: RegisterFacts };

/** `nextOffset` is `null` after a member of unknown size, such as a union, or after a conditional. */
type OpenStruct = { members: Member[]; depth: number; nextOffset: bigint | null };

const STRUCT_START_PATTERN = /^typedef\s+struct\b[^;]*$/;
const MEMBER_PATTERN = /^([\w\s]{1,100})\s(\w+)\s*(?:\[([^\]]{1,100})\]\s*)?;$/;
const STATED_OFFSET_PATTERN =
  /(?:,? ?(?:Address |array )?offset: ?|\(@ )(0x[\da-f]+)\)?(?:, array step: \w+)?(?: \([RW/ ]+\d*\))?/i;

/** `NRF_UART_Type`, `UART_TypeDef` and `uart_registers_t` all give `UART`. */
export function getPeripheralName(typeName: string): string {
  const name = typeName.replace(/^NRF_|_(?:TypeDef|Type|registers_t|regs_t|t)$/g, '');
  return /^[A-Z]?[^A-Z]*$/.test(name) ? name.toUpperCase() : name;
}

function getQualifierAccess(typeName: string): Access | undefined {
  if (/\b(?:__IM?|const)\b/.test(typeName)) return 'RO';
  return /\b__OM?\b/.test(typeName) ? 'WO' : undefined;
}

function addMember(struct: OpenStruct, { code, trailingComment }: SourceLine): void {
  const [, typeName = '', name, lengthText] = MEMBER_PATTERN.exec(code) ?? [];
  const type = parseIntegerType(typeName);
  if (!name || !type) {
    struct.nextOffset = null;
    return;
  }

  const sizeBytes = BigInt(type.bitCount / 8);
  const alignedOffset =
    struct.nextOffset === null ? null : ((struct.nextOffset + sizeBytes - 1n) / sizeBytes) * sizeBytes;
  const length = lengthText === undefined ? 1n : evaluateExpression(lengthText).value;
  struct.nextOffset = alignedOffset === null || length === null ? null : alignedOffset + sizeBytes * length;

  const comment = getCommentText(trailingComment);
  const statedOffset = STATED_OFFSET_PATTERN.exec(comment)?.[1];
  struct.members.push({
    name,
    facts: {
      description: comment.replace(STATED_OFFSET_PATTERN, '').trim() || undefined,
      width: type.bitCount,
      access: getQualifierAccess(typeName),
      offset: alignedOffset ?? (statedOffset ? BigInt(statedOffset) : undefined),
    },
  });
}

/** Reads CMSIS-style peripheral structs, with one member on each line. Keys are `PERIPHERAL_MEMBER`. */
export function* collectStructMembers(codeLines: readonly SourceLine[]): Task<Map<string, RegisterFacts>> {
  const factsByName = new Map<string, RegisterFacts>();
  let struct: OpenStruct | null = null;

  function closeStruct({ members }: OpenStruct, closingLine: string): void {
    const groupName = getPeripheralName(/\}\s*(\w*)/.exec(closingLine)?.[1] ?? '');
    for (const { name, facts } of members) {
      facts.groupName = groupName;
      factsByName.set(`${groupName}_${name}`, facts);
      // If the member repeats the peripheral, only some vendors' macros repeat it twice.
      if (hasPrefix(name, groupName)) factsByName.set(name, facts);
    }
  }

  yield* visitItems(codeLines, (line) => {
    if (STRUCT_START_PATTERN.test(line.code)) struct = { members: [], depth: 0, nextOffset: 0n };
    if (!struct) return;
    if (struct.depth > 0) addMember(struct, line);
    if (line.code.includes('{')) struct.depth++;
    if (line.code.includes('}') && --struct.depth === 0) {
      closeStruct(struct, line.code);
      struct = null;
    }
  });
  return factsByName;
}
