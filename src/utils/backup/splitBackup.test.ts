import { fc } from '../../../test/support/arbitraries';
import { buildProjectBundle } from '../../../test/support/recordFactories';
import { assertItemsFitBackup, getBackupSizeBytes, splitBackup } from './splitBackup';

const MB = 1_000_000;
const item = { kind: 'project', bundle: buildProjectBundle({ name: 'DMA control' }) };

function buildSizedItems(sizes) {
  return sizes.map((sizeBytes) => ({ item, sizeBytes }));
}

function splitSizes(sizes, fileCount) {
  return splitBackup(buildSizedItems(sizes), fileCount).map((file) => file.map(({ sizeBytes }) => sizeBytes));
}

test.each([
  ['keeps one file whole', [10, 20, 30], 1, [[10, 20, 30]]],
  ['balances by size, not by count', [10, 10, 10, 30], 2, [[10, 10, 10], [30]]],
  ['makes no empty file', [10, 20], 5, [[10], [20]]],
  ['adds a file at the 50 MB limit', [30 * MB, 15 * MB, 10 * MB], 1, [[30 * MB, 15 * MB], [10 * MB]]],
  ['makes no file from no items', [], 2, []],
])('splitBackup %s', (_behavior, sizes, fileCount, expectedSizes) => {
  expect(splitSizes(sizes, fileCount)).toEqual(expectedSizes);
});

test('splitBackup adds a file at the limit of 10,000 items', () => {
  expect(splitSizes(Array(10_001).fill(400), 1).map((file) => file.length)).toEqual([10_000, 1]);
});

test('splitBackup returns the requested number of files, with every item once and in order', () => {
  const sizesArbitrary = fc.array(fc.integer({ min: 1, max: MB }), { maxLength: 40 });
  fc.assert(
    fc.property(sizesArbitrary, fc.integer({ min: 1, max: 12 }), (sizes, fileCount) => {
      const files = splitSizes(sizes, fileCount);
      expect(files).toHaveLength(Math.min(fileCount, sizes.length));
      expect(files.flat()).toEqual(sizes);
    }),
  );
});

test('splitBackup never returns a file over 50 MB', () => {
  const sizesArbitrary = fc.array(fc.integer({ min: 1, max: 49 * MB }), { minLength: 1 });
  fc.assert(
    fc.property(sizesArbitrary, fc.integer({ min: 1, max: 4 }), (sizes, fileCount) => {
      const fileSizes = splitBackup(buildSizedItems(sizes), fileCount).map(getBackupSizeBytes);
      expect(Math.max(...fileSizes)).toBeLessThanOrEqual(50 * MB);
    }),
  );
});

test('assertItemsFitBackup names a project that fits no file', () => {
  expect(() => assertItemsFitBackup(buildSizedItems([50 * MB]))).toThrow(
    expect.objectContaining({
      userMessage:
        '“DMA control” is over the 50 MB limit of a backup file. Delete some of its versions, or leave it out.',
    }),
  );
});
