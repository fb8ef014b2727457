import { TextDecoder as MultiByteTextDecoder } from '@kayahr/text-encoding/no-encodings';
import { trimEnd } from 'es-toolkit';

export const UTF_8_MIB_ENUM = 106;

/** The IANA MIBenums and other names of each WHATWG encoding. */
const ENCODING_ALIASES: Record<string, (string | number)[]> = {
  'utf-8': [UTF_8_MIB_ENUM],
  'utf-16': [1000, 1015, 'iso-10646-ucs-2', 'ucs-2', 'unicode'],
  'utf-16be': [1013],
  'utf-16le': [1014],
  'iso-8859-2': [5],
  'iso-8859-3': [6],
  'iso-8859-4': [7],
  'iso-8859-5': [8],
  'iso-8859-6': [9],
  'iso-8859-7': [10],
  'iso-8859-8': [11, 85, 'iso-8859-8-i'],
  'iso-8859-10': [13],
  'iso-8859-13': [109],
  'iso-8859-14': [110],
  'iso-8859-15': [111],
  'iso-8859-16': [112],
  ibm866: [2086, 'cp866'],
  'koi8-r': [2084],
  'koi8-u': [2088],
  macintosh: [2027],
  'windows-874': [2109, 2259, 'tis-620'],
  'windows-1250': [2250, 'cp1250'],
  'windows-1251': [2251, 'cp1251'],
  'windows-1252': [4, 2252, 'iso-8859-1', 'latin1', 'cp1252'],
  'windows-1253': [2253, 'cp1253'],
  'windows-1254': [12, 2254, 'iso-8859-9', 'cp1254'],
  'windows-1255': [2255, 'cp1255'],
  'windows-1256': [2256, 'cp1256'],
  'windows-1257': [2257, 'cp1257'],
  'windows-1258': [2258, 'cp1258'],
  big5: [2026, 2101, 'big5-hkscs'],
  'euc-jp': [18],
  'euc-kr': [36, 38, 'ks_c_5601-1987', 'ksc5601', 'cp949'],
  gb18030: [57, 113, 114, 2025, 'gb2312', 'gb_2312-80', 'gbk', 'cp936'],
  'iso-2022-jp': [39],
  shift_jis: [17, 2024, 'sjis', 'x-sjis', 'windows-31j', 'cp932'],
};

const ENCODINGS_BY_CHARSET = new Map(
  Object.entries(ENCODING_ALIASES).flatMap(([encoding, aliases]) =>
    [encoding, ...aliases].map((alias) => [normalizeCharset(alias), encoding] as const),
  ),
);

/* eslint-disable @typescript-eslint/no-require-imports -- An import would load 470 KB at startup. */
/** Hermes's TextDecoder lacks these encodings. */
const TABLE_LOADERS: Record<string, () => void> = {
  big5: () => require('@kayahr/text-encoding/encodings/big5'),
  'euc-jp': () => require('@kayahr/text-encoding/encodings/euc-jp'),
  'euc-kr': () => require('@kayahr/text-encoding/encodings/euc-kr'),
  gb18030: () => require('@kayahr/text-encoding/encodings/gb18030'),
  ibm866: () => require('@kayahr/text-encoding/encodings/ibm866'),
  'iso-2022-jp': () => require('@kayahr/text-encoding/encodings/iso-2022-jp'),
  'iso-8859-16': () => require('@kayahr/text-encoding/encodings/iso-8859-16'),
  shift_jis: () => require('@kayahr/text-encoding/encodings/shift_jis'),
};
/* eslint-enable @typescript-eslint/no-require-imports */

/** Decodes `bytes` without their null terminator. */
export function decodeText(bytes: Uint8Array, charset: string | number | null): string {
  const encoding =
    ENCODINGS_BY_CHARSET.get(normalizeCharset(charset ?? '')) ?? detectEncoding(bytes);
  const text = encoding.startsWith('utf-16')
    ? decodeUtf16(bytes, encoding)
    : createDecoder(encoding).decode(bytes);
  return trimEnd(text, '\0');
}

/** Senders vary the case and the punctuation of a name, as in `ISO8859_1`. */
function normalizeCharset(charset: string | number): string {
  return String(charset)
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

/** For a charset that is missing, unknown or US-ASCII, which phones also declare for other text. */
function detectEncoding(bytes: Uint8Array): string {
  const [firstByte, secondByte] = bytes;
  if ((firstByte === 0xfe && secondByte === 0xff) || (firstByte === 0xff && secondByte === 0xfe)) {
    return 'utf-16';
  }
  // Carriers cut UTF-8 inside a character, so one valid multi-byte sequence outweighs any error.
  const text = new TextDecoder().decode(bytes);
  const isUtf8 = !text.includes('\ufffd') || /[\u0080-\ufffc]/.test(text);
  return isUtf8 ? 'utf-8' : 'windows-1252';
}

function createDecoder(encoding: string): { decode(bytes: Uint8Array): string } {
  const loadTable = TABLE_LOADERS[encoding];
  if (loadTable === undefined) {
    return new TextDecoder(encoding);
  }
  loadTable();
  return new MultiByteTextDecoder(encoding);
}

/** Unlike WHATWG's, IANA's UTF-16 is big-endian unless its byte order mark says otherwise. */
function decodeUtf16(bytes: Uint8Array, encoding: string): string {
  const isLittleEndian = encoding === 'utf-16le' || (bytes[0] === 0xff && bytes[1] === 0xfe);
  // An odd last byte is WSP's one-byte terminator.
  const codeUnitBytes = bytes.subarray(0, bytes.length - (bytes.length % 2));
  return new TextDecoder(isLittleEndian ? 'utf-16le' : 'utf-16be').decode(codeUnitBytes);
}
