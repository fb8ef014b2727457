import type { AnalysisInput } from '../analysis/message-analysis';
import { extractOneTimeCode } from '../codes/extract-one-time-code';
import { findAssessedLinks } from '../links/find-assessed-links';
import { hasDisguisedWord } from '../text/normalize-text';
import type { TokenizedText } from '../text/tokenize-text';
import { getContactPointEvidence, hasContactPoint } from './contact-point-evidence';
import { addScores, NO_EVIDENCE, type Evidence, type Scores } from './evidence';
import { scoreWording, type WordingModel } from './linear-model';
import { getLinkEvidence } from './link-evidence';
import { listWords } from './list-words';
import { getScamPatternEvidence } from './scam-pattern-evidence';
import { getSenderEvidence } from './sender-evidence';
import { getSignatureEvidence } from './signature-evidence';
import type { Topic } from './topics';
import { extractWordingFeatures } from './wording-features';

export type Assessment = {
  /** The wording model's scores plus those of `evidence`. */
  scores: Scores;
  evidence: Evidence[];
  topics: Set<Topic>;
  oneTimeCode: string | null;
  /** True when a link gives a reason for Spam. */
  hasRiskyLink: boolean;
};

const ONE_TIME_CODE_EVIDENCE: Evidence = {
  scores: { transactions: 4.5, promotions: 0, spam: 0 },
  reasons: {},
};
/** A fake code is bait for a link or a call, so a code with neither is real. */
const BARE_CODE_EVIDENCE: Evidence = {
  scores: { transactions: 8, promotions: 3, spam: 0 },
  reasons: {},
};
/** "If you did not request this code, call" is a scam when the number is not toll-free. */
const CALLBACK_CODE_EVIDENCE: Evidence = {
  scores: { transactions: 0, promotions: 0, spam: 5 },
  reasons: { spam: ['scamWording'] },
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
  const words = listWords(text, links);
  const { indexes, topics } = extractWordingFeatures(words, model.vocabulary);
  const oneTimeCode = canHaveCode(topics) ? extractOneTimeCode(text) : null;
  const linkEvidence = getLinkEvidence(words, links, topics);
  const candidates = [
    getScamPatternEvidence(topics),
    linkEvidence,
    getSenderEvidence(sender, countryCode, topics),
    text.text !== body && hasDisguisedWord(body) ? DISGUISED_TEXT_EVIDENCE : NO_EVIDENCE,
    getContactPointEvidence(topics),
    oneTimeCode === null ? NO_EVIDENCE : getCodeEvidence(topics),
  ];
  candidates.push(getSignatureEvidence(words, candidates));
  const evidence: Evidence[] = [];
  let scores = scoreWording(model, indexes);
  for (let index = 0; index < candidates.length; index += 1) {
    const candidate = candidates[index]!;
    if (candidate !== NO_EVIDENCE) {
      evidence.push(candidate);
      scores = addScores(scores, candidate.scores);
    }
  }
  const hasRiskyLink = Boolean(linkEvidence.reasons.spam?.length);
  return { scores, evidence, topics, oneTimeCode, hasRiskyLink };
}

function canHaveCode(topics: Set<Topic>): boolean {
  return (
    topics.has('code') ||
    topics.has('entry') ||
    topics.has('verification') ||
    (topics.has('navigation') && !topics.has('offer'))
  );
}

function getCodeEvidence(topics: Set<Topic>): Evidence {
  if (topics.has('denial') && topics.has('phoneNumber')) {
    return CALLBACK_CODE_EVIDENCE;
  }
  return hasContactPoint(topics) ? ONE_TIME_CODE_EVIDENCE : BARE_CODE_EVIDENCE;
}
