import type { TableHeader } from '../tableColumns';
import type { TableCells } from '../tableSections';

/** TI and Microchip append the reset value to the access: "R/W-0h". */
const ACCESS_WITH_RESET_PATTERN = /^([a-z][\w/]*) ?[-–] ?(\d\w*|[\da-f]+h|x)$/i;
const NAMED_DESCRIPTION_PATTERN = /^([A-Za-z]?[A-Z][A-Z\d_]*(?:\[[\d:]+\])?)(?:\s*[:.–—-]\s+|\s*$|\n)/;
const PARENTHESIZED_NAME_PATTERN = /^[^.:()\n]{1,80}\(([A-Z][A-Z\d_]*)\)/;

export function splitAccessAndReset(text: string): { access: string; resetValue?: string } {
  const [, access = text, resetValue] = ACCESS_WITH_RESET_PATTERN.exec(text) ?? [];
  return { access, resetValue };
}

/** Finds the name in "MODE: Selects the mode", or in Intel's "Bus Master Enable (BME): Controls…". */
export function splitNameAndDescription(text: string): { name?: string; description: string } {
  const match = NAMED_DESCRIPTION_PATTERN.exec(text);
  return {
    name: match?.[1] ?? PARENTHESIZED_NAME_PATTERN.exec(text)?.[1],
    description: text.slice(match?.[0].length),
  };
}

/** Moves a reset value out of the access cell, and a name out of the description, where they have no column. */
export function splitCombinedCells(cells: TableCells, { columns }: TableHeader): void {
  if (cells.access !== undefined && cells.resetValue === undefined) {
    Object.assign(cells, splitAccessAndReset(cells.access));
  }
  if (cells.description !== undefined && !columns.includes('name')) {
    Object.assign(cells, splitNameAndDescription(cells.description));
  }
}
