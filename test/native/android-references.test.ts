import { difference } from 'es-toolkit';
import { XMLValidator } from 'fast-xml-parser';
import path from 'node:path';

import {
  findFiles,
  findKotlinClass,
  listMatches,
  listNativeProjects,
  readText,
} from './native-projects';

const COMPONENT_PATTERN = /<(?:activity|provider|receiver|service)\s[^>]*?android:name="([^"]+)"/g;
const TOP_LEVEL_DECLARATION_PATTERN =
  /^(?:\w+ )*(?:class|fun|interface|object|typealias|val) (?:<[^>]+> )?(?:[\w<>?]+\.)?(\w+)/gm;

/** Resources are written as `<type>/<name>`. */
function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  const source = readText(filePath);
  if (type === 'values') {
    return listResources(source, /<(color|dimen|string|style) name="([^"]+)"/g);
  }
  return [`${type}/${path.parse(filePath).name}`, ...listResources(source, /@\+(id)\/(\w+)/g)];
}

function listResources(source, pattern) {
  return [...source.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

describe.each(listNativeProjects())('modules/$name', (project) => {
  const { directory, kotlinFiles } = project;
  const xmlPaths = findFiles(directory, 'android/src/main/**/*.xml');
  const [namespace] = listMatches(
    readText(directory, 'android/build.gradle'),
    /namespace\W+([\w.]+)/g,
  );
  const componentNames = xmlPaths
    .flatMap((xmlPath) => listMatches(readText(xmlPath), COMPONENT_PATTERN))
    .map((name) => (name.startsWith('.') ? namespace + name : name));

  test('has well-formed XML', () => {
    expect(xmlPaths.filter((xmlPath) => XMLValidator.validate(readText(xmlPath)) !== true)).toEqual(
      [],
    );
  });

  test('has a class for each of its manifest components', () => {
    const ownNames = componentNames.filter((name) => name.startsWith(namespace));

    expect(ownNames.filter((name) => findKotlinClass(project, name) === undefined)).toEqual([]);
  });

  test('declares each component class in its manifest', () => {
    const classNames = kotlinFiles.flatMap(({ packageName, source }) =>
      listMatches(source, /^class (\w+) : \w*(?:Activity|Provider|Receiver|Service)\(/gm).map(
        (name) => `${packageName}.${name}`,
      ),
    );

    expect(difference(classNames, componentNames)).toEqual([]);
  });

  test('defines every resource that it references', () => {
    const definedResources = findFiles(directory, 'android/src/main/res/*/*').flatMap(
      listDefinedResources,
    );
    const referencedResources = [
      ...xmlPaths.flatMap((xmlPath) => listResources(readText(xmlPath), /@(\w+)\/([\w.]+)/g)),
      ...kotlinFiles.flatMap(({ source }) => listResources(source, /(?<![\w.])R\.(\w+)\.(\w+)/g)),
    ];

    expect(difference(referencedResources, definedResources)).toEqual([]);
  });

  test('declares every symbol that it imports from its own packages', () => {
    const declaredNames = kotlinFiles.flatMap(({ packageName, source }) =>
      listMatches(source, TOP_LEVEL_DECLARATION_PATTERN).map((name) => `${packageName}.${name}`),
    );
    const importedNames = kotlinFiles
      .flatMap(({ source }) => listMatches(source, /^import (\S+)/gm))
      .filter((name) => name.startsWith(`${namespace}.`) && name !== `${namespace}.R`);

    expect(difference(importedNames, declaredNames)).toEqual([]);
  });

  test('keeps each Kotlin file in the directory of its package', () => {
    const mismatchedFiles = kotlinFiles.filter(
      ({ filePath, packageName }) =>
        !path.dirname(filePath).endsWith(path.join(...packageName.split('.'))),
    );

    expect(mismatchedFiles.map(({ filePath }) => filePath)).toEqual([]);
  });
});
