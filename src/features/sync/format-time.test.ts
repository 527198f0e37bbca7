import { formatTimestamp } from './format-time';

const NOW = new Date(2027, 2, 1, 0, 30);

test.each([
  [new Date(2027, 2, 1, 0, 5), 'today'],
  [new Date(2027, 1, 28, 23, 55), 'yesterday'],
  [new Date(2027, 0, 3, 9, 40), 'Jan 3'],
  [new Date(2026, 11, 24, 9, 40), 'Dec 24, 2026'],
])('%s reads as %s', (date, expectedDay) => {
  expect(formatTimestamp(date.toISOString(), NOW).split(' at ')[0]).toBe(expectedDay);
});
