import {
  buildProjectBundle,
  buildReference,
  buildVersion,
  buildWorkspace,
} from '../../../test/support/recordFactories';
import { selectExportSource } from './exportSelectors';

const versions = [1, 2, 3].map((day) =>
  buildVersion({
    id: `v${day}`,
    name: `Rev ${day}`,
    createdAt: `2027-01-0${day}T00:00:00.000Z`,
    snapshot: { symbolPrefix: `REV${day}` },
  }),
);
const references = ['Sample 10', 'Boot', 'Sample 2'].map((name, index) =>
  buildReference({ id: `r${index}`, name }),
);
const state = { workspace: buildWorkspace({ bundles: [buildProjectBundle({ versions, references })] }) };

test('every version is earlier than the current state', () => {
  expect(selectExportSource(state, 'project-1', null)).toMatchObject({
    register: { name: 'Control', symbolPrefix: 'CTRL' },
    versionName: null,
    earlierVersions: [{ id: 'v3' }, { id: 'v2' }, { id: 'v1' }],
  });
});

test('a version is exported with its own metadata and only the versions before it', () => {
  expect(selectExportSource(state, 'project-1', 'v2')).toMatchObject({
    register: { name: 'Control', symbolPrefix: 'REV2' },
    versionName: 'Rev 2',
    earlierVersions: [{ id: 'v1' }],
  });
});

test('an unknown version does not fall back to the current state', () => {
  expect(selectExportSource(state, 'project-1', 'deleted')).toBeUndefined();
});

test('references are exported in the order of their list', () => {
  const names = selectExportSource(state, 'project-1', null).references.map(({ name }) => name);

  expect(names).toEqual(['Boot', 'Sample 2', 'Sample 10']);
});
