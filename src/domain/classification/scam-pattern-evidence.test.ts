import { NO_EVIDENCE } from './evidence';
import { getScamPatternEvidence } from './scam-pattern-evidence';

function getSpamLead(topics) {
  const { scores } = getScamPatternEvidence(new Set(topics));
  return scores.spam - scores.transactions;
}

test('a strong pattern gives Spam a larger lead over Transactions than a weak one', () => {
  expect(getSpamLead(['credentials', 'reply'])).toBeGreaterThan(getSpamLead(['refund', 'link']));
});

test.each(['officialChannel', 'trustedLink'])('the topic %s cancels a strong pattern', (topic) => {
  expect(getScamPatternEvidence(new Set(['credentials', 'reply', topic]))).toBe(NO_EVIDENCE);
});

test('a fraud warning lowers the spam score', () => {
  expect(getSpamLead(['warning', 'credentials', 'reply'])).toBeLessThan(0);
});

test('a fraud warning with an unfamiliar link still matches a pattern', () => {
  expect(getSpamLead(['warning', 'refund', 'link'])).toBeGreaterThan(0);
});

test('gives the reason of the weak pattern when a strong one also matches', () => {
  const topics = new Set(['refund', 'credentials', 'reply', 'link']);

  expect(getScamPatternEvidence(topics).reasons).toEqual({ spam: ['refundLure'] });
});
