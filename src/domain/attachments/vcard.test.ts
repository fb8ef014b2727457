import { formatVcard, parseVcard } from './vcard';

function createVcard(...lines) {
  return ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
}

test('round-trips a name that contains separators', () => {
  expect(parseVcard(formatVcard('Rao, Ananya; MD', '+14155550101'))).toEqual({
    name: 'Rao, Ananya; MD',
    phoneNumbers: ['+14155550101'],
    emailAddresses: [],
  });
});

test('a line break in a name adds no property', () => {
  expect(parseVcard(formatVcard('Maya\nTEL:911', '123')).phoneNumbers).toEqual(['123']);
});

test.each([
  ['a folded line', ['FN:Ananya', '  Rao'], 'Ananya Rao'],
  ['a structured name', ['N:Rao;Ananya;;;'], 'Ananya Rao'],
  [
    'a quoted-printable value',
    ['FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E0=A4=AE=E0=A4=', '=BE=E0=A4=81'],
    'माँ',
  ],
])('reads the name from %s', (_description, lines, expectedName) => {
  expect(parseVcard(createVcard(...lines)).name).toBe(expectedName);
});

test('reads grouped properties with parameters', () => {
  const text = createVcard('item1.TEL;type=CELL:+1 415 555 0101', 'item2.EMAIL:a@example.com');

  expect(parseVcard(text)).toMatchObject({
    phoneNumbers: ['+1 415 555 0101'],
    emailAddresses: ['a@example.com'],
  });
});

test('reads only the first card', () => {
  expect(parseVcard(createVcard('TEL:1') + createVcard('TEL:2')).phoneNumbers).toEqual(['1']);
});

test('applies the CHARSET of a quoted-printable value', () => {
  const text = 'BEGIN:VCARD\r\nFN;CHARSET=windows-1251;ENCODING=QUOTED-PRINTABLE:=DF=ED\r\n';

  expect(parseVcard(text).name).toBe('Ян');
});
