import { findAssessedLinks, type AssessedLink } from '../links/find-assessed-links';
import type { Business } from '../senders/business';
import { BUSINESSES } from '../senders/directory';
import { tokenizeText } from '../text/tokenize-text';
import { maskLinks } from './mask-links';

type Brand = { tokens: string[]; business: Business };

const BRANDS_BY_FIRST_TOKEN = indexBrands();

/** Returns the business that `body` names while it links to a domain of someone else. */
export function findImpersonatedBusiness(body: string): Business | null {
  const text = tokenizeText(body);
  const links = findAssessedLinks(text);
  return findMismatchedBusiness(maskLinks(text, links), links);
}

export function findMismatchedBusiness(tokens: string[], links: AssessedLink[]): Business | null {
  if (links.every((link) => link.kind === 'trusted')) {
    return null;
  }
  for (let index = 0; index < tokens.length; index += 1) {
    const candidates = BRANDS_BY_FIRST_TOKEN.get(tokens[index]);
    const brand = candidates && findBrandAt(tokens, index, candidates);
    if (brand !== undefined) {
      return links.every((link) => canBelongTo(brand.business, link)) ? null : brand.business;
    }
  }
  return null;
}

function findBrandAt(tokens: string[], index: number, candidates: Brand[]): Brand | undefined {
  return candidates.find((candidate) =>
    candidate.tokens.every((token, offset) => token === tokens[index + offset]),
  );
}

/** A business owns its name in more countries than the directory lists. */
function canBelongTo(business: Business, { kind, domain }: AssessedLink): boolean {
  const name = domain.slice(0, domain.indexOf('.') + 1);
  return (
    kind === 'trusted' ||
    (kind === 'ordinary' && business.domains.some((ownDomain) => ownDomain.startsWith(name)))
  );
}

function indexBrands(): Map<string | undefined, Brand[]> {
  const brands = BUSINESSES.flatMap((business) =>
    business.brandNames.map((name) => ({ tokens: tokenizeText(name).tokens, business })),
  );
  // Longest first, so that "amazon pay" is matched before "amazon".
  brands.sort((first, second) => second.tokens.length - first.tokens.length);
  const index = new Map<string | undefined, Brand[]>();
  for (const brand of brands) {
    index.set(brand.tokens[0], [...(index.get(brand.tokens[0]) ?? []), brand]);
  }
  return index;
}
