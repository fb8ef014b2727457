import { buildSync } from 'esbuild';

import { ROOT_DIRECTORY } from './native-projects';

/** The project's files that evaluating index.ts evaluates, which excludes `require` calls in functions. */
function listEvaluatedFiles() {
  const { metafile } = buildSync({
    absWorkingDir: ROOT_DIRECTORY,
    bundle: true,
    entryPoints: ['index.ts'],
    loader: { '.png': 'empty', '.ttf': 'empty' },
    logLevel: 'error',
    metafile: true,
    packages: 'external',
    write: false,
  });
  const filePaths = new Set(['index.ts']);
  for (const filePath of filePaths) {
    metafile.inputs[filePath].imports
      .filter(({ kind, external }) => kind === 'import-statement' && !external)
      .forEach(({ path }) => filePaths.add(path));
  }
  return [...filePaths];
}

const evaluatedFiles = listEvaluatedFiles();

test('evaluates the background task at startup', () => {
  expect(evaluatedFiles).toContain('src/use-cases/events/run-background-task.ts');
});

test('evaluates no screen code at startup', () => {
  expect(
    evaluatedFiles.filter((filePath) =>
      /^src\/(app\/|features\/|ui\/|register-app)/.test(filePath),
    ),
  ).toEqual([]);
});
