import { findAssessedLinks } from '../links/find-assessed-links';
import { tokenizeText } from '../text/tokenize-text';
import { listWords } from './list-words';

function getLastWord(body) {
  const text = tokenizeText(body);
  return listWords(text, findAssessedLinks(text)).at(-1);
}

test.each([
  ['spells a name in the message', 'Your bike is ready at Corner Cycle cornercycle.com/a'],
  ['abbreviates the leading name', 'Corner Cycle: your bike is ready crnrcy.com/a'],
  ['hyphenates the signature', 'Corner Cycle: your bike is ready corner-cycle.com/a'],
  ['is a short form of the leading name', 'Corner Cycle: your bike is ready ccy.to/a'],
])('trusts a domain that %s', (_name, body) => {
  expect(getLastWord(body)).toBe('<trusted-link>');
});

test.each([
  ['is unrelated to the leading name', 'Corner Cycle: your bike is ready pedalpay.com/a'],
  ['hyphenates other words', 'Corner Cycle: your bike is ready your-bike.com/a'],
  ['is a public shortener', 'Bitter Bean: your order is ready bit.ly/a'],
  ['abbreviates a business in the directory', 'Wells Fargo: review your card wlsfrg.com/a'],
])('does not trust a domain that %s', (_name, body) => {
  expect(getLastWord(body)).toBe('<link>');
});

test.each([
  ['removes accents', 'Hesabınız bloqué', 'hesabiniz bloque'],
  ['joins the characters of a Chinese topic word', '您的账户已冻结', '您 的 账户 已 冻结'],
  ['separates a Thai topic word', 'ถูกระงับ', 'ถู ก ระงับ'],
])('%s', (_name, body, expectedWords) => {
  expect(listWords(tokenizeText(body), []).join(' ')).toBe(expectedWords);
});
