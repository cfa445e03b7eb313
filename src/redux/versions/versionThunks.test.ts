import {
  createDisjointRangesArbitrary,
  createValueArbitrary,
  fc,
  widthArbitrary,
} from '../../../test/support/arbitraries';
import { buildField } from '../../../test/support/layoutFactories';
import {
  buildProjectBundle,
  buildReview,
  buildVersion,
  buildWorkspace,
} from '../../../test/support/recordFactories';
import { openTestStore } from '../../../test/support/testStore';
import { formatHex } from '../../utils/bits/formatValue';
import { diffLayouts } from '../../utils/diff/diffLayouts';
import { ACCESS_KINDS } from '../../utils/model/access';
import { editLayout, undoEdit } from '../layout/editLayout';
import { selectProjectSnapshot } from '../projects/projectSelectors';
import { selectProjectVersions } from './versionSelectors';
import { restoreVersion, saveVersion } from './versionThunks';

jest.useFakeTimers({ now: new Date(2027, 0, 9, 14, 5, 30) });

let store;
const getSnapshot = () => selectProjectSnapshot(store.getState(), 'project-1');
const getVersions = () => selectProjectVersions(store.getState(), 'project-1');

beforeEach(async () => {
  const bundle = buildProjectBundle({
    fields: ['EN[0]'],
    versions: [buildVersion({ snapshot: { width: 8, fields: ['MODE[6:4]'] } })],
    reviews: [buildReview({ decisions: 'Keep EN at bit 0.' })],
  });
  ({ store } = await openTestStore(buildWorkspace({ bundles: [bundle] })));
});

test('versions are sorted newest first', () => {
  store.dispatch(saveVersion('project-1', 'v2'));
  expect(getVersions().map((version) => version.name)).toEqual(['v2', 'v1']);
});

describe('restoreVersion', () => {
  test('saves the previous state as "Before restore <time>"', () => {
    store.dispatch(restoreVersion('version-1'));
    expect(getVersions()[0]).toMatchObject({
      name: 'Before restore Jan 9, 14:05:30',
      snapshot: { width: 32, fields: [{ name: 'EN' }] },
    });
  });

  test('is one undo step', () => {
    store.dispatch(restoreVersion('version-1'));
    store.dispatch(undoEdit('project-1'));
    expect(getSnapshot()).toMatchObject({ width: 32, fields: [{ name: 'EN' }] });
  });

  test('does not change reviews', () => {
    const { reviews } = store.getState().workspace;
    store.dispatch(restoreVersion('version-1'));
    expect(store.getState().workspace.reviews).toBe(reviews);
  });

  test('gives an empty diff against the version, after any edits', () => {
    const snapshotArbitrary = widthArbitrary.chain((width) =>
      fc.record({
        width: fc.constant(width),
        currentValue: createValueArbitrary(width).map((value) => formatHex(value)),
        fields: fc
          .tuple(createDisjointRangesArbitrary(width), fc.constantFrom(...ACCESS_KINDS), fc.string())
          .map(([bitRanges, access, description]) =>
            bitRanges.map(({ lsb, msb }, index) =>
              buildField(`F${index}[${msb}:${lsb}]`, { access, description }),
            ),
          ),
        description: fc.string(),
        groupName: fc.constantFrom(null, 'DMA1', 'DMA2'),
        address: fc.constantFrom(null, '0x0', '0x40'),
        symbolPrefix: fc.constantFrom('CTRL', 'DMA'),
      }),
    );
    fc.assert(
      fc.property(fc.uuid(), snapshotArbitrary, fc.array(snapshotArbitrary), (name, snapshot, edits) => {
        store.dispatch(editLayout('project-1', snapshot));
        store.dispatch(saveVersion('project-1', name));
        const version = getVersions().find((candidate) => candidate.name === name);
        for (const changes of edits) store.dispatch(editLayout('project-1', changes));

        store.dispatch(restoreVersion(version.id));

        expect(diffLayouts(snapshot, getSnapshot())).toEqual({ registerChanges: [], fieldChanges: [] });
        expect(getSnapshot()).toEqual(version.snapshot);
      }),
    );
  });
});
