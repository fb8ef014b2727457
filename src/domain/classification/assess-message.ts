import type { AnalysisInput } from '../analysis/message-analysis';
import { extractOneTimeCode } from '../codes/extract-one-time-code';
import { findAssessedLinks } from '../links/find-assessed-links';
import { hasDisguisedWord } from '../text/normalize-text';
import type { TokenizedText } from '../text/tokenize-text';
import { addScores, NO_EVIDENCE, type Evidence, type Scores } from './evidence';
import { scoreWording, type WordingModel } from './linear-model';
import { getLinkEvidence } from './link-evidence';
import { maskLinks } from './mask-links';
import { getScamPatternEvidence } from './scam-pattern-evidence';
import { getSenderEvidence } from './sender-evidence';
import type { Topic } from './topics';
import { extractWordingFeatures } from './wording-features';

export type Assessment = {
  /** The wording model's scores plus those of `evidence`. */
  scores: Scores;
  evidence: Evidence[];
  topics: Topic[];
  oneTimeCode: string | null;
};

const ONE_TIME_CODE_EVIDENCE: Evidence = {
  scores: { transactions: 2, promotions: 0, spam: 0 },
  reasons: {},
};
const DISGUISED_TEXT_EVIDENCE: Evidence = {
  scores: { transactions: 0, promotions: 0, spam: 3 },
  reasons: { spam: ['disguisedText'] },
};

export function assessMessage(
  model: WordingModel,
  text: TokenizedText,
  { sender, body, countryCode }: AnalysisInput,
): Assessment {
  const links = findAssessedLinks(text);
  const { indexes, topics } = extractWordingFeatures(maskLinks(text, links), model.vocabulary);
  const mentionsCode = topics.includes('code') || topics.includes('entry');
  const oneTimeCode = mentionsCode ? extractOneTimeCode(text) : null;
  const evidence = [
    getScamPatternEvidence(topics),
    getLinkEvidence(text.tokens, links),
    getSenderEvidence(sender, countryCode),
    text.text !== body && hasDisguisedWord(body) ? DISGUISED_TEXT_EVIDENCE : NO_EVIDENCE,
    oneTimeCode === null ? NO_EVIDENCE : ONE_TIME_CODE_EVIDENCE,
  ];
  const scores = evidence.reduce(
    (total, item) => addScores(total, item.scores),
    scoreWording(model, indexes),
  );
  return { scores, evidence, topics, oneTimeCode };
}
