/** Banks show different numbers of trailing digits for one account. */
export function isSameSuffix(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && (first.endsWith(second) || second.endsWith(first));
}
