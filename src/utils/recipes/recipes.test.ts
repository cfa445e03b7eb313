import * as v from 'valibot';

import { diagnoseLayout } from '../layout/diagnostics/diagnoseLayout';
import { TemplateSchema } from '../model/template';
import { RECIPES } from './recipes';

test('the recipe ids, which favorites and projects store, are stable', () => {
  expect(RECIPES.map(({ id }) => id)).toEqual([
    'recipe-gpio',
    'recipe-serial-frame',
    'recipe-dma',
    'recipe-sensor-status',
    'recipe-message-header',
    'recipe-memory-attributes',
    'recipe-events',
    'recipe-power-control',
  ]);
});

test('the recipes cover all four widths', () => {
  expect(new Set(RECIPES.map(({ width }) => width))).toEqual(new Set([8, 16, 32, 64]));
});

test.each(RECIPES)('$name has no diagnostics', (recipe) => {
  expect(diagnoseLayout(recipe)).toEqual([]);
});

test.each(RECIPES)('each reset value of $name is one of its field’s choices', ({ fields }) => {
  const unlabelledFields = fields.filter(
    ({ choices, resetValue }) =>
      choices.length > 0 && resetValue !== null && !choices.some(({ value }) => value === resetValue),
  );
  expect(unlabelledFields).toEqual([]);
});

test.each(RECIPES)('$name is a valid template', (recipe) => {
  expect(v.safeParse(TemplateSchema, recipe).issues).toBeUndefined();
});
