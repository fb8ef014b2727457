import { toStoredDateMs } from './system-message';

test.each([
  [1999, 1000],
  [-1999, -1000],
])('truncates the MMS date %d toward zero, as MmsInserter.kt does', (dateMs, expectedDateMs) => {
  expect(toStoredDateMs({ isMms: true, dateMs })).toBe(expectedDateMs);
});
