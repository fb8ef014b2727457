const REFERENCE_PATTERN = /&(?:#(\d+)|#x([\da-fA-F]+)|(amp|apos|gt|lt|quot));/g;
const SURROGATES_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const NAMED_CHARACTERS: Record<string, string> = {
  amp: '&',
  apos: "'",
  gt: '>',
  lt: '<',
  quot: '"',
};
const MAX_CODE_POINT = 0x10ffff;
const REPLACEMENT_CHARACTER = '\ufffd';

/**
 * Decodes an attribute value. SMS Backup & Restore writes `&#0;`, and an emoji as two references to
 * UTF-16 surrogates, both of which XML libraries reject.
 */
export function decodeReferences(value: string): string {
  if (!value.includes('&')) {
    return value;
  }
  return value
    .replace(REFERENCE_PATTERN, decodeReference)
    .replace(SURROGATES_PATTERN, (units) => (units.length === 2 ? units : REPLACEMENT_CHARACTER));
}

function decodeReference(
  reference: string,
  decimal?: string,
  hexadecimal?: string,
  name?: string,
): string {
  if (name !== undefined) {
    return NAMED_CHARACTERS[name] ?? reference;
  }
  const codePoint = Number(decimal ?? `0x${hexadecimal}`);
  if (codePoint === 0) {
    return '';
  }
  return codePoint > MAX_CODE_POINT ? REPLACEMENT_CHARACTER : String.fromCodePoint(codePoint);
}
