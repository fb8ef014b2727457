import { findContractType, getPropertyType, isNullable, listPropertyNames } from './contract-types';
import { listMatches, listNativeProjects } from './native-projects';

const RECORD_PATTERN = /class (\w+)Record\(((?:(?!\bclass )[\s\S])*?)\)\s*:\s*Record\b/g;

// The record of an anonymous TypeScript type has no alias to be compared with.
const records = listNativeProjects()
  .flatMap(({ kotlinFiles }) => kotlinFiles)
  .flatMap(({ source }) => [...source.matchAll(RECORD_PATTERN)])
  .map(([, name, fieldList]) => ({ name, fieldList, type: findContractType(name) }))
  .filter(({ type }) => type !== undefined);

describe.each(records)('the record of $name', ({ fieldList, type }) => {
  test('has a field for each property', () => {
    expect(listMatches(fieldList, /@Field va[lr] (\w+):/g)).toEqual(
      expect.arrayContaining(listPropertyNames(type)),
    );
  });

  test('accepts null for each nullable property', () => {
    const nullableNames = listPropertyNames(type).filter((name) =>
      isNullable(getPropertyType(type, name)),
    );

    expect(listMatches(fieldList, /@Field va[lr] (\w+): [\w<>]+\?/g)).toEqual(
      expect.arrayContaining(nullableNames),
    );
  });
});
