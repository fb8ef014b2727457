import type { AssessedLink, LinkKind } from '../links/find-assessed-links';
import { NO_EVIDENCE, type Evidence } from './evidence';
import { findMismatchedBusiness } from './find-impersonated-business';
import type { Reason } from './reason';

type LinkRisk = { kind: LinkKind; spamScore: number; reasons: Reason[] };

/** Highest `spamScore` first. Set by hand, because the largest scam corpus has its links removed. */
const LINK_RISKS: LinkRisk[] = [
  { kind: 'appDownload', spamScore: 8, reasons: ['appDownloadLink'] },
  { kind: 'ipAddress', spamScore: 5, reasons: ['ipAddressLink'] },
  { kind: 'lookalike', spamScore: 5, reasons: ['lookalikeLink'] },
  { kind: 'unusual', spamScore: 3, reasons: ['unusualLink'] },
  { kind: 'chat', spamScore: 1.5, reasons: ['chatLink'] },
  { kind: 'shortened', spamScore: 1, reasons: ['shortenedLink'] },
  { kind: 'ordinary', spamScore: 0.5, reasons: [] },
];
const BRAND_MISMATCH_BUSINESS_SCORE = -2.5;
const UNTRUSTED_LINK_BUSINESS_SCORE = -0.5;
const TRUSTED_LINK_EVIDENCE: Evidence = {
  scores: { transactions: 0, promotions: 0, spam: -2.5 },
  reasons: {},
};

export function getLinkEvidence(tokens: string[], links: AssessedLink[]): Evidence {
  if (links.length === 0) {
    return NO_EVIDENCE;
  }
  const risk = LINK_RISKS.find(({ kind }) => links.some((link) => link.kind === kind));
  if (risk === undefined) {
    return TRUSTED_LINK_EVIDENCE;
  }
  // A mismatch is evidence against the named business, not against a person who mentions it.
  const hasMismatch = findMismatchedBusiness(tokens, links) !== null;
  const businessScore = hasMismatch ? BRAND_MISMATCH_BUSINESS_SCORE : UNTRUSTED_LINK_BUSINESS_SCORE;
  return {
    scores: {
      transactions: businessScore,
      promotions: businessScore,
      spam: risk.spamScore,
    },
    reasons: { spam: hasMismatch ? ['brandLinkMismatch', ...risk.reasons] : risk.reasons },
  };
}
