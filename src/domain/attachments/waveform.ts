/** Scales `peaks` so that the largest is 1. Silence stays 0. */
export function normalizePeaks(peaks: number[]): number[] {
  const maxPeak = Math.max(...peaks);
  return maxPeak > 0 ? peaks.map((peak) => peak / maxPeak) : peaks;
}
