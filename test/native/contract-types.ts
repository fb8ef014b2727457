import ts from 'typescript';

import { findFiles, ROOT_DIRECTORY } from './native-projects';

const CONTRACT_FILE_PATTERNS = [
  'modules/*/*.ts',
  'src/services/*.ts',
  'src/domain/{messages,sims}/*.ts',
];

const filePaths = CONTRACT_FILE_PATTERNS.flatMap((pattern) => findFiles(ROOT_DIRECTORY, pattern));
// noResolve limits the program to filePaths, which keeps it fast.
const program = ts.createProgram(filePaths, {
  noLib: true,
  noResolve: true,
  strict: true,
  types: [],
});
const checker = program.getTypeChecker();
const aliases = program
  .getSourceFiles()
  .flatMap((file) => file.statements.filter(ts.isTypeAliasDeclaration));

/** Finds a type alias among the files that define what native modules exchange with TypeScript. */
export function findContractType(name: string): ts.Type | undefined {
  const alias = aliases.find((declaration) => declaration.name.text === name);
  return alias && checker.getTypeAtLocation(alias.name);
}

export function listPropertyNames(type: ts.Type): string[] {
  return type
    .getProperties()
    .map(({ name }) => name)
    .sort();
}

export function getPropertyType(type: ts.Type, name: string): ts.Type {
  return checker.getTypeOfSymbol(type.getProperty(name));
}

export function listUnionMembers(type: ts.Type): ts.Type[] {
  return type.isUnion() ? type.types : [type];
}

export function listStringLiterals(type: ts.Type): string[] {
  return listUnionMembers(type)
    .flatMap((member) => (member.isStringLiteral() ? member.value : []))
    .sort();
}

export function isNullable(type: ts.Type): boolean {
  return listUnionMembers(type).some(({ flags }) => flags === ts.TypeFlags.Null);
}
