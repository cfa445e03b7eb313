import { deriveSymbolPrefix } from '../../src/utils/model/symbolPrefix';
import { RECIPES } from '../../src/utils/recipes/recipes';
import { buildRegister } from './layoutFactories';

export function buildExportSource(register, overrides = {}) {
  return { register, versionName: null, earlierVersions: [], references: [], reviews: [], ...overrides };
}

export const RECIPE_REGISTERS = RECIPES.map(({ name, description, width, fields }) =>
  buildRegister(width, fields, { name, description, symbolPrefix: deriveSymbolPrefix(name) }),
);
