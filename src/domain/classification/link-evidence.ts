import type { AssessedLink, LinkKind } from '../links/find-assessed-links';
import { NO_EVIDENCE, type Evidence, type Scores } from './evidence';
import { findMismatchedBusiness } from './find-impersonated-business';
import type { Reason } from './reason';
import type { Topic } from './topics';

type LinkRisk = { kind: LinkKind; spamScore: number; reasons: Reason[] };

/** Highest `spamScore` first. Set by hand, because the largest scam corpus has its links removed. */
const LINK_RISKS: LinkRisk[] = [
  { kind: 'appDownload', spamScore: 12, reasons: ['appDownloadLink'] },
  { kind: 'ipAddress', spamScore: 10, reasons: ['ipAddressLink'] },
  { kind: 'lookalike', spamScore: 10, reasons: ['lookalikeLink'] },
  { kind: 'deceptive', spamScore: 10, reasons: ['unusualLink'] },
  { kind: 'unusual', spamScore: 4.5, reasons: ['unusualLink'] },
  { kind: 'chat', spamScore: 4.5, reasons: ['chatLink'] },
  { kind: 'shortened', spamScore: 4, reasons: ['shortenedLink'] },
  // Includes a link to the sender's own name, because anyone can register one.
  { kind: 'ordinary', spamScore: 2, reasons: [] },
];
/** A mismatch is evidence against the named business, not against a person who mentions it. */
const BRAND_MISMATCH_SCORES: Scores = { transactions: 1.5, promotions: 1, spam: 2.5 };
const TRUSTED_LINK_EVIDENCE: Evidence = {
  scores: { transactions: -0.5, promotions: 0.5, spam: -4 },
  reasons: {},
};
/** People and businesses mention sites. A scam needs a page, an invented name or a phone number. */
const SITE_NAME_EVIDENCE: Evidence = {
  scores: { transactions: 0, promotions: 0, spam: -1.5 },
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
  const { transactions, promotions, spam } = hasMismatch
    ? BRAND_MISMATCH_SCORES
    : NO_EVIDENCE.scores;
  return {
    scores: { transactions, promotions, spam: spam + risk.spamScore },
    reasons: { spam: hasMismatch ? ['brandLinkMismatch', ...risk.reasons] : risk.reasons },
  };
}

function isSiteName({ kind, hostname, path }: AssessedLink): boolean {
  return kind === 'ordinary' && path === '' && !hostname.includes('-');
}
