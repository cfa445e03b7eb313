import { createField, type FieldProperties } from '../../src/utils/layout/createField';
import { getPaletteColor } from '../../src/utils/layout/fieldColors';
import type { Field } from '../../src/utils/model/field';

type FieldRow = [
  name: string,
  msb: number,
  lsb: number,
  description: string,
  properties?: Partial<FieldProperties>,
];

/** Fields take the palette's colors in order and reset to 0, unless `properties` says otherwise. */
export function defineFields(ownerId: string, rows: FieldRow[]): Field[] {
  return rows.map(([name, msb, lsb, description, properties], index) =>
    createField({
      id: `${ownerId}-field-${index}`,
      name,
      msb,
      lsb,
      description,
      color: getPaletteColor(index),
      resetValue: '0x0',
      ...properties,
    }),
  );
}
