const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** The form in which a body is indexed and a blocked phrase is compared. */
export function toSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENT_PATTERN, '').toLowerCase();
}
