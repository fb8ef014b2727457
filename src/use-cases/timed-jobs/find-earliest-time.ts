export function findEarliestTimeMs(timesMs: number[]): number | null {
  return timesMs.length === 0 ? null : Math.min(...timesMs);
}
