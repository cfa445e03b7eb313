import { formatHex } from '../bits/formatValue';
import { getRegisterReset } from '../layout/resetValue';
import { createId } from '../model/createId';
import { createTimestamp } from '../model/primitives';
import type { ProjectBundle } from '../model/projectBundle';
import type { Register } from '../model/register';
import { copyFields } from './copyRecords';

/** Creates a project from a register. Its canvas starts at the known reset bits, with the rest 0. */
export function createProjectBundle(
  register: Register,
  sourceTemplateId: string | null = null,
): ProjectBundle {
  const { name, width, description, groupName, address, symbolPrefix } = register;
  const projectId = createId();
  const createdAt = createTimestamp();
  return {
    project: {
      id: projectId,
      name,
      width,
      currentValue: formatHex(getRegisterReset(register).value),
      favorite: false,
      sourceTemplateId,
      createdAt,
      updatedAt: createdAt,
      description,
      groupName,
      address,
      symbolPrefix,
    },
    fields: copyFields(register.fields).map((field) => ({ ...field, projectId })),
    references: [],
    versions: [],
    reviews: [],
  };
}
