import { formatHex } from '../bits/formatValue';
import { createField, getReservedFieldName, type FieldProperties } from '../layout/createField';
import { getPaletteColor } from '../layout/fieldColors';
import { getRegisterReset } from '../layout/resetValue';
import type { Choice } from '../model/field';
import type { Template } from '../model/template';

const RECIPE_TIMESTAMP = '2027-01-01T00:00:00.000Z';

type RecipeDefinition = Pick<Template, 'id' | 'name' | 'description' | 'width'> & {
  /** Most significant field first. */
  fields: FieldProperties[];
};

/** Numbers the labels from 0. */
export function enumerateChoices(...labels: string[]): Choice[] {
  return labels.map((label, index) => ({ value: formatHex(BigInt(index)), label }));
}

export function reserveBits(msb: number, lsb: number): FieldProperties {
  const name = getReservedFieldName({ lsb, msb });
  return {
    name,
    msb,
    lsb,
    access: 'RSVD',
    resetValue: '0x0',
    description: 'Reserved. Keep at the reset value.',
  };
}

/** `id` is stored in favorites and in `sourceTemplateId`, so it must never change. */
export function defineRecipe({
  id,
  name,
  description,
  width,
  fields: definitions,
}: RecipeDefinition): Template {
  const coloredDefinitions = definitions.filter((definition) => definition.access !== 'RSVD');
  const fields = definitions.map((definition) => {
    const color = getPaletteColor(Math.max(0, coloredDefinitions.indexOf(definition)));
    return createField({ ...definition, id: `${id}-${definition.name}`, color });
  });
  return {
    id,
    name,
    description,
    builtIn: true,
    width,
    currentValue: formatHex(getRegisterReset({ width, fields }).value),
    fields,
    favorite: false,
    createdAt: RECIPE_TIMESTAMP,
    updatedAt: RECIPE_TIMESTAMP,
  };
}
