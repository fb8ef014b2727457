import { parseMessageFile } from './parse-message-file';

const LINE = '{"sender":"VM-HDFCBK","body":"Hello","label":"transactions"}';

function parseText(text) {
  return parseMessageFile(new TextEncoder().encode(text), 1_000_000);
}

test('reads the sender and the body of a line', () => {
  expect(parseText(LINE).messages).toMatchObject([{ sender: 'VM-HDFCBK', body: 'Hello' }]);
});

test('a byte order mark, CRLF and trailing blank lines change nothing', () => {
  expect(parseText(`\uFEFF${LINE}\r\n${LINE}\r\n\r\n`)).toEqual(parseText(`${LINE}\n${LINE}`));
});

test('lines without a sender get different phone numbers', () => {
  const { messages } = parseText('{"sender":null,"body":"a"}\n{"body":"b"}');

  expect(messages.map(({ sender }) => sender)).toEqual(['+919000100001', '+919000100000']);
});

test.each(['not JSON', '{"sender":"x"}', 'null'])('reports the line number of %s', (line) => {
  expect(parseText(`${LINE}\n${line}`)).toEqual({ invalidLineNumber: 2 });
});
