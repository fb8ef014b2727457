import { UTF_8_MIB_ENUM } from './charsets';
import { HIGH_BIT, LENGTH_QUOTE, TEXT_QUOTE } from './wsp-reader';

export function encodeShortInteger(value: number): number[] {
  return [HIGH_BIT + value];
}

export function encodeUintvar(value: number): number[] {
  const bytes = [value % HIGH_BIT];
  for (let rest = value >>> 7; rest > 0; rest >>>= 7) {
    bytes.unshift(HIGH_BIT + (rest % HIGH_BIT));
  }
  return bytes;
}

/** Encodes a header or a parameter whose name has an assigned number. */
export function encodeField(code: number, value: number[]): number[] {
  return [...encodeShortInteger(code), ...value];
}

export function encodeWithLength(bytes: number[]): number[] {
  return bytes.length < LENGTH_QUOTE
    ? [bytes.length, ...bytes]
    : [LENGTH_QUOTE, ...encodeUintvar(bytes.length), ...bytes];
}

/** Control characters become spaces, because they would read as a terminator or a length. */
export function encodeText(text: string): number[] {
  const bytes = new TextEncoder().encode(text.replace(/\p{Cc}/gu, ' '));
  return (bytes[0] ?? 0) >= HIGH_BIT ? [TEXT_QUOTE, ...bytes, 0] : [...bytes, 0];
}

/** Encodes an Encoded-string-value, which names its charset unless it is US-ASCII. */
export function encodeTextWithCharset(text: string): number[] {
  return /^[ -~]*$/.test(text)
    ? encodeText(text)
    : encodeWithLength([...encodeShortInteger(UTF_8_MIB_ENUM), ...encodeText(text)]);
}
