import { highlightExcerpt } from './highlight-terms';
import { toSearchTerms } from './to-search-text';

test.each([
  ['cafe', 'At the Café now', 'At the [Café] now'],
  ['1250', 'Rs 1,250.00', 'Rs [1,250].00'],
  ['strasse b', '🎉 Straße B', '🎉 [Straße] [B]'],
  ['ticket', `${'word '.repeat(20)}ticket`, '…word word word word [ticket]'],
])('highlights %s in %s', (query, text, expectedText) => {
  const segments = highlightExcerpt(text, toSearchTerms(query));

  expect(
    segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join(''),
  ).toBe(expectedText);
});
