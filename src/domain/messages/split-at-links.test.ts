import { splitAtLinks } from './split-at-links';

function listUrls(body, countryCode) {
  return splitAtLinks(body, countryCode).flatMap(({ url }) => url ?? []);
}

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['Go to example.com/menu', ['https://example.com/menu']],
  ['Write to nora@example.com', ['mailto:nora@example.com']],
  ['Call 98123 45678', ['tel:+919812345678']],
  [
    'https://example.com/?id= or https://example.com/9812345678',
    ['https://example.com/?id=', 'https://example.com/9812345678'],
  ],
  ['Open file:///data/local', []],
  ['Rs.1,250.00 at 9.30', []],
])('finds the links of "%s"', (body, expectedUrls) => {
  expect(listUrls(body, 'IN')).toEqual(expectedUrls);
});

test('leaves numbers as text without a countryCode', () => {
  expect(listUrls('Ref 9812345678', null)).toEqual([]);
});

test('keeps every character of the body', () => {
  const body = '🙂 example.com,\nकल 98123 45678!';

  expect(
    splitAtLinks(body, 'IN')
      .map(({ text }) => text)
      .join(''),
  ).toBe(body);
});
