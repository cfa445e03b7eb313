import { nameGlobalChoices, type NamedChoice } from '../exporters/code/choiceNames';
import { isReserved, type Field } from '../model/field';
import { formatTransition, type Change } from './change';
import { formatChoice } from './diffChoices';
import { matchItems } from './matchItems';

function nameChoicesByField(fields: readonly Field[]): Map<Field, NamedChoice[] | undefined> {
  const codeFields = fields.filter((field) => !isReserved(field));
  const namedChoices = nameGlobalChoices(codeFields);
  return new Map(codeFields.map((field, index) => [field, namedChoices[index]]));
}

/**
 * Returns a function that reports the unchanged choices of a field whose generated constant is renamed.
 * Constants that would share a name all get their value in it, so adding a choice can rename another one.
 */
export function createConstantDiffer(
  beforeFields: readonly Field[],
  afterFields: readonly Field[],
): (before: Field, after: Field) => Change[] {
  const beforeChoices = nameChoicesByField(beforeFields);
  const afterChoices = nameChoicesByField(afterFields);

  return function diffConstants(beforeField, afterField) {
    const { pairs } = matchItems(beforeChoices.get(beforeField) ?? [], afterChoices.get(afterField) ?? [], [
      formatChoice,
    ]);
    const detail = pairs
      .filter(([before, after]) => before.identifier !== after.identifier)
      .map(([before, after]) =>
        formatTransition(
          `${beforeField.name}_${before.identifier}`,
          `${afterField.name}_${after.identifier}`,
        ),
      )
      .join(', ');
    return detail === '' ? [] : [{ impact: 'breaking', label: 'Constant renamed', detail }];
  };
}
