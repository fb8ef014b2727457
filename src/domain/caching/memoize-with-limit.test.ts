import { memoizeWithLimit } from './memoize-with-limit';

test('returns the cached result while the keys fit in the cache', () => {
  const getResult = memoizeWithLimit((key) => ({ key }), 2);
  const firstResult = getResult('a');

  getResult('b');

  expect(getResult('a')).toBe(firstResult);
});

test('computes a result again after more than maxEntryCount keys', () => {
  const computeResult = jest.fn((key) => ({ key }));
  const getResult = memoizeWithLimit(computeResult, 2);

  ['a', 'b', 'c', 'a'].forEach(getResult);

  expect(computeResult.mock.calls.flat()).toEqual(['a', 'b', 'c', 'a']);
});
