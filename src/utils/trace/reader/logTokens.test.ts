import { findTimestamp } from './logTokens';

test.each([
  ['[   12.345] SR=0x1', '12.345'],
  ['[00:00:01.234,567] <inf> sr 0x1', '00:00:01.234,567'],
  ['2027-01-09T14:02:11.5 0x1', '2027-01-09T14:02:11.5'],
  ['2027-01-09 14:02:11,503 INFO 0x1', '2027-01-09 14:02:11,503'],
  ['14:02:11.503,123', '14:02:11.503'],
  ['SR=0x1 after 1.5 s', ''],
])('findTimestamp(%j) is %j', (lineText, timestamp) => {
  expect(findTimestamp(lineText)).toBe(timestamp);
});
