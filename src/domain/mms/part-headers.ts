import { BINARY_CONTENT_TYPE, WELL_KNOWN_CONTENT_TYPES } from './content-types';
import { tryDecode } from './malformed-pdu-error';
import { HIGH_BIT, type WspReader, type WspValue } from './wsp-reader';
import { toInteger, toText, toToken, toUnquotedText } from './wsp-values';

/** Assigned numbers of WAP-230 tables 38 and 39. WSP 1.4 renumbered some of them. */
export const PARAMETER_CODES = {
  quality: 0x00,
  charset: 0x01,
  name: 0x05,
  fileName: 0x06,
  type: 0x09,
  start: 0x0a,
  nameV14: 0x17,
  fileNameV14: 0x18,
} as const;
export const PART_HEADER_CODES = {
  contentLocation: 0x0e,
  contentDisposition: 0x2e,
  contentId: 0x40,
  contentDispositionV14: 0x45,
} as const;

const PARAMETER_NAMES: Record<number, string> = {
  [PARAMETER_CODES.quality]: 'q',
  [PARAMETER_CODES.charset]: 'charset',
  [PARAMETER_CODES.name]: 'name',
  [PARAMETER_CODES.nameV14]: 'name',
  [PARAMETER_CODES.fileName]: 'filename',
  [PARAMETER_CODES.fileNameV14]: 'filename',
};
const PART_HEADER_NAMES: Record<number, string> = {
  [PART_HEADER_CODES.contentLocation]: 'content-location',
  [PART_HEADER_CODES.contentDisposition]: 'content-disposition',
  [PART_HEADER_CODES.contentDispositionV14]: 'content-disposition',
  [PART_HEADER_CODES.contentId]: 'content-id',
};
const FILE_NAME_FIELDS = ['name', 'filename', 'content-location'];
const TEXT_PARAMETER_PATTERN = /;\s*([\w-]+) ?= ?(?:"([^"]*)"|([^;]*))/g;

/** A Content-Type or Content-Disposition. Parameter names are lower-case. */
type ParameterizedValue = { type: string; parameters: Map<string, string | number> };

export type PartHeaders = {
  contentType: ParameterizedValue;
  fileName: string | null;
  contentId: string | null;
  contentLocation: string | null;
  transferEncoding: string | null;
};

/** A part or a multipart. `reader` holds its data. */
export type Entity = { headers: PartHeaders; reader: WspReader };

/** Reads a part's Content-Type and the headers that follow it, up to the end of `reader`. */
export function readPartHeaders(reader: WspReader): PartHeaders {
  return toPartHeaders(reader.readValue(), readFields(reader, PART_HEADER_NAMES));
}

/** The keys of `headers` are lower-case header names. */
export function toPartHeaders(
  contentTypeValue: WspValue,
  headers: Map<string, WspValue>,
): PartHeaders {
  const contentType = toParameterizedValue(contentTypeValue);
  const disposition = headers.get('content-disposition');
  const fileName =
    (disposition &&
      tryDecode(() => toParameterizedValue(disposition))?.parameters.get('filename')) ||
    contentType.parameters.get('filename') ||
    contentType.parameters.get('name');

  function getText(name: string): string | null {
    const value = headers.get(name);
    return value === undefined ? null : tryDecode(() => toUnquotedText(value));
  }

  return {
    contentType,
    fileName: typeof fileName === 'string' && fileName !== '' ? fileName : null,
    contentId: getText('content-id'),
    contentLocation: getText('content-location'),
    transferEncoding: getText('content-transfer-encoding'),
  };
}

function toParameterizedValue(value: WspValue): ParameterizedValue {
  if (value.form !== 'data') {
    return parseParameterizedText(toContentType(value));
  }
  if (!value.reader.hasBytes()) {
    return parseParameterizedText(BINARY_CONTENT_TYPE);
  }
  const { type, parameters } = parseParameterizedText(toContentType(value.reader.readValue()));
  for (const [name, parameter] of readFields(value.reader, PARAMETER_NAMES)) {
    const isMibEnum = name === 'charset' && parameter.form !== 'text';
    const decodedParameter = isMibEnum
      ? toInteger(parameter)
      : tryDecode(() => toUnquotedText(parameter));
    parameters.set(name, decodedParameter ?? '');
  }
  return { type, parameters };
}

function toContentType(value: WspValue): string {
  return value.form === 'text'
    ? toText(value)
    : (WELL_KNOWN_CONTENT_TYPES[toInteger(value)] ?? BINARY_CONTENT_TYPE);
}

/** Parses the e-mail form that gateways pass through, such as `text/plain; charset=utf-8`. */
function parseParameterizedText(text: string): ParameterizedValue {
  const [type = ''] = text.split(';', 1);
  const parameters = new Map<string, string | number>();
  for (const [, name = '', quotedValue, value = ''] of text.matchAll(TEXT_PARAMETER_PATTERN)) {
    parameters.set(name.toLowerCase(), quotedValue ?? value.trim());
  }
  return { type: type.trim(), parameters };
}

/**
 * Reads name and value pairs. It stops at a malformed pair and does not throw: the enclosing length
 * still locates the part's data, and a damaged file name is no reason to lose a photo.
 */
function readFields(reader: WspReader, names: Record<number, string>): Map<string, WspValue> {
  const fields = new Map<string, WspValue>();
  tryDecode(() => {
    while (reader.hasBytes()) {
      if (names[reader.peekByte() - HIGH_BIT] === 'q') {
        // A Q-value is a uintvar, the only value whose first byte does not tell its length.
        reader.readByte();
        reader.readUintvar();
        continue;
      }
      const token = toToken(reader.readValue());
      const name = typeof token === 'string' ? token : names[token];
      const value = FILE_NAME_FIELDS.includes(name ?? '')
        ? reader.readTextValue()
        : reader.readValue();
      if (name !== undefined) {
        fields.set(name, value);
      }
    }
  });
  return fields;
}
