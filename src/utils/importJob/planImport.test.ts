import { buildImportSource } from '../../../test/support/backupFactories';
import { buildProjectBundle, buildTemplate, buildWorkspace } from '../../../test/support/recordFactories';
import { planImport } from './planImport';

function buildProjectWorkspace(names) {
  return buildWorkspace({
    bundles: names.map((name, index) => buildProjectBundle({ id: `p${index}`, name })),
  });
}

function planNames(workspace, sourceWorkspace) {
  return planImport(workspace, buildImportSource(sourceWorkspace)).plannedItems.map(({ name }) => name);
}

const LONG_PREFIX = 'x'.repeat(59);

test.each([
  ['keeps an unused name', ['A'], ['B'], ['B']],
  ['marks a name that is in use', ['A'], ['A'], ['A (imported)']],
  ['keeps a name that items share within the file', [], ['A', 'A'], ['A', 'A']],
  ['avoids the name of a later item', ['A'], ['A', 'A (imported)'], ['A (imported 2)', 'A (imported)']],
  [
    'shortens long names to 60 characters and keeps them distinct',
    [`${LONG_PREFIX}1`, `${LONG_PREFIX}2`],
    [`${LONG_PREFIX}1`, `${LONG_PREFIX}2`],
    [`${'x'.repeat(49)} (imported)`, `${'x'.repeat(47)} (imported 2)`],
  ],
])('planImport %s', (_behavior, existingNames, sourceNames, expectedNames) => {
  expect(planNames(buildProjectWorkspace(existingNames), buildProjectWorkspace(sourceNames))).toEqual(
    expectedNames,
  );
});

test('planImport compares a template name only with other templates', () => {
  const templates = [buildTemplate({ name: 'A' }), buildTemplate({ id: 'template-2', name: 'B' })];
  const workspace = buildWorkspace({
    bundles: [buildProjectBundle({ name: 'A' })],
    templates: [templates[1]],
  });
  expect(planNames(workspace, buildWorkspace({ templates }))).toEqual(['A', 'B (imported)']);
});
