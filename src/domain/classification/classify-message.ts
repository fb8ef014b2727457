import type { CountryCode } from 'libphonenumber-js/min';

import type { Address } from '../addresses/parse-address';
import { extractOneTimeCode } from '../codes/extract-one-time-code';
import { findAssessedLinks } from '../links/find-assessed-links';
import type { TokenizedText } from '../text/tokenize-text';
import type { ContentCategory } from './category';
import type { Scores } from './evidence';
import { scoreWording, type WordingModel } from './linear-model';
import { getLinkEvidence } from './link-evidence';
import type { Reason } from './reason';
import { getSenderEvidence } from './sender-evidence';
import { extractWordingFeatures, maskLinks } from './wording-features';
import { getScamReason, getTransactionReason } from './wording-reasons';

export type Classification = {
  category: ContentCategory;
  reasons: Reason[];
  oneTimeCode: string | null;
};

const SPAM_MARGIN_OVER_PERSONAL = 2;

export function classifyMessage(
  model: WordingModel,
  text: TokenizedText,
  { sender, countryCode }: { sender: Address; countryCode: CountryCode },
): Classification {
  const links = findAssessedLinks(text.lowerCaseText);
  const { indexes, topics } = extractWordingFeatures(maskLinks(text, links), model.vocabulary);
  const wording = scoreWording(model, indexes);
  const senderEvidence = getSenderEvidence(sender, countryCode);
  const linkEvidence = getLinkEvidence(text.tokens, links);
  const category = selectCategory({
    transactions: wording.transactions + senderEvidence.scores.transactions,
    promotions: wording.promotions + senderEvidence.scores.promotions,
    spam: wording.spam + senderEvidence.scores.spam + linkEvidence.scores.spam,
  });
  const oneTimeCode =
    category === 'transactions' && topics.has('code') ? extractOneTimeCode(text) : null;
  const wordingReasons: Record<ContentCategory, Reason> = {
    transactions: oneTimeCode === null ? getTransactionReason(topics) : 'oneTimeCode',
    promotions: 'offerWording',
    spam: getScamReason(topics),
    unknown: 'personalWording',
  };
  const reasons = [
    wordingReasons[category],
    ...(linkEvidence.reasons[category] ?? []),
    ...(senderEvidence.reasons[category] ?? []),
  ];
  return { category, reasons, oneTimeCode };
}

function selectCategory({ transactions, promotions, spam }: Scores): ContentCategory {
  if (spam > Math.max(SPAM_MARGIN_OVER_PERSONAL, transactions, promotions)) {
    return 'spam';
  }
  if (Math.max(transactions, promotions) <= 0) {
    return 'unknown';
  }
  return transactions >= promotions ? 'transactions' : 'promotions';
}
