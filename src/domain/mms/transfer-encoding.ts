import { decodeBase64 } from '../bytes/decode-base64';
import { decodeText } from './charsets';

const EQUALS_SIGN = 0x3d;
const ENCODED_WORD_PATTERN = /=\?([\w-]+)\?([bq])\?([^?\s]*)\?=(?:\s+(?==\?))?/gi;

/** Applies a Content-Transfer-Encoding. '7bit', '8bit' and 'binary' leave `bytes` unchanged. */
export function decodeTransferEncoding(bytes: Uint8Array, encoding: string | null): Uint8Array {
  switch (encoding?.trim().toLowerCase()) {
    case 'base64':
      // A gateway can decode the data and keep the header.
      return bytes.every(isAscii) ? decodeMimeBase64(decodeText(bytes, null)) : bytes;
    case 'quoted-printable':
      return decodeQuotedPrintable(bytes);
    default:
      return bytes;
  }
}

/** Decodes RFC 2047 words such as `=?utf-8?B?SGk=?=`, which e-mail gateways leave in headers. */
export function decodeEncodedWords(text: string): string {
  return text.replace(
    ENCODED_WORD_PATTERN,
    (_word, charset: string, encoding: string, data: string) => {
      const bytes =
        encoding.toLowerCase() === 'b'
          ? decodeMimeBase64(data)
          : decodeQuotedPrintable(new TextEncoder().encode(data.replaceAll('_', ' ')));
      return decodeText(bytes, charset);
    },
  );
}

function isAscii(byte: number): boolean {
  return byte < 0x80;
}

/** RFC 2045 ignores characters outside the alphabet, which `atob` rejects. */
function decodeMimeBase64(text: string): Uint8Array {
  const digits = text.replace(/[^A-Za-z0-9+/]/g, '');
  // A single digit in the last group holds less than one byte.
  return decodeBase64(digits.length % 4 === 1 ? digits.slice(0, -1) : digits);
}

function decodeQuotedPrintable(bytes: Uint8Array): Uint8Array {
  const decoded = new Uint8Array(bytes.length);
  let decodedCount = 0;
  let offset = 0;
  while (offset < bytes.length) {
    const byte = bytes[offset] ?? 0;
    const escape =
      byte === EQUALS_SIGN ? String.fromCharCode(...bytes.subarray(offset, offset + 3)) : '';
    const softLineBreak = /^=\r?\n/.exec(escape);
    if (softLineBreak !== null) {
      offset += softLineBreak[0].length;
      continue;
    }
    const isHexEscape = /^=[\da-f]{2}$/i.test(escape);
    decoded[decodedCount] = isHexEscape ? parseInt(escape.slice(1), 16) : byte;
    decodedCount += 1;
    offset += isHexEscape ? escape.length : 1;
  }
  return decoded.subarray(0, decodedCount);
}
