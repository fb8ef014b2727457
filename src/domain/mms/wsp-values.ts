import { decodeText } from './charsets';
import { MalformedPduError } from './malformed-pdu-error';
import { HIGH_BIT, TEXT_QUOTE, type WspValue } from './wsp-reader';

/** Reads an Integer-value: a short integer, or a big-endian long integer. */
export function toInteger(value: WspValue): number {
  if (value.form === 'octet') {
    return value.octet - HIGH_BIT;
  }
  if (value.form === 'text') {
    throw new MalformedPduError('expected an integer, found text');
  }
  const integer = value.reader.readRemainingBytes().reduce((sum, byte) => sum * 256 + byte, 0);
  return Math.min(integer, Number.MAX_SAFE_INTEGER);
}

/** Reads a name that is either an assigned number or text, which it lower-cases. */
export function toToken(value: WspValue): string | number {
  return value.form === 'text' ? toText(value).toLowerCase() : toInteger(value);
}

/** Reads a Text-string, or an Encoded-string-value, which starts with its charset. */
export function toText(value: WspValue): string {
  if (value.form === 'text') {
    return decodeText(removeTextQuote(value.bytes), null);
  }
  if (value.form === 'octet' || !value.reader.hasBytes()) {
    return '';
  }
  const charset = value.reader.readValue();
  if (!value.reader.hasBytes()) {
    // The encoder wrote a length but no charset, so the value that was just read is the text.
    return charset.form === 'text' ? toText(charset) : '';
  }
  // UTF-16 contains null bytes, so the text ends with the value and not at the first null.
  return decodeText(removeTextQuote(value.reader.readRemainingBytes()), toToken(charset));
}

/** Reads a Quoted-string. Its closing quotation mark is forbidden, but common. */
export function toUnquotedText(value: WspValue): string {
  return toText(value).replace(/^"(.*?)"?$/s, '$1');
}

function removeTextQuote(bytes: Uint8Array): Uint8Array {
  return bytes[0] === TEXT_QUOTE ? bytes.subarray(1) : bytes;
}
