import defaults from 'lodash/defaults';

import { getMaxValue } from '../../../bits/fieldMath';
import type { Task } from '../../../tasks/runTask';
import { runPhases, visitItems } from '../../../tasks/taskSteps';
import { createNote, type RawAdjustment, type RawField, type RawRegister } from '../../rawRegister';
import { getAddressFacts } from '../constants/addressMacros';
import type { Constant } from '../constants/constant';
import type { HeaderField } from '../fields/headerField';
import { mergeMasks } from '../masks';
import type { RegisterFacts } from '../registerFacts';
import type { RegisterGroup } from '../registers/registerGroup';
import { addInstance, resolveOffset, type InstancesByPeripheral } from './baseAddresses';
import { createRawField, describeSkippedField } from './createRawField';

/** A prose heading can be about anything, so its description is the last resort. */
function mergeFacts({ name, heading, structMember, addressMacro }: RegisterGroup): RegisterFacts {
  const groupName = name.includes('_') ? name.slice(0, name.indexOf('_')) : undefined;
  const facts: RegisterFacts = heading?.identifier ? { ...heading.facts } : {};
  return defaults(facts, structMember, addressMacro && getAddressFacts(addressMacro), heading?.facts, {
    groupName,
  });
}

/** Returns the width that a mask's cast, suffix or padding suggests. */
function getMaskWidth({ definitions, isPositional }: HeaderField): number | null {
  const { body, name } = definitions[0].macro;
  // Only AVR and ESP-IDF headers have positional fields.
  if (isPositional) return /_[bg][mp]$/.test(name) ? 8 : 32;
  const castWidth = /int(8|16|32|64)_/i.exec(body)?.[1];
  if (castWidth) return Number(castWidth);
  if (/(?:\b\d\w*|_)ULL\b|(?:BIT|GENMASK)64/i.test(body)) return 64;
  if (/\b\d\w*UL\b/i.test(body)) return 32;
  const digitCount = body.includes('<<') ? 0 : (/0x([\da-f]+)/i.exec(body)?.[1]?.length ?? 0);
  return [4, 8, 16].includes(digitCount) ? digitCount * 4 : null;
}

/** Returns `null` unless all masks suggest one width, and it holds them. */
function inferWidth(fields: readonly HeaderField[], adjustments: RawAdjustment[]): number | null {
  const width = fields[0] ? getMaskWidth(fields[0]) : null;
  if (width === null || mergeMasks(fields) > getMaxValue(width)) return null;
  if (!fields.every((field) => getMaskWidth(field) === width)) return null;
  adjustments.push(createNote(`No width is given. ${width} bits matches how its masks are written.`));
  return width;
}

function createRawRegister(group: RegisterGroup, instancesByPeripheral: InstancesByPeripheral): RawRegister {
  const { adjustments } = group;
  const { description, groupName, width, access, address, offset } = mergeFacts(group);
  const name = group.name || (group.heading?.identifier ?? '');
  if (name === '') adjustments.push(createNote('The macros share no prefix, so the register has no name.'));
  for (const message of group.addressMacro?.adjustmentMessages ?? [])
    adjustments.push({ fieldName: null, message });

  const rawFields: RawField[] = [];
  for (const field of group.fields) {
    if (field.mask === 0n) adjustments.push(describeSkippedField(field));
    else rawFields.push(createRawField(field, access));
  }

  const instances = instancesByPeripheral.get(groupName ?? '') ?? [];
  return {
    name,
    symbolPrefix: group.name || undefined,
    description,
    groupName,
    width:
      width ??
      inferWidth(
        group.fields.filter(({ mask }) => mask !== 0n),
        adjustments,
      ),
    address: address ?? (offset === undefined ? null : resolveOffset(offset, instances, adjustments)),
    reset: group.reset,
    fields: rawFields,
    adjustments,
  };
}

/** Reads what the macros and comments of each group state besides its bits. */
export function* createRawRegisters(
  groups: readonly RegisterGroup[],
  constants: readonly Constant[],
): Task<RawRegister[]> {
  const instances: InstancesByPeripheral = new Map();
  const rawRegisters: RawRegister[] = [];
  yield* runPhases(
    () =>
      visitItems(
        constants.filter(({ isUsed }) => !isUsed),
        (constant) => addInstance(instances, constant),
      ),
    () => visitItems(groups, (group) => rawRegisters.push(createRawRegister(group, instances))),
  );
  return rawRegisters;
}
