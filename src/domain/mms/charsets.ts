import { TextDecoder as MultiByteTextDecoder } from '@kayahr/text-encoding/no-encodings';
import { trimEnd } from 'es-toolkit';

export const UTF_8_MIB_ENUM = 106;

/** The IANA MIBenums and other names of each WHATWG encoding. US-ASCII is a subset of UTF-8. */
const ENCODING_ALIASES: Record<string, (string | number)[]> = {
  'utf-16': [1000, 1015, 'iso-10646-ucs-2', 'ucs-2', 'ucs2'],
  'utf-16be': [1013],
  'utf-16le': [1014],
  'iso-8859-2': [5],
  'iso-8859-3': [6],
  'iso-8859-4': [7],
  'iso-8859-5': [8],
  'iso-8859-6': [9],
  'iso-8859-7': [10],
  'iso-8859-8': [11],
  'iso-8859-10': [13],
  'iso-8859-13': [109],
  'iso-8859-14': [110],
  'iso-8859-15': [111],
  'koi8-r': [2084],
  'koi8-u': [2088],
  macintosh: [2027],
  'windows-874': [2109, 2259, 'tis-620'],
  'windows-1250': [2250],
  'windows-1251': [2251],
  'windows-1252': [4, 2252, 'iso-8859-1', 'latin1'],
  'windows-1253': [2253],
  'windows-1254': [12, 2254, 'iso-8859-9'],
  'windows-1255': [2255],
  'windows-1256': [2256],
  'windows-1257': [2257],
  'windows-1258': [2258],
  big5: [2026, 2101, 'big5-hkscs'],
  'euc-jp': [18],
  'euc-kr': [36, 38, 'ks_c_5601-1987'],
  gb18030: [113, 114, 2025, 'gb2312', 'gbk'],
  'iso-2022-jp': [39],
  shift_jis: [17, 2024, 'shift-jis', 'windows-31j'],
};

const ENCODINGS_BY_CHARSET = new Map(
  Object.entries(ENCODING_ALIASES).flatMap(([encoding, aliases]) =>
    [encoding, ...aliases].map((alias) => [alias, encoding] as const),
  ),
);

/* eslint-disable @typescript-eslint/no-require-imports -- An import would load 470 KB at startup. */
/** Hermes's TextDecoder lacks these encodings. */
const TABLE_LOADERS: Record<string, () => void> = {
  big5: () => require('@kayahr/text-encoding/encodings/big5'),
  'euc-jp': () => require('@kayahr/text-encoding/encodings/euc-jp'),
  'euc-kr': () => require('@kayahr/text-encoding/encodings/euc-kr'),
  gb18030: () => require('@kayahr/text-encoding/encodings/gb18030'),
  'iso-2022-jp': () => require('@kayahr/text-encoding/encodings/iso-2022-jp'),
  shift_jis: () => require('@kayahr/text-encoding/encodings/shift_jis'),
};
/* eslint-enable @typescript-eslint/no-require-imports */

/** Decodes `bytes` without their null terminator. A missing or unknown `charset` means UTF-8. */
export function decodeText(bytes: Uint8Array, charset: string | number | null): string {
  const encoding = ENCODINGS_BY_CHARSET.get(charset ?? UTF_8_MIB_ENUM) ?? 'utf-8';
  const text = encoding.startsWith('utf-16')
    ? decodeUtf16(bytes, encoding)
    : createDecoder(encoding).decode(bytes);
  return trimEnd(text, '\0');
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
