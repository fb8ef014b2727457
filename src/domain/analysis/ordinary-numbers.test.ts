import { parseAddress } from '../addresses/parse-address';
import { analyzeMessage } from './analyze-message';

function getCategory(body) {
  const sender = parseAddress('+12025550147', 'US');
  return analyzeMessage({ sender, body, dateMs: 0, countryCode: 'US' }).category;
}

// prettier-ignore
test.each([
  ['a number to call', 'I found your wallet at the park. Call me at 303-555-0182'],
  ['a number to pay', 'Tickets are $85 each, Zelle me at 646-555-0129'],
  ["a relative's number", "Mom's new number is 614-555-0130"],
  ['a hyphen after two letters of a hostname', 'This is the router I got https://us.tp-link.com/deco'],
  ['a shortened link', 'Spring soccer registration is open. Save $20 before Feb 1: https://bit.ly/soccer27'],
])('keeps a real message with %s out of Spam', (_kind, body) => {
  expect(getCategory(body)).not.toBe('spam');
});

// prettier-ignore
test.each([
  ['the word "never"', 'Mom my phone broke, this is my new number. I never ask but can you send $800 for a bill?'],
  ['a fake code', 'Coinbase: Your withdrawal code is 482913. If you did not request this call 818-555-0170'],
])('puts a scam with %s in Spam', (_kind, body) => {
  expect(getCategory(body)).toBe('spam');
});
