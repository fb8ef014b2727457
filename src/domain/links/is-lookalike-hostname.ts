import { BUSINESSES } from '../senders/directory';
import { ABUSED_TOP_LEVEL_DOMAINS } from './domain-lists';
import type { Link } from './find-links';

const INTERNATIONAL_HOSTNAME_PATTERN = /[^ -~]|(?:^|\.)xn--/;
/** A suffix in the middle of a hostname, as in "example.com-pay.top" and "example.co.uk-pay.com". */
const FAKE_SUFFIX_PATTERN = /[.-](?:com|gov|gouv|gob)-|-gov\.|\.(?:co|org|gov)\.[a-z]{2}-/;
const CONFUSABLE_PATTERN = /[0135i]|rn|vv/g;
const CONFUSABLE_REPLACEMENTS: Record<string, string> = {
  0: 'o',
  1: 'l',
  3: 'e',
  5: 's',
  i: 'l',
  rn: 'm',
  vv: 'w',
};
const MIN_BRAND_LENGTH = 3;

const BRAND_LABELS = new Set(
  BUSINESSES.flatMap((business) => business.brandNames)
    .map((brandName) => brandName.replace(/[^a-z0-9]/g, ''))
    .filter((label) => label.length >= MIN_BRAND_LENGTH),
);
const FOLDED_BRAND_LABELS = new Set([...BRAND_LABELS].map(foldConfusables));

/** Expects a link whose domain belongs to no business in the directory. */
export function isLookalikeHostname({ hostname, domain }: Link): boolean {
  if (INTERNATIONAL_HOSTNAME_PATTERN.test(hostname) || FAKE_SUFFIX_PATTERN.test(hostname)) {
    return true;
  }
  const domainLabel = domain.slice(0, domain.indexOf('.'));
  const suffix = domain.slice(domainLabel.length + 1);
  if (BRAND_LABELS.has(domainLabel)) {
    // A business owns its exact name in more countries than the directory lists.
    return ABUSED_TOP_LEVEL_DOMAINS.has(suffix);
  }
  return foldConfusables(hostname.slice(0, -suffix.length))
    .split(/[.-]/)
    .some((part) => FOLDED_BRAND_LABELS.has(part));
}

/** Maps characters that look alike to one spelling, so that "paypa1" equals "paypal". */
function foldConfusables(text: string): string {
  return text.replace(CONFUSABLE_PATTERN, (match) => CONFUSABLE_REPLACEMENTS[match] ?? match);
}
