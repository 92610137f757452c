import { formatDuration } from '~/utils/duration';

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [125, '2:05'],
  [1800, '30:00'],
])('formats %f seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
