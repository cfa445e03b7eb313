import { buildProjectBundle, buildWorkspace } from '../../../test/support/recordFactories';
import { listProjectEntries } from './libraryEntries';
import { listGroupNames } from './searchEntries';

function listEntries(projects) {
  const bundles = projects.map((project, index) =>
    buildProjectBundle({ id: `project-${index}`, ...project }),
  );
  return listProjectEntries(buildWorkspace({ bundles }));
}

test('projects with the same edit time are listed by address', () => {
  const entries = listEntries([
    { name: 'BRR', address: '0x10' },
    { name: 'SR', address: '0x0' },
    { name: 'DR', address: '0x4' },
  ]);
  expect(entries.map(({ owner }) => owner.name)).toEqual(['SR', 'DR', 'BRR']);
});

test('group names are sorted by the value of their numbers, in any letter case', () => {
  const entries = listEntries(['TIM10', 'adc', 'TIM2', null].map((groupName) => ({ groupName })));
  expect(listGroupNames(entries)).toEqual(['adc', 'TIM2', 'TIM10']);
});
