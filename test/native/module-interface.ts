import ts from 'typescript';

import { findContractType } from './contract-types';
import { listMatches } from './native-projects';

type Parameter = { isNullable: boolean };

/** What Kotlin and TypeScript must agree on. */
type ModuleInterface = {
  name: string;
  functions: Record<string, { isAsync: boolean; parameters: Parameter[] }>;
  events: string[];
};

const KOTLIN_FUNCTION_PATTERN =
  /\b(Async)?Function(?:<.+>)?\("(\w+)"\)(?:\s+Coroutine)?\s*\{(?:\s*(\w+:[^{}()=]*?)->)?/g;

export function parseKotlinModule(source: string): ModuleInterface {
  const functions = [...source.matchAll(KOTLIN_FUNCTION_PATTERN)].map(
    ([, asyncPrefix, name, parameterList = '']) => [
      name,
      { isAsync: asyncPrefix !== undefined, parameters: parseKotlinParameters(parameterList) },
    ],
  );
  return {
    name: listMatches(source, /\bName\("(\w+)"\)/g)[0],
    functions: Object.fromEntries(functions),
    events: listMatches(source, /\bEvents\(([^)]*)\)/g)
      .flatMap((argumentList) => listMatches(argumentList, /"(\w+)"/g))
      .sort(),
  };
}

function parseKotlinParameters(parameterList: string): Parameter[] {
  return parameterList
    .split(/\w+:/)
    .slice(1)
    .map((type) => type.trim().replace(/,$/, ''))
    .filter((type) => type !== 'Promise')
    .map((type) => ({ isNullable: type.endsWith('?') }));
}

export function parseTypeScriptModule(source: string): ModuleInterface {
  const file = ts.createSourceFile('module.ts', source, ts.ScriptTarget.Latest, true);
  const [moduleClass] = file.statements.filter(ts.isClassDeclaration);
  const functions = moduleClass.members.map(resolveSignature).map((method) => [
    method.name.getText(),
    {
      isAsync: method.type?.getText().startsWith('Promise<'),
      parameters: method.parameters.map((parameter) => ({
        isNullable: parameter.getText().endsWith('| null'),
      })),
    },
  ]);
  return {
    name: listMatches(source, /requireNativeModule<\w+>\(\s*'(\w+)'/g)[0],
    functions: Object.fromEntries(functions),
    events: listEventNames(file, moduleClass).sort(),
  };
}

/** Follows a member such as `sendSms: Telephony['sendSms']` to the service's method. */
function resolveSignature(member: ts.ClassElement): ts.SignatureDeclaration {
  if (ts.isMethodDeclaration(member)) {
    return member;
  }
  const [serviceName] = listMatches(member.getText(), /: (\w+)\[/g);
  const method = findContractType(serviceName).getProperty(member.name.getText());
  return method.valueDeclaration as ts.MethodSignature;
}

/** Reads the type argument of `NativeModule`: a type literal, or an alias of one in `file`. */
function listEventNames(file: ts.SourceFile, moduleClass: ts.ClassDeclaration): string[] {
  const typeArgument = moduleClass.heritageClauses?.[0].types[0].typeArguments?.[0];
  const alias = file.statements
    .filter(ts.isTypeAliasDeclaration)
    .find(({ name }) => name.text === typeArgument?.getText());
  const eventsType = alias?.type ?? typeArgument;
  return eventsType !== undefined && ts.isTypeLiteralNode(eventsType)
    ? eventsType.members.flatMap((member) => member.name?.getText() ?? [])
    : [];
}
