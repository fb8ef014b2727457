export const MIN_PASSWORD_LENGTH = 8;

export type PasswordProblem = 'tooShort' | 'mismatch';

export function findPasswordProblem(
  password: string,
  confirmation: string,
): PasswordProblem | null {
  if (password.length < MIN_PASSWORD_LENGTH) {
    return 'tooShort';
  }
  return password === confirmation ? null : 'mismatch';
}

export type UrlProblem = 'invalidUrl' | 'notHttps';

/** Normalizes `text` to the HTTPS URL of a collection, without credentials, query or fragment. */
export function parseWebDavUrl(text: string): { url: string } | { problem: UrlProblem } {
  const address = text.trim();
  const absoluteAddress = address.includes('://') ? address : `https://${address}`;
  if (!URL.canParse(absoluteAddress)) {
    return { problem: 'invalidUrl' };
  }
  const { protocol, origin, pathname } = new URL(absoluteAddress);
  if (protocol !== 'https:') {
    return { problem: 'notHttps' };
  }
  return { url: origin + (pathname.endsWith('/') ? pathname : `${pathname}/`) };
}
