import { formatRelativeTime } from './formatRelativeTime';

test.each([
  ['2027-01-09T11:59:30', 'Just now'],
  ['2027-01-09T11:58:00', '2 min ago'],
  ['2027-01-09T10:30:00', '1 h ago'],
  ['2027-01-08T23:00:00', 'Yesterday'],
  ['2027-01-04T09:00:00', 'Jan 4'],
  ['2026-12-24T09:00:00', 'Dec 24, 2026'],
  ['2027-01-09T15:00:00', 'Jan 9'],
])('formatRelativeTime shows %s as %s at noon on 9 January 2027', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, new Date('2027-01-09T12:00:00'))).toBe(expectedText);
});
