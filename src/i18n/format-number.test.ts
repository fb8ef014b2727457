import { formatFileSize } from './format-number';

test.each([
  [1, '1 KB'],
  [300 * 1024, '300 KB'],
  [1.5 * 1024 ** 2, '1.5 MB'],
  [2 * 1024 ** 3, '2 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
