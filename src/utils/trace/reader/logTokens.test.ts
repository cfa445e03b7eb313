import { fc } from '../../../../test/support/arbitraries';
import { findLabelTokens, findTimestamp, tokenizeLogLine } from './logTokens';

test('findLabelTokens agrees with tokenizing the whole line', () => {
  const fragmentArbitrary = fc.constantFrom(
    'SR',
    'ISR',
    'ADC',
    '0x1F',
    '12',
    'FF',
    '$1 =',
    ...' \t=:",.-[]\uFFFD',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragmentArbitrary }), (lineText) => {
      const groups = tokenizeLogLine(lineText);
      for (const { label } of groups) {
        const expectedTokens = groups
          .filter((group) => group.label === label)
          .flatMap(({ tokens }) => tokens);
        expect(findLabelTokens(lineText, label)).toEqual(expectedTokens);
      }
    }),
    { numRuns: 5_000 },
  );
});

test.each([
  ['[   12.345] SR=0x1', '12.345'],
  ['[00:00:01.234,567] <inf> sr 0x1', '00:00:01.234,567'],
  ['2027-01-09T14:02:11.5 0x1', '2027-01-09T14:02:11.5'],
  ['14:02:11.503,123', '14:02:11.503'],
  ['SR=0x1 after 1.5 s', ''],
])('findTimestamp(%j) is %j', (lineText, timestamp) => {
  expect(findTimestamp(lineText)).toBe(timestamp);
});
