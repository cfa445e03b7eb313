import {
  createBitRangeArbitrary,
  createValueArbitrary,
  fc,
  widthArbitrary,
} from '../../../../test/support/arbitraries';
import { buildField, buildLayout } from '../../../../test/support/layoutFactories';
import { analyzeValues } from '../../../../test/support/traceFactories';
import { extractFieldValue } from '../../bits/fieldMath';
import { runTaskSync } from '../../tasks/runTask';
import { createSamples } from '../trace';
import { buildLane, findValueRange, listBuckets } from './lane';
import { plotLane, plotMarkers, segmentLane } from './laneShapes';
import { snapToEdge, snapToMarker } from './snapCursor';

const STATE = buildField('STATE[1:0]', { choices: [{ value: '0x0', label: 'IDLE' }] });
const SAMPLE_COUNT = 1_000_000;
const PULSE_INDEX = 731_337;

function createLane(field, values) {
  return runTaskSync(buildLane(createSamples(values.map(BigInt)), field));
}

function createPulseLane(field) {
  const samples = { lowWords: new Uint32Array(SAMPLE_COUNT), highWords: new Uint32Array(SAMPLE_COUNT) };
  samples.lowWords[PULSE_INDEX] = 1;
  return runTaskSync(buildLane(samples, field));
}

function createFrame(span, start = 0) {
  return { viewport: { start, span }, width: 300, height: 20 };
}

function buildFormattedField(notation, encoding, scale = '1') {
  return buildField(notation, { numberFormat: { encoding, scale, valueOffset: '0', unit: '' } });
}

test('each bucket holds the extremes that extractFieldValue gives, at every width and zoom', () => {
  const caseArbitrary = widthArbitrary.chain((width) =>
    fc.tuple(
      fc.array(createValueArbitrary(width), { minLength: 1, maxLength: 600, size: 'max' }),
      createBitRangeArbitrary(width),
    ),
  );
  fc.assert(
    fc.property(
      caseArbitrary,
      fc.nat(),
      fc.integer({ min: 1, max: 20 }),
      ([values, bitRange], offset, bucketCount) => {
        const start = offset % values.length;
        const lane = createLane(buildField('X[0]', bitRange), values);
        const fieldValues = values.map((value) => extractFieldValue(value, bitRange));
        const buckets = listBuckets(lane, { start, span: values.length - start }, bucketCount);

        expect(buckets.length).toBeLessThanOrEqual(bucketCount + 1);
        expect(buckets.at(-1).endIndex).toBe(values.length);
        for (const { startIndex, endIndex, minIndex, maxIndex } of buckets) {
          const sorted = fieldValues
            .slice(startIndex, endIndex)
            .sort((first, second) => Number(first - second));
          expect([fieldValues[minIndex], fieldValues[maxIndex]]).toEqual([sorted[0], sorted.at(-1)]);
        }
      },
    ),
  );
});

test('the value range is that of the visible samples', () => {
  const valuesArbitrary = fc.array(fc.nat(65_535), { minLength: 1, maxLength: 600, size: 'max' });
  fc.assert(
    fc.property(valuesArbitrary, fc.nat(), fc.nat(), (values, startOffset, spanOffset) => {
      const start = startOffset % values.length;
      const span = 1 + (spanOffset % (values.length - start));
      const { bottomIndex, topIndex } = findValueRange(
        createLane(buildField('X[15:0]'), values),
        { start, span },
        span,
      );
      const visibleValues = values.slice(start, start + span);
      expect([values[bottomIndex], values[topIndex]]).toEqual([
        Math.min(...visibleValues),
        Math.max(...visibleValues),
      ]);
    }),
  );
});

test('lanes follow datasheet order, with constant fields last and none for reserved or invalid fields', () => {
  const fields = [
    STATE,
    'EN[2]',
    'COUNT[4:3]',
    'LOCK[5]',
    buildField('RSVD[7:6]', { access: 'RSVD' }),
    'BAD[9:8]',
  ];
  const { lanes } = analyzeValues(buildLayout(8, fields), [0x20, 0x3f]);
  expect(lanes.map(({ field, kind }) => `${field.name} ${kind}`)).toEqual([
    'COUNT number',
    'EN flag',
    'STATE choice',
    'LOCK constant',
  ]);
});

