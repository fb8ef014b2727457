/** Caches the results of `computeResult`, and clears the cache when it has `maxEntryCount` entries. */
export function memoizeWithLimit<Result extends object>(
  computeResult: (key: string) => Result,
  maxEntryCount: number,
): (key: string) => Result {
  const cache = new Map<string, Result>();
  return (key) => {
    let result = cache.get(key);
    if (result === undefined) {
      if (cache.size === maxEntryCount) {
        cache.clear();
      }
      result = computeResult(key);
      cache.set(key, result);
    }
    return result;
  };
}
