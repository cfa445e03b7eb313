import { createField } from '../../src/utils/layout/createField';

/** Builds a field from datasheet notation, `MODE[6:4]` or `EN[0]`. Its id is `field-<name>`. */
export function buildField(notation, overrides = {}) {
  const [, name, msb, lsb = msb] = /^(\w+)\[(\d+)(?::(\d+))?\]$/.exec(notation);
  return createField({ id: `field-${name}`, name, msb: Number(msb), lsb: Number(lsb), ...overrides });
}

/** Each item of `fields` is a field or its notation. */
export function buildLayout(width, fields = []) {
  return { width, fields: fields.map((field) => (typeof field === 'string' ? buildField(field) : field)) };
}

export function buildRegister(width, fields = [], overrides = {}) {
  return {
    name: 'Control',
    description: '',
    groupName: null,
    address: null,
    symbolPrefix: 'CTRL',
    ...buildLayout(width, fields),
    ...overrides,
  };
}
