import { XmlTokenizer } from './xml-tokenizer';

function readBody(quotedValue) {
  return new XmlTokenizer().readChunk(`<sms body=${quotedValue}/>`)[0].attributes.get('body');
}

test.each([
  ['a surrogate pair', '"&#55357;&#56834;"', '😂'],
  ['a hexadecimal reference', '"&#x1F602;"', '😂'],
  ['a lone surrogate', '"&#55357;!"', '\ufffd!'],
  ['a NUL reference', '"a&#0;b"', 'ab'],
  ['an escaped reference', '"&amp;#10;"', '&#10;'],
  ['a single-quoted value', `'"2" > 1'`, '"2" > 1'],
  ['a Windows line break', '"a\r\nb"', 'a\nb'],
])('decodes %s', (_name, quotedValue, expected) => {
  expect(readBody(quotedValue)).toBe(expected);
});

test('gives the same tokens when every character is its own chunk', () => {
  const xml = `<?xml version='1.0'?><!-- <sms a="b"/> --><smses count="1">\n<sms body='a > &#10;b' /></smses>`;
  const tokenizer = new XmlTokenizer();

  expect([...xml].flatMap((character) => tokenizer.readChunk(character))).toEqual([
    { type: 'start', name: 'smses', attributes: new Map([['count', '1']]) },
    { type: 'start', name: 'sms', attributes: new Map([['body', 'a > \nb']]) },
    { type: 'end', name: 'sms' },
    { type: 'end', name: 'smses' },
  ]);
});

test('emits attachment data before its attribute ends', () => {
  expect(new XmlTokenizer().readChunk('<part data="QUJD')).toEqual([
    { type: 'data', text: 'QUJD' },
  ]);
});
