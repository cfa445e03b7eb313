import defaults from 'lodash/defaults';

import type { RawField, RawRegister, ReportAdjustment } from '../../rawRegister';
import { createRawField } from '../fields/createRawField';
import { getSourceIndex } from '../fields/headerField';
import { getAddressFacts } from './addressMacros';
import { resolveOffset, type InstancesByPeripheral } from './baseAddresses';
import { inferWidth } from './inferWidth';
import { removeRedundantFields } from './redundantFields';
import type { RegisterFacts } from './registerFacts';
import type { RegisterGroup } from './registerGroup';

/** A prose heading can be about anything, so its description is the last resort. */
function mergeFacts(
  { name, heading, addressMacro }: RegisterGroup,
  structMember?: RegisterFacts,
): RegisterFacts {
  const addressFacts = addressMacro ? getAddressFacts(addressMacro) : undefined;
  if (heading?.title !== undefined) return { ...heading.facts, address: addressFacts?.address };
  const groupName = name.includes('_') ? name.slice(0, name.indexOf('_')) : undefined;
  const facts: RegisterFacts = heading?.identifier ? { ...heading.facts } : {};
  return defaults(facts, structMember, addressFacts, heading?.facts, { groupName });
}

export function createRawRegister(
  group: RegisterGroup,
  structMember: RegisterFacts | undefined,
  instances: InstancesByPeripheral,
): RawRegister {
  const adjustments = [...group.adjustments];
  const report: ReportAdjustment = (message) => adjustments.push({ fieldName: null, message });
  const { description, groupName, width, access, address, offset } = mergeFacts(group, structMember);
  const name = group.heading?.title || group.name || group.heading?.identifier || '';
  if (name === '') report('The macros share no prefix, so the register has no name.');
  group.addressMacro?.adjustmentMessages.forEach(report);

  const fields: RawField[] = [];
  group.fields.sort((first, second) => getSourceIndex(first) - getSourceIndex(second));
  for (const field of removeRedundantFields(group.fields)) {
    const rawField = createRawField(field, access);
    if (rawField) fields.push(rawField);
    else adjustments.push({ fieldName: field.name, message: `Skipped: ${field.skipReason}.` });
  }

  const peripheralInstances = instances.get(groupName ?? '') ?? [];
  return {
    name,
    symbolPrefix: group.name || undefined,
    description,
    groupName,
    width: width ?? inferWidth(group.fields, report),
    address: address ?? (offset === undefined ? null : resolveOffset(offset, peripheralInstances, report)),
    reset: group.reset,
    fields,
    adjustments,
  };
}
