import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

export type KotlinFile = { filePath: string; packageName: string; source: string };

/** One directory of modules/, which is one Gradle project. */
export type NativeProject = {
  name: string;
  directory: string;
  /** The qualified names of the classes in expo-module.config.json. */
  moduleClassNames: string[];
  kotlinFiles: KotlinFile[];
};

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function findFiles(directory: string, pattern: string): string[] {
  return globSync(pattern, { cwd: directory }).map((filePath) => path.join(directory, filePath));
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** The first capture group of every match. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

export function listNativeProjects(): NativeProject[] {
  return findFiles(ROOT_DIRECTORY, 'modules/*/expo-module.config.json').map((configPath) => {
    const directory = path.dirname(configPath);
    return {
      name: path.basename(directory),
      directory,
      moduleClassNames: JSON.parse(readText(configPath)).android.modules,
      kotlinFiles: findFiles(directory, 'android/src/main/**/*.kt').map(readKotlinFile),
    };
  });
}

export function findKotlinClass(
  project: NativeProject,
  qualifiedName: string,
): KotlinFile | undefined {
  return project.kotlinFiles.find(({ packageName, source }) =>
    listMatches(source, /^class (\w+)/gm).some(
      (name) => `${packageName}.${name}` === qualifiedName,
    ),
  );
}

function readKotlinFile(filePath: string): KotlinFile {
  const source = readText(filePath);
  return { filePath, packageName: listMatches(source, /^package (\S+)/gm)[0], source };
}
