const WORD_PATTERN = /[\p{L}\p{M}]+|\p{N}+/gu;
const CASE_BOUNDARY_PATTERN = /([a-z])([A-Z])/g;

/** Returns the lower-case words and numbers of `name`. "FreshMart #2" gives `fresh mart 2`. */
export function splitName(name: string): string[] {
  const words =
    name.replace(CASE_BOUNDARY_PATTERN, '$1 $2').toLowerCase().match(WORD_PATTERN) ?? [];
  // "Stop and Shop" is "Stop & Shop", and "The Home Depot" is "Home Depot".
  return words.filter((word) => word !== 'and' && word !== 'the');
}
