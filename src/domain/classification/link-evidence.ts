import type { AssessedLink, LinkKind } from '../links/find-assessed-links';
import { addScores, NO_EVIDENCE, type Evidence, type Scores } from './evidence';
import { findMismatchedBusiness } from './find-impersonated-business';
import type { Reason } from './reason';
import type { Topic } from './topics';

type LinkRisk = { kind: LinkKind; scores: Scores; reasons: Reason[] };

const APP_DOWNLOAD_LINK_SCORES: Scores = { transactions: 0, promotions: 0, spam: 16 };
const DECEPTIVE_LINK_SCORES: Scores = { transactions: 0, promotions: 0, spam: 13 };
const UNUSUAL_LINK_SCORES: Scores = { transactions: 1.5, promotions: 1, spam: 7.5 };
const CHAT_LINK_SCORES: Scores = { transactions: 0, promotions: 0, spam: 4.5 };
/** People also use free services, but the notices of a business rarely do. */
const FREE_SERVICE_LINK_SCORES: Scores = { transactions: -1.5, promotions: -0.5, spam: 3.5 };
const ORDINARY_LINK_SCORES: Scores = { transactions: 0.5, promotions: 0.5, spam: 2 };

/** Highest risk first. */
const LINK_RISKS: LinkRisk[] = [
  { kind: 'appDownload', scores: APP_DOWNLOAD_LINK_SCORES, reasons: ['appDownloadLink'] },
  { kind: 'ipAddress', scores: DECEPTIVE_LINK_SCORES, reasons: ['ipAddressLink'] },
  { kind: 'lookalike', scores: DECEPTIVE_LINK_SCORES, reasons: ['lookalikeLink'] },
  { kind: 'deceptive', scores: DECEPTIVE_LINK_SCORES, reasons: ['unusualLink'] },
  { kind: 'unusual', scores: UNUSUAL_LINK_SCORES, reasons: ['unusualLink'] },
  { kind: 'chat', scores: CHAT_LINK_SCORES, reasons: ['chatLink'] },
  { kind: 'shortened', scores: FREE_SERVICE_LINK_SCORES, reasons: ['shortenedLink'] },
  { kind: 'freeHosting', scores: FREE_SERVICE_LINK_SCORES, reasons: ['unusualLink'] },
  // Includes a link to the sender's own name, because anyone can register one.
  { kind: 'ordinary', scores: ORDINARY_LINK_SCORES, reasons: [] },
];
/** A mismatch is evidence against the named business, not against a person who mentions it. */
const BRAND_MISMATCH_SCORES: Scores = { transactions: 0, promotions: 0, spam: 2.5 };
const TRUSTED_LINK_EVIDENCE: Evidence = {
  scores: { transactions: -0.5, promotions: 0.5, spam: -4 },
  reasons: {},
};
/** People and businesses mention sites. A scam needs a page, an invented name or a phone number. */
const SITE_NAME_EVIDENCE: Evidence = {
  scores: { transactions: 0, promotions: 0, spam: -2.5 },
  reasons: {},
};

/** `words` are the message's tokens with its links masked. */
export function getLinkEvidence(
  words: string[],
  links: AssessedLink[],
  topics: Set<Topic>,
): Evidence {
  if (links.length === 0) {
    return NO_EVIDENCE;
  }
  const risk = LINK_RISKS.find(({ kind }) => links.some((link) => link.kind === kind));
  if (risk === undefined) {
    return TRUSTED_LINK_EVIDENCE;
  }
  const hasMismatch = findMismatchedBusiness(words, links) !== null;
  if (!hasMismatch && !topics.has('phoneNumber') && links.every(isSiteName)) {
    return SITE_NAME_EVIDENCE;
  }
  return {
    scores: hasMismatch ? addScores(risk.scores, BRAND_MISMATCH_SCORES) : risk.scores,
    reasons: { spam: hasMismatch ? ['brandLinkMismatch', ...risk.reasons] : risk.reasons },
  };
}

function isSiteName({ kind, hostname, path }: AssessedLink): boolean {
  return kind === 'ordinary' && path === '' && !hostname.includes('-');
}
