/** The year 2223, which keeps every message id below `Number.MAX_SAFE_INTEGER`. */
export const MAX_DATE_MS = 8e12;

/** Some apps store a date in a smaller unit than its column has, such as an MMS in milliseconds. */
export function correctDateUnit(dateMs: number): number {
  return Math.abs(dateMs) > MAX_DATE_MS ? correctDateUnit(Math.trunc(dateMs / 1000)) : dateMs;
}
