import { escapeRegExp } from 'es-toolkit';

import { decodeText } from './charsets';
import { TEXT_CONTENT_TYPE } from './content-types';
import { toPartHeaders, type Entity } from './part-headers';
import { WspReader, type WspValue } from './wsp-reader';

/** RFC 2046 allows 70 characters, and some gateways exceed that. */
const MAX_BOUNDARY_LENGTH = 200;
const BLANK_LINE_PATTERN = /\r?\n\r?\n/;
const HEADER_PATTERN = /^([\w-]+):(.*)$/gm;

/** A gateway that converts a multipart to WSP can keep its `boundary`, so the data decides. */
export function isMimeText(reader: WspReader, boundary: string): boolean {
  return (
    boundary !== '' &&
    boundary.length <= MAX_BOUNDARY_LENGTH &&
    toByteString(reader.peekRemainingBytes()).includes(`--${boundary}`)
  );
}

/** Reads a multipart in the text form of RFC 2046, which e-mail gateways pass through. */
export function* readMimeEntities(reader: WspReader, boundary: string): Generator<Entity> {
  const bytes = reader.readRemainingBytes();
  const delimiterPattern = new RegExp(
    `(?:^|\\r?\\n)--${escapeRegExp(boundary)}(?:(--)|[ \\t]*(?=\\r?\\n))`,
    'g',
  );
  let entityOffset: number | null = null;
  for (const match of toByteString(bytes).matchAll(delimiterPattern)) {
    const [delimiter, closingMarker] = match;
    if (entityOffset !== null) {
      yield parseEntity(bytes.subarray(entityOffset, match.index));
    }
    if (closingMarker !== undefined) {
      return;
    }
    entityOffset = match.index + delimiter.length;
  }
  throw reader.createError('data ends before the closing MIME boundary');
}

/** `bytes` start with the line break that ends the delimiter. */
function parseEntity(bytes: Uint8Array): Entity {
  const blankLine = BLANK_LINE_PATTERN.exec(toByteString(bytes));
  const dataOffset = blankLine === null ? bytes.length : blankLine.index + blankLine[0].length;
  const unfoldedText = decodeText(bytes.subarray(0, dataOffset), null).replace(/\r?\n[ \t]/g, ' ');
  const fields = new Map<string, WspValue>();
  for (const [, name = '', value = ''] of unfoldedText.matchAll(HEADER_PATTERN)) {
    fields.set(name.toLowerCase(), toTextValue(value.trim()));
  }
  return {
    headers: toPartHeaders(fields.get('content-type') ?? toTextValue(TEXT_CONTENT_TYPE), fields),
    reader: new WspReader(bytes.subarray(dataOffset)),
  };
}

function toTextValue(text: string): WspValue {
  return { form: 'text', bytes: new TextEncoder().encode(text) };
}

/** Each byte becomes one character, so an index in the result is an offset in `bytes`. */
function toByteString(bytes: Uint8Array): string {
  return new TextDecoder('windows-1252').decode(bytes);
}
