import { Readable } from 'node:stream';

import { z } from 'zod';

import { streamJsonLines } from './read-json-lines';

const readRows = (text) =>
  Array.fromAsync(streamJsonLines(Readable.from([text]), 'input', z.object({ body: z.string() })));

test.each([
  ['a byte order mark', '\ufeff{"body":"a"}\n'],
  ['Windows line endings', '{"body":"a"}\r\n'],
  ['blank lines', '\n{"body":"a"}\n \n'],
  ['no final line break', '{"body":"a"}'],
])('reads a file with %s', async (_name, text) => {
  expect(await readRows(text)).toEqual([{ body: 'a' }]);
});

test('keeps a Unicode line separator inside a string', async () => {
  expect(await readRows('{"body":"a\u2028b"}\n')).toEqual([{ body: 'a\u2028b' }]);
});

test('names the line of invalid JSON', async () => {
  await expect(readRows('{"body":"a"}\n\n{"body":')).rejects.toThrow('input, line 3: invalid JSON');
});

test('names the field that has the wrong type', async () => {
  await expect(readRows('{"body":5}')).rejects.toThrow('input, line 1: body:');
});
