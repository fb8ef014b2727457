import { tokenizeText } from '../text/tokenize-text';
import { NO_EVIDENCE } from './evidence';
import { getSignatureEvidence } from './signature-evidence';

const SIGNED_BODY = 'Elm Street Dental: your forms are ready';

function getSpamLead(body, { topics = [], otherEvidence = [] } = {}) {
  const { scores } = getSignatureEvidence(
    tokenizeText(body).tokens,
    new Set(topics),
    otherEvidence,
  );
  return scores.spam - scores.transactions;
}

test('favours Transactions over Spam for a message that starts with a name', () => {
  expect(getSpamLead(SIGNED_BODY)).toBeLessThan(0);
});

test('ignores the name when otherEvidence has a spam reason', () => {
  const linkEvidence = { ...NO_EVIDENCE, reasons: { spam: ['unusualLink'] } };

  expect(getSpamLead(SIGNED_BODY, { otherEvidence: [linkEvidence] })).toBe(0);
});

test('favours Spam for an unsigned message with a link and an opt-out notice', () => {
  expect(getSpamLead('Your forms are ready', { topics: ['link', 'optOut'] })).toBeGreaterThan(0);
});

test.each([
  ['in a time', 'Call before 5:30 today'],
  ['after a sentence', 'You can see all of the details here: example.com'],
])('ignores a colon %s', (_name, body) => {
  expect(getSpamLead(body)).toBe(0);
});
