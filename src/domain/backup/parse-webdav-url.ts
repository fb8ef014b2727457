export type UrlError = 'invalidUrl' | 'notHttps';

/** Normalizes `text` to the HTTPS URL of a collection, without credentials, query or fragment. */
export function parseWebDavUrl(text: string): { url: string } | { error: UrlError } {
  const address = text.trim();
  const absoluteAddress = address.includes('://') ? address : `https://${address}`;
  if (!URL.canParse(absoluteAddress)) {
    return { error: 'invalidUrl' };
  }
  const { protocol, origin, pathname } = new URL(absoluteAddress);
  if (protocol !== 'https:') {
    return { error: 'notHttps' };
  }
  return { url: origin + (pathname.endsWith('/') ? pathname : `${pathname}/`) };
}