describe('a one-sample pulse in 1,000,000 samples', () => {
  const flagLane = createPulseLane(buildField('OVF[0]'));
  const frameArbitrary = fc
    .tuple(fc.double({ min: 3, max: 19.9, noNaN: true }), fc.double({ min: 0, max: 1, noNaN: true }))
    .map(([exponent, fraction]) => {
      const span = 2 ** exponent;
      return createFrame(
        span,
        Math.min(Math.max(0, PULSE_INDEX - fraction * (span - 1)), SAMPLE_COUNT - span),
      );
    });

  test.each([
    ['flag', flagLane],
    ['number', createPulseLane(buildField('COUNT[40:0]'))],
  ])('reaches the top of a %s lane at any zoom', (_kind, lane) => {
    fc.assert(fc.property(frameArbitrary, (frame) => /[V ]0H/.test(plotLane(lane, frame).path)));
  });

  test('has its own segment in a choice lane at any zoom', () => {
    const lane = createPulseLane(STATE);
    const isPulse = ({ isMixed, sampleIndex }) => isMixed || sampleIndex === PULSE_INDEX;
    fc.assert(fc.property(frameArbitrary, (frame) => segmentLane(lane, frame).filter(isPulse).length === 1));
  });

  test.each([-20_000, 1, 20_000])('attracts a tap %i samples away', (distance) => {
    expect(snapToEdge(flagLane, { start: 0, span: SAMPLE_COUNT }, PULSE_INDEX + distance, 30_000)).toBe(
      PULSE_INDEX,
    );
  });

  test('needs an index of about one bit per sample', () => {
    const arrays = flagLane.levels.flatMap(({ minIndexes, maxIndexes }) => [minIndexes, maxIndexes]);
    expect(arrays.reduce((sizeBytes, array) => sizeBytes + array.byteLength, 0)).toBeLessThan(126_000);
  });

  test('does not attract a tap outside the radius', () => {
    expect(snapToEdge(flagLane, { start: 0, span: SAMPLE_COUNT }, 500, 30_000)).toBe(500);
  });
});

test.each([
  ['an unsigned field', buildField('X[7:0]'), [0, 4, 2], 'M0 20H100V0H200V10H300'],
  ['a signed field', buildFormattedField('X[7:0]', 'signed'), [0xff, 1, 0], 'M0 20H100V0H200V10H300'],
  ['a negative scale', buildFormattedField('X[7:0]', 'signed', '-2'), [0xff, 1, 0], 'M0 0H100V20H200V10H300'],
  ['a float', buildFormattedField('X[15:0]', 'float'), [0xc000, 0x4000, 0x3c00], 'M0 20H100V0H200V5H300'],
  ['a gap for NaN', buildFormattedField('X[15:0]', 'float'), [0, 0x7e00, 0x3c00], 'M0 20H100M200 0H300'],
  [
    'a step of 1 above 2^53',
    buildField('X[63:0]'),
    [2n ** 63n, 2n ** 63n + 1n, 2n ** 63n],
    'M0 20H100V0H200V20H300',
  ],
])('plots %s', (_title, field, values, path) => {
  expect(plotLane(createLane(field, values), createFrame(3)).path).toBe(path);
});

test('equal neighbors share a segment', () => {
  expect(segmentLane(createLane(STATE, [0, 0, 2]), createFrame(3))).toEqual([
    { left: 0, right: 200, sampleIndex: 0, isMixed: false },
    { left: 200, right: 300, sampleIndex: 2, isMixed: false },
  ]);
});

test.each([
  ['a plain transition has no mixed segment', [], [false, false]],
  ['a one-sample state inside a transition is a mixed segment', [1], [false, true, false]],
  ['a bounce inside a transition is a mixed segment', [2, 0], [false, true, false]],
])('%s', (_title, middleValues, expected) => {
  const values = [...Array(30_001).fill(0), ...middleValues, ...Array(30_000).fill(2)];
  const segments = segmentLane(createLane(STATE, values), createFrame(values.length));
  expect(segments.map(({ isMixed }) => isMixed)).toEqual(expected);
});

test('markers are drawn once for each bucket', () => {
  expect(plotMarkers(Uint32Array.of(0, 1, 2, 500_000), createFrame(SAMPLE_COUNT))).toBe('M0 0V20M150 0V20');
});

test.each([
  [14, 10],
  [20, 20],
  [40, 40],
])('a tap on sample %i snaps to %i among markers 10 and 20', (sampleIndex, expectedIndex) => {
  expect(snapToMarker(Uint32Array.of(10, 20), sampleIndex, 8)).toBe(expectedIndex);
});
