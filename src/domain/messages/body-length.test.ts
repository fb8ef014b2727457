import { getSegmentUsage } from './body-length';

test.each([
  ['160 GSM-7 characters', 'a'.repeat(160), 1, 0],
  ['161 GSM-7 characters', 'a'.repeat(161), 2, 145],
  ['an extension character', '€', 1, 158],
  ['70 Unicode characters', 'क'.repeat(70), 1, 0],
  ['71 Unicode characters', 'क'.repeat(71), 2, 63],
  ['an emoji', '🙂', 1, 68],
])('counts the segments of %s', (_name, body, segmentCount, remainingCount) => {
  expect(getSegmentUsage(body)).toEqual({ segmentCount, remainingCount });
});
