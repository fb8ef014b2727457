import { tokenizeText } from '../text/tokenize-text';
import { NO_EVIDENCE } from './evidence';
import { getSignatureEvidence } from './signature-evidence';

const SIGNED_BODY = 'Elm Street Dental: your forms are ready';

function getSpamScore(body, otherEvidence = []) {
  return getSignatureEvidence(tokenizeText(body).tokens, otherEvidence).scores.spam;
}

test('lowers the spam score of a message that starts with a name', () => {
  expect(getSpamScore(SIGNED_BODY)).toBeLessThan(0);
});

test('ignores the name when otherEvidence has a spam reason', () => {
  const linkEvidence = { ...NO_EVIDENCE, reasons: { spam: ['unusualLink'] } };

  expect(getSpamScore(SIGNED_BODY, [linkEvidence])).toBe(0);
});

test.each([
  ['in a time', 'Call before 5:30 today'],
  ['after a sentence', 'You can see all of the details here: example.com'],
])('ignores a colon %s', (_name, body) => {
  expect(getSpamScore(body)).toBe(0);
});
