import { findAssessedLinks } from '../links/find-assessed-links';
import { tokenizeText } from '../text/tokenize-text';
import { getLinkEvidence } from './link-evidence';

function getSpamScore(body, topics = []) {
  const text = tokenizeText(body);
  return getLinkEvidence(text.tokens, findAssessedLinks(text), new Set(topics)).scores.spam;
}

test('lowers the spam score for the name of a site', () => {
  expect(getSpamScore('found it on pedalshop.com')).toBeLessThan(0);
});

test.each([
  ['with a path', 'found it on pedalshop.com/a', []],
  ['with a hyphen', 'found it on pedal-shop.com', []],
  ['beside a business that does not own it', 'USPS: see pedalshop.com', []],
  ['beside a phone number', 'found it on pedalshop.com', ['phoneNumber']],
])('raises the spam score for a site %s', (_name, body, topics) => {
  expect(getSpamScore(body, topics)).toBeGreaterThan(0);
});
