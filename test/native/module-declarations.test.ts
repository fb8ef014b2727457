import { kebabCase } from 'es-toolkit';

import { parseKotlinModule, parseTypeScriptModule } from './module-interface';
import { findKotlinClass, listMatches, listNativeProjects, readText } from './native-projects';

const EXAMPLE_INTERFACE = {
  name: 'Example',
  functions: {
    getCount: { isAsync: false, parameters: [] },
    saveValues: { isAsync: true, parameters: [{ isNullable: false }, { isNullable: true }] },
  },
  events: ['onChange'],
};

test('parses a Kotlin module definition', () => {
  const source = `
    Name("Example")
    Events("onChange")
    Function("getCount") { values.count { value -> value > 0 } }
    AsyncFunction("saveValues") { values: Map<String, Int?>, subId: Int?, promise: Promise -> }`;

  expect(parseKotlinModule(source)).toEqual(EXAMPLE_INTERFACE);
});

test('parses a TypeScript module declaration', () => {
  const source = `
    declare class ExampleModule extends NativeModule<{ onChange(): void }> {
      getCount(): number;
      saveValues(values: Record<string, number | null>, subId: number | null): Promise<void>;
    }
    export const exampleModule = requireNativeModule<ExampleModule>('Example');`;

  expect(parseTypeScriptModule(source)).toEqual(EXAMPLE_INTERFACE);
});

describe.each(listNativeProjects())('modules/$name', (project) => {
  test('registers every Module class for autolinking', () => {
    const classNames = project.kotlinFiles.flatMap(({ packageName, source }) =>
      listMatches(source, /^class (\w+)\s*:\s*Module\(\)/gm).map(
        (name) => `${packageName}.${name}`,
      ),
    );

    expect(project.moduleClassNames.toSorted()).toEqual(classNames.toSorted());
  });

  // Without `->`, a lambda matches two overloads of Coroutine and does not compile.
  test('declares the parameter list of each Coroutine lambda', () => {
    const ambiguousFiles = project.kotlinFiles.filter(({ source }) =>
      /\bCoroutine \{(?![^{}()]*->)/.test(source),
    );

    expect(ambiguousFiles.map(({ filePath }) => filePath)).toEqual([]);
  });

  test.each(project.moduleClassNames)('%s matches its TypeScript declaration', (className) => {
    const declaration = readText(project.directory, `${kebabCase(className.split('.').at(-1))}.ts`);

    expect(parseTypeScriptModule(declaration)).toEqual(
      parseKotlinModule(findKotlinClass(project, className).source),
    );
  });
});
