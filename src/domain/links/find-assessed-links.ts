import { memoize } from 'es-toolkit';

import { BUSINESSES } from '../senders/directory';
import type { TokenizedText } from '../text/tokenize-text';
import {
  ABUSED_TOP_LEVEL_DOMAINS,
  BUSINESS_LINK_SERVICE_DOMAINS,
  CHAT_HOSTNAMES,
  FREE_HOSTING_DOMAINS,
  PHISHING_HOSTNAME_WORDS,
  POPULAR_DOMAINS,
  POPULAR_HOSTNAMES,
  RESTRICTED_SUFFIXES,
  SHORTENER_DOMAINS,
  USER_CONTENT_HOSTNAMES,
  VENDOR_DOMAINS,
} from './domain-lists';
import { findLinks, MAX_CACHED_HOSTNAME_COUNT, type Link } from './find-links';
import { isLookalikeHostname } from './is-lookalike-hostname';

export type LinkKind =
  | 'trusted'
  | 'ordinary'
  | 'shortened'
  | 'chat'
  | 'freeHosting'
  | 'unusual'
  | 'deceptive'
  | 'lookalike'
  | 'ipAddress'
  | 'appDownload';

export type AssessedLink = Link & { kind: LinkKind };

const BUSINESS_DOMAINS = new Set(BUSINESSES.flatMap((business) => business.domains));
/** Digits after a few letters, as in "k2xvq.com" and "abc15.com", or two hyphens. */
const GENERATED_DOMAIN_PATTERN = /^[a-z]{1,2}\d+[a-z]|^[a-z]{0,4}\d{2,}\.|-.+-/;
/** The form of a shortener that is in no list, as in "ab.cd". */
const SHORT_DOMAIN_PATTERN = /^\w{1,3}\.\w\w$/;
const APK_PATH_PATTERN = /\.apk\b/;

// An inbox repeats a few hundred hostnames.
const getCachedHostnameKind = memoize(getHostnameKind, { getCacheKey: (link) => link.hostname });

export function findAssessedLinks({ text, lowerCaseText }: TokenizedText): AssessedLink[] {
  const links = findLinks(lowerCaseText);
  if (links.length === 0) {
    return [];
  }
  return links
    .map((link) => ({ ...link, kind: getLinkKind(link) }))
    .filter((link) => !isMerchantName(link, text));
}

/** Card alerts write an online merchant as a bare upper-case domain: "$9.99 at EXAMPLE.COM". */
function isMerchantName(link: AssessedLink, text: string): boolean {
  return (
    link.kind === 'ordinary' &&
    text.slice(link.startOffset, link.endOffset) === link.domain.toUpperCase()
  );
}

function getLinkKind(link: Link): LinkKind {
  if (link.isIpAddress) {
    return 'ipAddress';
  }
  if (APK_PATH_PATTERN.test(link.path)) {
    return 'appDownload';
  }
  if (getCachedHostnameKind.cache.size >= MAX_CACHED_HOSTNAME_COUNT) {
    getCachedHostnameKind.cache.clear();
  }
  const kind = getCachedHostnameKind(link);
  const isUnlistedShortener =
    kind === 'ordinary' && link.path !== '' && SHORT_DOMAIN_PATTERN.test(link.hostname);
  return isUnlistedShortener ? 'shortened' : kind;
}

function getHostnameKind(link: Link): LinkKind {
  if (CHAT_HOSTNAMES.has(link.hostname)) {
    return 'chat';
  }
  if (POPULAR_HOSTNAMES.has(link.hostname)) {
    return 'trusted';
  }
  if (SHORTENER_DOMAINS.has(link.domain)) {
    return 'shortened';
  }
  if (USER_CONTENT_HOSTNAMES.has(link.hostname) || BUSINESS_LINK_SERVICE_DOMAINS.has(link.domain)) {
    return 'ordinary';
  }
  if (isTrusted(link)) {
    return 'trusted';
  }
  if (isLookalikeHostname(link)) {
    return 'lookalike';
  }
  if (isFreelyHosted(link)) {
    return 'freeHosting';
  }
  if (!isUnusual(link)) {
    return 'ordinary';
  }
  // Businesses also use short, cheap domains, but rarely a phrase such as "card-help.top".
  return link.domain.includes('-') ? 'deceptive' : 'unusual';
}

function isTrusted({ hostname, domain }: Link): boolean {
  return (
    BUSINESS_DOMAINS.has(domain) ||
    POPULAR_DOMAINS.has(domain) ||
    VENDOR_DOMAINS.has(domain) ||
    hasRestrictedSuffix(hostname)
  );
}

function hasRestrictedSuffix(hostname: string): boolean {
  const labels = hostname.split('.');
  return (
    RESTRICTED_SUFFIXES.has(labels.at(-1) ?? '') ||
    RESTRICTED_SUFFIXES.has(labels.slice(-2).join('.'))
  );
}

function isFreelyHosted({ domain }: Link): boolean {
  // Blogspot has a domain in most countries.
  return FREE_HOSTING_DOMAINS.has(domain) || domain.startsWith('blogspot.');
}

function isUnusual({ domain }: Link): boolean {
  return (
    ABUSED_TOP_LEVEL_DOMAINS.has(domain.slice(domain.lastIndexOf('.') + 1)) ||
    GENERATED_DOMAIN_PATTERN.test(domain) ||
    PHISHING_HOSTNAME_WORDS.some((word) => domain.includes(word))
  );
}
