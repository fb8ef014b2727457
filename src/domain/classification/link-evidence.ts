import type { AssessedLink, LinkKind } from '../links/find-assessed-links';
import type { Evidence } from './evidence';
import { findMismatchedBusiness } from './find-impersonated-business';
import type { LinkReason } from './reason';

type LinkRisk = { kind: LinkKind; reason: LinkReason; spamScore: number };

/** Highest `spamScore` first. Set by hand, because the largest scam corpus has its links removed. */
const LINK_RISKS: LinkRisk[] = [
  { kind: 'appDownload', reason: 'appDownloadLink', spamScore: 8 },
  { kind: 'ipAddress', reason: 'ipAddressLink', spamScore: 6 },
  { kind: 'lookalike', reason: 'lookalikeLink', spamScore: 6 },
  { kind: 'unusual', reason: 'unusualLink', spamScore: 3 },
  { kind: 'chat', reason: 'chatLink', spamScore: 1.5 },
  { kind: 'shortened', reason: 'shortenedLink', spamScore: 0.5 },
];
const BRAND_MISMATCH_SPAM_SCORE = 1;

export function getLinkEvidence(tokens: string[], links: AssessedLink[]): Evidence {
  const reasons: LinkReason[] = [];
  let spamScore = 0;
  if (findMismatchedBusiness(tokens, links) !== null) {
    reasons.push('brandLinkMismatch');
    spamScore += BRAND_MISMATCH_SPAM_SCORE;
  }
  const risk = LINK_RISKS.find(({ kind }) => links.some((link) => link.kind === kind));
  if (risk !== undefined) {
    reasons.push(risk.reason);
    spamScore += risk.spamScore;
  }
  return {
    scores: { transactions: 0, promotions: 0, spam: spamScore },
    reasons: { spam: reasons },
  };
}
